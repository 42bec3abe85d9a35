import type { Position } from '../schemas';

/** What a reading says about driving, at the time that it speaks of. */
export interface Sample {
  at: number;
  odometerM: number | null;
  inGear: boolean;
  position: Position | null;
}

export interface MeasuredSample extends Sample {
  odometerM: number;
}

export function isMeasured(sample: Sample): sample is MeasuredSample {
  return sample.odometerM !== null;
}
