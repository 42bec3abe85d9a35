import {
  type Instant,
  type OffsetAt,
  isInRange,
  laterDate,
  localDate,
  shiftDate,
  startOfDayIn,
  toInstant,
  utcOffsetOf,
  zoneOf,
} from '../calendar';
import { type DateRange, type NamedPosition, Refusal, type SplitInput, type Trip } from '../schemas';
import { toKm, toMetres } from '../units';
import { UNKNOWN_END } from './ends';
import { amend, odometerSpan } from './history';

export interface SplitContext {
  secondId: string;
  now: Instant;
  /** The name of the input's position. A typed address wins over it. */
  stopName?: NamedPosition;
  /** The driver's time zone; the device's if absent. */
  zone?: OffsetAt;
}

const clamp = (value: number, low: number, high: number): number => Math.min(Math.max(value, low), high);

/** The days on which the second part can have begun. */
export const splitDays = (trip: Trip): DateRange => ({
  from: trip.logDate,
  to: laterDate(localDate(trip.endAt, utcOffsetOf(trip, 'end')), trip.logDate),
});

/** Nobody saw the stop: share the time as the distance is shared, but keep to the chosen day. */
function estimateStop(trip: Trip, share: number, date: string, zone: OffsetAt): number {
  const [start, end] = [Date.parse(trip.startAt), Date.parse(trip.endAt)];
  const [midnight, nextMidnight] = [startOfDayIn(date, zone), startOfDayIn(shiftDate(date, 1), zone)];
  return clamp(clamp(start + (end - start) * share, midnight, nextMidnight - 1), start, end);
}

/** Two trips that meet at the given reading. Both keep the purpose, note, client and history. */
export function splitTrip(trip: Trip, input: SplitInput, context: SplitContext): [Trip, Trip] {
  const [startM, stopM, endM] = [
    toMetres(trip.startOdoKm),
    toMetres(input.odometerKm),
    toMetres(trip.endOdoKm),
  ];
  const { date = trip.logDate, position, address } = input;
  if (!trip.reconstructed) throw new Refusal('split_not_allowed');
  if (stopM <= startM || stopM >= endM) throw new Refusal('split_out_of_range');
  if (!isInRange(date, splitDays(trip))) throw new Refusal('split_date_out_of_range');

  const zone = zoneOf(trip, context.zone);
  const stopAt = estimateStop(trip, (stopM - startM) / (endM - startM), date, zone);
  const stop: NamedPosition = address ? { address, source: 'user' } : (context.stopName ?? UNKNOWN_END);
  const part = (values: Partial<Trip>): Trip =>
    amend(trip, values, {
      field: 'split',
      old: odometerSpan(trip),
      new: odometerSpan({ ...trip, ...values }),
      by: 'user',
      at: toInstant(context.now),
    });

  return [
    part({
      endAt: toInstant(stopAt),
      endUtcOffsetMin: zone(stopAt),
      endEstimated: true,
      endOdoKm: toKm(stopM),
      distanceKm: toKm(stopM - startM),
      endAddress: stop.address,
      endAddressSource: stop.source,
      endLat: position?.lat ?? null,
      endLng: position?.lng ?? null,
    }),
    part({
      id: context.secondId,
      logDate: date,
      startAt: toInstant(stopAt),
      utcOffsetMin: zone(stopAt),
      startEstimated: true,
      startOdoKm: toKm(stopM),
      distanceKm: toKm(endM - stopM),
      startAddress: stop.address,
      startAddressSource: stop.source,
      startLat: position?.lat ?? null,
      startLng: position?.lng ?? null,
    }),
  ];
}
