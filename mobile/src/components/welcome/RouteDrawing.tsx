import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { PURPOSE_LOOK, space, useAppTheme } from '../../theme';
import { Badge, Card } from '../ui';

const STREETS =
  'M-200 46H560M-200 104H560M-200 150H560M-120 0V190M-40 0V190M52 0V190M128 0V190M214 0V190M300 0V190M390 0V190M470 0V190';

/** A day on a street map: to work, then on to a client. */
export function RouteDrawing(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const line = { fill: 'none', strokeWidth: 5 };
  const stop = { r: 7, strokeWidth: 4, fill: colors.surface };
  return (
    <Card aria-hidden style={[styles.map, { backgroundColor: colors.surfaceBar }]}>
      <Svg width={760} height={190} viewBox="-200 0 760 190" style={styles.drawing}>
        <Path d={STREETS} stroke={colors.outlineVariant} strokeWidth={3} />
        <Path d="M52 150H114q14 0 14-14V118q0-14 14-14H170" stroke={colors.tertiary} {...line} />
        <Path d="M170 104H200q14 0 14-14V60q0-14 14-14H300" stroke={colors.primary} {...line} />
        <Circle cx={52} cy={150} stroke={colors.tertiary} {...stop} />
        <Circle cx={170} cy={104} stroke={colors.primary} {...stop} />
        <Circle cx={300} cy={46} stroke={colors.primary} {...stop} fill={colors.primary} />
      </Svg>
      <View style={styles.commute}>
        <Badge label={t('common.purposes.commute')} {...PURPOSE_LOOK.commute} />
      </View>
      <View style={styles.business}>
        <Badge label={t('common.purposes.business')} {...PURPOSE_LOOK.business} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { padding: 0, alignItems: 'center' },
  drawing: { flexShrink: 0 },
  commute: { position: 'absolute', top: 69, right: '50%', marginRight: space.sm },
  business: { position: 'absolute', top: 65, left: '50%', marginLeft: space.xxl - space.xs },
});
