import type { Overview, Profile } from '@mileage/core/schemas';
import { useAppSelector } from '../../store/hooks';

/** Null until the first sync, and from the moment of signing out. */
export const useOverview = (): Overview | null => useAppSelector(({ log }) => log.overview);

export const useProfile = (): Profile | null => useAppSelector(({ log }) => log.overview?.profile ?? null);
