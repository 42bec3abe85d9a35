import type { Place, Position } from '../schemas';

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;

const haversine = (degrees: number): number => Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;

/** As the crow flies. */
export function metresBetween(a: Position, b: Position): number {
  const narrowing = Math.cos(a.lat * RADIANS_PER_DEGREE) * Math.cos(b.lat * RADIANS_PER_DEGREE);
  const chord = haversine(b.lat - a.lat) + narrowing * haversine(b.lng - a.lng);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(chord)));
}

export function isWithin(position: Position, place: Pick<Place, 'lat' | 'lng' | 'radiusM'>): boolean {
  // Most places are ruled out by latitude alone, which needs no trigonometry.
  const northSouthM = Math.abs(position.lat - place.lat) * RADIANS_PER_DEGREE * EARTH_RADIUS_M;
  return northSouthM <= place.radiusM && metresBetween(position, place) <= place.radiusM;
}
