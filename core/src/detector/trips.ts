import { millisecondsInMinute as MINUTE } from 'date-fns/constants';
import type { Position } from '../schemas';
import { SHORTEST_TRIP_M, SLACK_M, isDrivable, likelyDeparture } from './motion';
import { type OpenTrip, beginTrip, endingOf, extendTrip } from './openTrip';
import type { DetectedTrip, DetectorRecord, TripEnd } from './records';
import { type MeasuredSample, type Sample, isMeasured } from './sample';
import { lastKnownStill } from './stillness';

/** How many of the latest trips a glitch can void. */
const REVOCABLE_TRIPS = 3;
const EXACT_START_MS = MINUTE;

interface Rest {
  at: number;
  odometerM: number;
  position: Position | null;
}

export interface TripTracker {
  /** Where the chain of trips begins and ends. */
  firstM: number;
  loggedM: number;
  /** The last parked reading. */
  rest: Rest;
  open: OpenTrip | null;
  /** Left in gear for so long that the gear alone starts no trip. */
  stalled: boolean;
  recent: DetectedTrip[];
  /** The car was watched driving up to here, so no lower value can void a trip. */
  provenM?: number;
}

export interface TripContext {
  checks: number[];
  outageMs: number;
  /** New records are appended here. */
  records: DetectorRecord[];
}

export function startChain(first: MeasuredSample, records: DetectorRecord[]): TripTracker {
  records.push({ kind: 'reading', reason: 'first', at: first.at, odometerM: first.odometerM });
  return restingAt(first, { firstM: first.odometerM, recent: [] });
}

/** A car that stands at the end of its chain. */
export function restingAt(
  { at, odometerM, position }: Rest,
  { firstM, recent, provenM }: Pick<TripTracker, 'firstM' | 'recent' | 'provenM'>,
): TripTracker {
  return {
    firstM,
    loggedM: odometerM,
    rest: { at, odometerM, position },
    open: null,
    stalled: false,
    recent,
    provenM,
  };
}

/** Ends the open trip if its time is up. */
export function passTime(
  tracker: TripTracker,
  now: number,
  records: DetectorRecord[],
  riseM = 0,
): TripTracker {
  const { open } = tracker;
  const ending = open && endingOf(open, now, riseM);
  if (!ending) return tracker;
  const { cause, end } = ending;
  const closed = logTrip(tracker, { kind: 'trip', start: open.start, end, reconstructed: false }, records);
  // Without an odometer value since it opened, the trip has shown nothing about where the car stands.
  const unmeasured = open.odometerM === open.fromM;
  return {
    ...closed,
    rest: unmeasured ? tracker.rest : { ...closed.rest, at: open.readingAt },
    stalled: cause === 'stalled',
    provenM: closed.loggedM > tracker.loggedM ? (open.beforeRiseM ?? open.fromM) : tracker.provenM,
  };
}

export function followSample(previous: TripTracker, sample: Sample, context: TripContext): TripTracker {
  const knownM = (previous.open ?? previous.rest).odometerM;
  const tracker = passTime(previous, sample.at, context.records, (sample.odometerM ?? knownM) - knownM);
  const { open, rest } = tracker;

  if (!isMeasured(sample)) {
    const setsOff = sample.inGear && !tracker.stalled;
    const trip = open ?? (setsOff ? beginTrip(startOf(tracker, sample.at, false), rest.odometerM) : null);
    return { ...tracker, open: trip && extendTrip(trip, sample) };
  }

  const drivenM = sample.odometerM - rest.odometerM;
  // A trip that opened without an odometer value may turn out to have been under way for long.
  if (open && (open.odometerM > open.fromM || isDrivable(drivenM, sample.at - open.start.at))) {
    return { ...tracker, rest: drivenM === 0 ? restAt(rest, sample) : rest, open: extendTrip(open, sample) };
  }

  const stillAt = lastKnownStill(context.checks, rest.at, sample.at, drivenM);
  if (!sample.inGear) return reconstruct(tracker, stillAt, sample, context.records);
  if (tracker.stalled && drivenM === 0) return { ...tracker, rest: restAt(rest, sample) };
  if (drivenM >= SLACK_M && sample.at - stillAt > context.outageMs) {
    return setOff(reconstruct(tracker, stillAt, sample, context.records), sample.at, sample);
  }
  return setOff(tracker, stillAt, sample);
}

/** Adds a trip to the chain and leaves the car at its end. A small move stays pending. */
export function logTrip(tracker: TripTracker, trip: DetectedTrip, records: DetectorRecord[]): TripTracker {
  const { at, odometerM } = trip.end;
  if (odometerM - tracker.rest.odometerM < SHORTEST_TRIP_M) {
    return { ...tracker, rest: restAt(tracker.rest, trip.end), open: null, stalled: false };
  }
  records.push(trip, { kind: 'reading', reason: 'trip_end', at, odometerM });
  return restingAt(trip.end, { ...tracker, recent: [...tracker.recent, trip].slice(-REVOCABLE_TRIPS) });
}

/** A car that has hardly moved is still at its known place. */
function restAt(previous: Rest, { at, odometerM, position }: Rest): Rest {
  return { at, odometerM, position: position ?? previous.position };
}

function startOf({ loggedM, rest }: TripTracker, at: number, timeEstimated: boolean): TripEnd {
  return { at, timeEstimated, odometerM: loggedM, position: rest.position };
}

function reconstruct(
  tracker: TripTracker,
  stillAt: number,
  { at, odometerM, position }: MeasuredSample,
  records: DetectorRecord[],
): TripTracker {
  const end = { at, timeEstimated: true, odometerM, position };
  return logTrip(
    tracker,
    { kind: 'trip', start: startOf(tracker, stillAt, true), end, reconstructed: true },
    records,
  );
}

function setOff(tracker: TripTracker, stillAt: number, sample: MeasuredSample): TripTracker {
  const { rest } = tracker;
  const drivenM = sample.odometerM - rest.odometerM;
  const noticedLate = drivenM >= SHORTEST_TRIP_M && sample.at - stillAt > EXACT_START_MS;
  const start = startOf(tracker, likelyDeparture(stillAt, sample.at, drivenM), noticedLate);
  return {
    ...tracker,
    rest: drivenM === 0 ? restAt(rest, sample) : rest,
    open: extendTrip(beginTrip(start, rest.odometerM), sample),
    stalled: false,
  };
}
