import type { PlaceInput } from '@mileage/core/schemas';
import { useRef } from 'react';
import { type PlaceRole, ROLE_FIELDS } from '../components/places/placeRoles';
import { useCall } from './data';

type SavePlace = (
  id: string | null | undefined,
  body: Omit<PlaceInput, 'radiusM'> & Partial<PlaceInput>,
  role?: PlaceRole,
) => Promise<void>;

/** Changes the place that `id` names, or adds one and gives it its role. */
export function useSavePlace(): SavePlace {
  const call = useCall();
  // Giving the role is a second call. Trying again after it failed must not add the place twice.
  const added = useRef<Partial<Record<PlaceRole, string>>>({});

  return async (id, body, role) => {
    const known = id ?? (role && added.current[role]);
    const place = await (known
      ? call('updatePlace', { params: { id: known }, body })
      : call('createPlace', { body }));
    if (id || !role) return;
    added.current[role] = place.id;
    await call('updateProfile', { body: { [ROLE_FIELDS[role]]: place.id } });
  };
}
