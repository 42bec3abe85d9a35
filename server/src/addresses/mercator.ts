import type { Position } from '@mileage/core/schemas';

const RADIANS = Math.PI / 180;
const LAST_LATITUDE = 89;

/** As a PostgreSQL point. Mercator keeps local distances in proportion, which raw degrees do not. */
export function mercatorPoint({ lat, lng }: Position): string {
  const latitude = Math.max(-LAST_LATITUDE, Math.min(LAST_LATITUDE, lat));
  return `(${lng * RADIANS},${Math.atanh(Math.sin(latitude * RADIANS))})`;
}
