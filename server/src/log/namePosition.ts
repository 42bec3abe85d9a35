import type { NamedPosition, Place, Position } from '@mileage/core/schemas';
import { UNKNOWN_END, nameFromPlaces } from '@mileage/core/trips';
import type { Scope } from '../storage/scope';

/** The user's own places win over the geocoder. */
export async function namePosition(
  scope: Scope,
  position: Position | null,
  places: readonly Place[],
): Promise<NamedPosition> {
  if (position === null) return UNKNOWN_END;
  return nameFromPlaces(position, places) ?? scope.services.geocoder.name(scope.db, position);
}
