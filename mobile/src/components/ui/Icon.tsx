import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import type { ColorValue } from 'react-native';
import { type IconName, type Tone, useTone } from '../../theme';

interface IconProps {
  name: IconName;
  tone?: Tone;
  color?: ColorValue;
  size?: number;
}

/** Decoration only: the text or label beside it carries the meaning. */
export function Icon({ name, tone = 'muted', color, size = 20 }: IconProps): ReactElement {
  const toned = useTone(tone);
  return <Ionicons aria-hidden name={name} size={size} color={color ?? toned.color} />;
}
