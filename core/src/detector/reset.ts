import { millisecondsInDay as DAY } from 'date-fns/constants';
import { SLACK_M, isDrivable } from './motion';
import type { Odometer } from './odometer';
import type { DetectorRecord } from './records';
import type { MeasuredSample, MeasuredSamples } from './sample';

/** Further than a car is driven unseen, in practice. */
const FAR_M = 2_000_000;
/** No trip matches the fall this closely by chance. */
const SAME_M = 2;
/** Until the car has shown its low values for this long, they may be a passing glitch. */
const DOUBT_MS = DAY;
const FALLS_KEPT = 3;

/** When the car's odometer fell, with its value and the offset until then. */
interface Fall {
  at: number;
  shownM: number;
  metres: number;
}

/** How far the log's odometer lies above the car's, since the car's was lowered for good. */
export interface Offset {
  metres: number;
  /** Oldest first, in case the car returns to its value before one of them. */
  falls: Fall[];
}

export interface Return {
  /** The offset before the fall that is undone. */
  former: Offset;
  /** Whether the low values may have been a passing glitch. */
  doubtful: boolean;
}

export const NO_OFFSET: Offset = { metres: 0, falls: [] };

/** The offset that puts `low` where the log stands. */
export function offsetAfterFall(
  { metres, falls }: Offset,
  { highest }: Odometer,
  low: MeasuredSample,
): Offset {
  return {
    metres: metres + highest.odometerM - low.odometerM,
    falls: [...falls, { at: low.at, shownM: highest.odometerM - metres, metres }].slice(-FALLS_KEPT),
  };
}

/** Null unless the car's odometer has jumped back to its value before a fall, which is no distance driven. */
export function findReturn(
  { metres, falls }: Offset,
  { highest }: Odometer,
  sample: MeasuredSample,
): Return | null {
  const [wasM, shownM] = [highest.odometerM - metres, sample.odometerM - metres];
  const riseM = shownM - wasM;
  const standsAt = (odometerM: number): boolean => !sample.inGear && Math.abs(shownM - odometerM) <= SAME_M;

  for (const [index, fall] of falls.entries()) {
    const isOutgrown = index < falls.length - 1 && wasM >= fall.shownM;
    if (isOutgrown || shownM < fall.shownM - SLACK_M) continue;
    const fallM = metres - fall.metres;
    const doubtful = highest.at - fall.at < DOUBT_MS;
    const isBack =
      fall.shownM - wasM > FAR_M ||
      standsAt(wasM + fallM) ||
      !isDrivable(riseM, sample.at - highest.at) ||
      // In doubt the car's own figure wins: a rise that may be the return must not become distance.
      (doubtful && (riseM >= fallM - SLACK_M || standsAt(fall.shownM)));
    if (isBack) return { former: { metres: fall.metres, falls: falls.slice(0, index) }, doubtful };
  }
  return null;
}

/** Records the new offset, and gives the samples as they read with it. */
export function applyOffset(
  from: Offset,
  to: Offset,
  [first, ...others]: MeasuredSamples,
  records: DetectorRecord[],
): MeasuredSamples {
  const moved = (sample: MeasuredSample): MeasuredSample => ({
    ...sample,
    odometerM: sample.odometerM - from.metres + to.metres,
  });
  const { at, odometerM } = moved(first);
  records.push({ kind: 'reset', at, odometerM, shownM: odometerM - to.metres });
  return [moved(first), ...others.map(moved)];
}
