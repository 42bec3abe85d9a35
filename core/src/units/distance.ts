import Big from 'big.js';
import type { Unit } from '../schemas';

/** In millimetres, because a mile is then a whole number. */
export const MILLIMETRES_PER_UNIT: Record<Unit, number> = { km: 1_000_000, mi: 1_609_344 };

export const toMetres = (km: number): number => Math.round(km * 1000);

export const toKm = (metres: number): number => metres / 1000;

/** Unrounded, for display and charts. */
export const kmToUnit = (km: number, unit: Unit): number =>
  (toMetres(km) * 1000) / MILLIMETRES_PER_UNIT[unit];

/** A distance in the user's unit as kilometres, to the nearest metre. */
export function unitToKm(distance: number | string, unit: Unit): number {
  const metres = new Big(distance).times(MILLIMETRES_PER_UNIT[unit]).div(1000);
  return toKm(metres.round(0, Big.roundHalfUp).toNumber());
}
