import type { CallApi } from '@mileage/core/api';
import type { PlaceInput, Profile } from '@mileage/core/schemas';
import type { IconName } from '../../theme';

export const PLACE_ROLES = ['home', 'work'] as const;
export type PlaceRole = (typeof PLACE_ROLES)[number];

export const ROLE_FIELDS = { home: 'homePlaceId', work: 'workPlaceId' } as const;

export const PLACE_ICONS: Record<PlaceRole | 'other', IconName> = {
  home: 'home-outline',
  work: 'business-outline',
  other: 'location-outline',
};

export const roleOf = (placeId: string | undefined, profile: Profile): PlaceRole | undefined =>
  PLACE_ROLES.find((role) => profile[ROLE_FIELDS[role]] === placeId);

/** Changes the place that `id` names, or adds one and gives it its role. */
export async function savePlace(
  call: CallApi,
  id: string | null | undefined,
  body: Omit<PlaceInput, 'radiusM'> & Partial<PlaceInput>,
  role?: PlaceRole,
): Promise<void> {
  if (id) return void (await call('updatePlace', { params: { id }, body }));
  const place = await call('createPlace', { body });
  if (role) await call('updateProfile', { body: { [ROLE_FIELDS[role]]: place.id } });
}
