import { SLACK_M, isDrivable } from './motion';
import type { Odometer } from './odometer';
import type { DetectorRecord } from './records';
import type { MeasuredSample, MeasuredSamples } from './sample';

/** Further than a car is driven unseen, in practice. */
const FAR_M = 2_000_000;
/** No trip matches the fall this closely by chance. */
const SAME_M = 2;

/** How far the log's odometer lies above the car's, since the car's was lowered for good. */
export interface Offset {
  metres: number;
  /** The car's value before it fell, and the offset then, in case it returns there. */
  before: { shownM: number; metres: number } | null;
}

export const NO_OFFSET: Offset = { metres: 0, before: null };

/** The offset that puts `low` where the log stands. */
export function offsetAfterFall(offset: Offset, { highest }: Odometer, low: MeasuredSample): Offset {
  return {
    metres: offset.metres + highest.odometerM - low.odometerM,
    before: { shownM: highest.odometerM - offset.metres, metres: offset.metres },
  };
}

/** Null unless the car's odometer has jumped back to its value before the fall, which is no distance driven. */
export function offsetAfterReturn(
  offset: Offset,
  { highest }: Odometer,
  sample: MeasuredSample,
): Offset | null {
  const { metres, before } = offset;
  const shownM = sample.odometerM - metres;
  if (!before || shownM < before.shownM - SLACK_M) return null;
  const wasFarBelow = before.shownM - (highest.odometerM - metres) > FAR_M;
  const riseM = sample.odometerM - highest.odometerM;
  const undoesFall = !sample.inGear && Math.abs(riseM - (metres - before.metres)) <= SAME_M;
  if (!wasFarBelow && !undoesFall && isDrivable(riseM, sample.at - highest.at)) return null;
  return { metres: Math.max(before.metres, highest.odometerM - shownM), before: null };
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
