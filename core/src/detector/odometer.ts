import { millisecondsInWeek as WEEK } from 'date-fns/constants';
import { SHORTEST_TRIP_M, SLACK_M, isPossibleRise } from './motion';
import type { MeasuredSample, MeasuredSamples, Sample } from './sample';

const LOWS_THAT_PROVE_A_GLITCH = 3;

interface Value {
  at: number;
  odometerM: number;
}

export interface Odometer {
  /** The highest accepted value, and when it was last seen. */
  highest: Value;
  roseAt: number | null;
  /** The car's own stamp on the reading that first showed `highest`, or else the call's time. */
  stampedAt: number | null;
  /** Whether a second reading has agreed with the first. */
  corroborated: boolean;
  /** An impossible rise that waits for the next reading. */
  leap: Value | null;
  /** The latest readings, if they lie far below `highest` and agree with each other. */
  lows: MeasuredSample[];
}

export interface Verdict {
  odometer: Odometer;
  /** The sample, less what cannot be trusted. */
  sample: Sample;
  /** The readings that show `highest` to be a glitch, once there are enough. */
  disproof?: MeasuredSamples;
}

export function odometerFrom({ at, odometerM }: Value, stampedAt: number | null): Odometer {
  return { highest: { at, odometerM }, roseAt: null, stampedAt, corroborated: false, leap: null, lows: [] };
}

/** A repeat of a reading that is held back is no rise, or it would confirm itself. */
export function isRise({ highest, leap }: Odometer, odometerM: number): boolean {
  return odometerM > highest.odometerM && odometerM !== leap?.odometerM;
}

/** A reply from earlier on the road is rightly lower. Further back than a week, it is the car's clock that is wrong. */
export function isOldReply(odometer: Odometer, odometerM: number, stampedAt: number | null): boolean {
  if (stampedAt === null || odometer.stampedAt === null) return false;
  const age = odometer.stampedAt - stampedAt;
  return odometerM <= odometer.highest.odometerM - SHORTEST_TRIP_M && age > 0 && age < WEEK;
}

export function judge(odometer: Odometer, sample: MeasuredSample, stampedAt: number | null): Verdict {
  const { highest, leap } = odometer;
  const { at, odometerM } = sample;
  const rise = odometerM - highest.odometerM;
  if (rise < -SLACK_M) return judgeLow(odometer, sample);

  const confirmsLeap = leap !== null && odometerM >= leap.odometerM && canFollow(leap, sample);
  if (!canFollow(highest, sample) && !confirmsLeap) {
    return {
      odometer: { ...odometer, leap: { at, odometerM }, lows: [] },
      sample: { ...sample, odometerM: null },
    };
  }

  const accepted = { at, odometerM: Math.max(odometerM, highest.odometerM) };
  return {
    odometer: {
      highest: accepted,
      roseAt: rise > 0 ? at : odometer.roseAt,
      stampedAt: rise > 0 ? stampedAt : odometer.stampedAt,
      corroborated: true,
      leap: null,
      lows: [],
    },
    // A reading from further back on the road does not say where the car is now.
    sample: { ...sample, ...accepted, position: rise <= -SHORTEST_TRIP_M ? null : sample.position },
  };
}

function canFollow(earlier: Value, later: Value): boolean {
  const rise = later.odometerM - earlier.odometerM;
  return rise >= -SLACK_M && isPossibleRise(rise, later.at - earlier.at);
}

function judgeLow(odometer: Odometer, low: MeasuredSample): Verdict {
  const sample = { ...low, odometerM: null, position: null };
  const previous = odometer.lows.at(-1);
  const lows = [...(previous && canFollow(previous, low) ? odometer.lows : []), low].slice(
    -LOWS_THAT_PROVE_A_GLITCH,
  );
  const [first, ...others] = lows;
  return {
    odometer: { ...odometer, leap: null, lows },
    sample,
    disproof: first && lows.length === LOWS_THAT_PROVE_A_GLITCH ? [first, ...others] : undefined,
  };
}
