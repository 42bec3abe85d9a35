import Big from 'big.js';
import { type Instant, localDate, toInstant } from '../calendar';
import type { DetectedCharge } from '../detector';
import type { ChargeChange, ChargeSession, Place } from '../schemas';
import { isWithin } from '../units';

type Home = Pick<Place, 'lat' | 'lng' | 'radiusM'> | null | undefined;

/** A fast charger is never home, even next door. */
export function isAtHome(charge: Pick<DetectedCharge, 'position' | 'fastCharger'>, home: Home): boolean {
  return !charge.fastCharger && !!charge.position && !!home && isWithin(charge.position, home);
}

export interface ChargeContext {
  id: string;
  vehicleId: string;
  utcOffsetMin: number;
  endUtcOffsetMin?: number;
  home: Home;
}

export function chargeFromDetected(charge: DetectedCharge, context: ChargeContext): ChargeSession {
  const { id, vehicleId, utcOffsetMin, endUtcOffsetMin, home } = context;
  return {
    id,
    vehicleId,
    startAt: toInstant(charge.startAt),
    endAt: toInstant(charge.endAt),
    timesEstimated: charge.timesEstimated,
    utcOffsetMin,
    endUtcOffsetMin,
    logDate: localDate(charge.startAt, utcOffsetMin),
    energyKwh: new Big(charge.energyWh).div(1000).toFixed(),
    atHome: isAtHome(charge, home),
    ownPrice: null,
    // Only edits move it on, so that the first one wins even from a phone whose clock is slow.
    updatedAt: toInstant(charge.startAt),
  };
}

/** The latest edit wins, and none counts as later than its arrival. Returns the same object if it loses. */
export function applyChargeChange(
  session: ChargeSession,
  change: ChargeChange,
  arrivedAt: Instant = change.createdAt,
): ChargeSession {
  const at = Math.min(Date.parse(change.createdAt), new Date(arrivedAt).getTime());
  if (at < Date.parse(session.updatedAt)) return session;
  return { ...session, ownPrice: change.patch.ownPrice, updatedAt: toInstant(at) };
}
