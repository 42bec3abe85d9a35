import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Path, Text as SvgText } from 'react-native-svg';
import { space, useAppTheme } from '../../theme';
import { type Pin, frameOf } from './pins';

export const MAP_HEIGHT = 144;
const MARGIN = 44;

function gridOf(width: number): string {
  const steps = (length: number): number[] =>
    Array.from({ length: Math.ceil(length / space.xl) }, (_, step) => step * space.xl + space.md + 0.5);
  return [
    ...steps(width).map((x) => `M${x} 0V${MAP_HEIGHT}`),
    ...steps(MAP_HEIGHT).map((y) => `M0 ${y}H${width}`),
  ].join('');
}

/** The pins in their true direction from each other, north up, without asking anyone for map tiles. */
export function TripSketch({ pins }: { pins: Pin[] }): ReactElement {
  const { t } = useTranslation();
  const { colors, fonts } = useAppTheme();
  const [width, setWidth] = useState(0);
  const { centre, latSpan, lngSpan, lngScale } = frameOf(pins);
  const scale = Math.min((width - 2 * MARGIN) / (lngSpan * lngScale), (MAP_HEIGHT - 2 * MARGIN) / latSpan);
  const points = pins.map(({ side, lat, lng }) => ({
    side,
    x: width / 2 + (lng - centre.lng) * lngScale * scale,
    y: MAP_HEIGHT / 2 - (lat - centre.lat) * scale,
  }));
  const [from, to] = points;
  const startIsAbove = !from || !to || from.y <= to.y;

  return (
    <View
      accessible
      role="img"
      aria-label={t('trip.map')}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.map, { backgroundColor: colors.surfaceBar }]}
    >
      {width > 0 && (
        <Svg width={width} height={MAP_HEIGHT}>
          <Path d={gridOf(width)} stroke={colors.outlineVariant} />
          {from && to && (
            <Line
              x1={from.x}
              y1={from.y}
              x2={to.x}
              y2={to.y}
              stroke={colors.primary}
              strokeWidth={2.5}
              strokeDasharray="1 7"
              strokeLinecap="round"
            />
          )}
          {points.map(({ side, x, y }) => (
            <G key={side}>
              <Circle cx={x} cy={y} r={14} fill={colors.primary} opacity={0.16} />
              <Circle
                cx={x}
                cy={y}
                r={6}
                fill={side === 'end' ? colors.primary : colors.surface}
                stroke={colors.primary}
                strokeWidth={3}
              />
              <SvgText
                x={x}
                y={(side === 'start') === startIsAbove ? y - 20 : y + 29}
                textAnchor="middle"
                fill={colors.onSurface}
                fontFamily={fonts.labelMedium.fontFamily}
                fontSize={fonts.labelMedium.fontSize}
              >
                {t(`trip.side.${side}`)}
              </SvgText>
            </G>
          ))}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ map: { height: MAP_HEIGHT } });
