import {
  type Country,
  type FoundAddress,
  type NamedPosition,
  type Position,
  UNKNOWN_ADDRESS,
} from '@mileage/core/schemas';
import type { Db } from '../storage/database';

/** Takes the caller's `db`, so that it also works inside a transaction. */
export interface Geocoder {
  /** The nearest street address, else the nearest town, else unknown. */
  name(db: Db, position: Position): Promise<NamedPosition>;
  /** Street addresses only, best first. `country` is preferred, not required. */
  search(db: Db, text: string, country: Country): Promise<FoundAddress[]>;
}

export function createGeocoder(): Geocoder {
  return { name: async () => ({ address: UNKNOWN_ADDRESS, source: 'unknown' }), search: async () => [] };
}
