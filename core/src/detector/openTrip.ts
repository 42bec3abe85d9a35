import { millisecondsInMinute as MINUTE } from 'date-fns/constants';
import type { Position } from '../schemas';
import { metresBetween } from '../units';
import { SHORTEST_TRIP_M, SLACK_M, likelyDeparture } from './motion';
import type { TripEnd } from './records';
import type { Sample } from './sample';

const PARKED_MS = 5 * MINUTE;
const SILENT_MS = 15 * MINUTE;
const STALLED_MS = 60 * MINUTE;

export interface OpenTrip {
  start: TripEnd;
  /** The odometer when it set off. `start` lies lower by the small moves before it. */
  fromM: number;
  odometerM: number;
  /** The odometer before its last rise. The car counted on from there, so that value was no glitch. */
  beforeRiseM?: number;
  movedAt: number;
  readingAt: number;
  /** The first reading out of gear since the car last moved. */
  parkedAt: number | null;
  /** The last known position, and the odometer there. */
  fix: { position: Position; odometerM: number } | null;
  /** Whether a fix on the road has been held against the starting place. */
  startChecked: boolean;
}

export interface Ending {
  cause: 'parked' | 'silent' | 'stalled';
  end: TripEnd;
}

export function beginTrip(start: TripEnd, fromM: number): OpenTrip {
  return {
    start,
    fromM,
    odometerM: fromM,
    movedAt: start.at,
    readingAt: start.at,
    parkedAt: null,
    fix: start.position && { position: start.position, odometerM: fromM },
    startChecked: false,
  };
}

export function extendTrip(trip: OpenTrip, sample: Sample): OpenTrip {
  const { at, position, inGear } = sample;
  const odometerM = sample.odometerM ?? trip.odometerM;
  const moved = odometerM > trip.odometerM;
  const checksStart = !trip.startChecked && position !== null && sample.odometerM !== null;
  return {
    start: checksStart ? checkStart(trip.start, position, odometerM - trip.fromM) : trip.start,
    fromM: trip.fromM,
    odometerM,
    beforeRiseM: moved ? trip.odometerM : trip.beforeRiseM,
    movedAt: moved ? at : trip.movedAt,
    readingAt: at,
    parkedAt: inGear ? null : moved ? at : (trip.parkedAt ?? at),
    fix: position ? { position, odometerM } : trip.fix,
    startChecked: trip.startChecked || checksStart,
  };
}

/** A car further from its parked place than it has driven came by ferry or tow. */
function checkStart(start: TripEnd, fix: Position, drivenM: number): TripEnd {
  const startsAtFix = start.position
    ? metresBetween(start.position, fix) > drivenM + SLACK_M
    : drivenM < SHORTEST_TRIP_M;
  return startsAtFix ? { ...start, position: fix } : start;
}

/** Whether the trip was over by `now`. A reading that shows a rise of `riseM` was not spent standing still. */
export function endingOf(trip: OpenTrip, now: number, riseM: number): Ending | null {
  const stillUntil = likelyDeparture(trip.readingAt, now, riseM);
  const silent = now - trip.readingAt >= SILENT_MS;
  if (trip.parkedAt !== null) {
    return silent || stillUntil - trip.parkedAt >= PARKED_MS ? ending(trip, 'parked', trip.parkedAt) : null;
  }
  if (silent) return ending(trip, 'silent', trip.movedAt);
  return stillUntil - trip.movedAt >= STALLED_MS ? ending(trip, 'stalled', trip.movedAt) : null;
}

function ending({ odometerM, fix }: OpenTrip, cause: Ending['cause'], at: number): Ending {
  const position = fix && odometerM - fix.odometerM < SHORTEST_TRIP_M ? fix.position : null;
  return { cause, end: { at, timeEstimated: cause === 'silent', odometerM, position } };
}
