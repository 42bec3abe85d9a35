import type { Overview, Profile } from '@mileage/core/schemas';
import { useOverview } from './data';

export type Account = Overview & { profile: Profile };

const hasProfile = (overview: Overview | null): overview is Account => !!overview?.profile;

/** The overview once a country is chosen; null before that, and from the moment of signing out. */
export function useAccount(): Account | null {
  const overview = useOverview();
  return hasProfile(overview) ? overview : null;
}
