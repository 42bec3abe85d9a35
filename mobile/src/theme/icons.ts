import type Ionicons from '@expo/vector-icons/Ionicons';
import type { Purpose } from '@mileage/core/schemas';
import type { Tone } from './palettes';

export type IconName = keyof typeof Ionicons.glyphMap;

export const PURPOSE_LOOK: Record<Purpose, { icon: IconName; tone: Tone }> = {
  business: { icon: 'briefcase-outline', tone: 'accent' },
  commute: { icon: 'repeat-outline', tone: 'info' },
  personal: { icon: 'person-outline', tone: 'success' },
  unclassified: { icon: 'help-circle-outline', tone: 'warning' },
};
