import { millisecondsInDay as DAY } from 'date-fns/constants';
import { type Odometer, judge, odometerFrom } from './odometer';
import { retract, startOver } from './retraction';
import { type MeasuredSample, type Sample, isMeasured } from './sample';
import { type TripContext, type TripTracker, followSample, startChain } from './trips';

/** After a lone first reading, a leap this large shows that reading to be wrong, not merely old. */
const ABSURD_LEAP_M = 5_000_000;

/** The odometer and the trips that are built on it. */
export interface Mileage {
  odometer: Odometer;
  trips: TripTracker;
  /** The UTC day of the last value that was kept for the graph. */
  keptDay: number | null;
}

export interface MileageStep {
  mileage: Mileage | null;
  /** The sample, less what cannot be trusted. */
  trusted: Sample;
}

const dayOf = (at: number): number => Math.floor(at / DAY);

export function followMileage(
  mileage: Mileage | null,
  sample: Sample,
  stampedAt: number | null,
  context: TripContext,
): MileageStep {
  if (!isMeasured(sample)) return mileage ? follow(mileage, sample, context) : { mileage, trusted: sample };
  if (!mileage) return begin(startChain(sample, context.records), sample, stampedAt, context);

  const verdict = judge(mileage.odometer, sample, stampedAt);
  const riseM = verdict.odometer.highest.odometerM - mileage.odometer.highest.odometerM;
  if (mileage.odometer.leap && !mileage.odometer.corroborated && riseM > ABSURD_LEAP_M) {
    return begin(startOver(sample, context.records), sample, stampedAt, context);
  }

  const rewound = verdict.disproof && retract(mileage.trips, verdict.disproof[0], context.records);
  if (verdict.disproof && rewound) return followAgain(rewound, verdict.disproof, stampedAt, context);
  return follow({ ...mileage, odometer: verdict.odometer }, verdict.sample, context);
}

function begin(
  trips: TripTracker,
  first: MeasuredSample,
  stampedAt: number | null,
  context: TripContext,
): MileageStep {
  return follow(
    { odometer: odometerFrom(first, stampedAt), trips, keptDay: dayOf(first.at) },
    first,
    context,
  );
}

function follow({ odometer, trips, keptDay }: Mileage, sample: Sample, context: TripContext): MileageStep {
  const followed = followSample(trips, sample, context);
  const keeps = isMeasured(sample) && dayOf(sample.at) !== keptDay;
  if (keeps)
    context.records.push({ kind: 'reading', reason: 'daily', at: sample.at, odometerM: sample.odometerM });
  return {
    mileage: { odometer, trips: followed, keptDay: keeps ? dayOf(sample.at) : keptDay },
    trusted: sample,
  };
}

/** The readings that disproved a glitch were held back, and now count. */
function followAgain(
  rewound: TripTracker,
  lows: [MeasuredSample, ...MeasuredSample[]],
  stampedAt: number | null,
  context: TripContext,
): MileageStep {
  let trips = rewound;
  let sample = lows[0];
  for (const low of lows) {
    sample = { ...low, odometerM: Math.max(low.odometerM, (trips.open ?? trips.rest).odometerM) };
    trips = followSample(trips, sample, context);
  }
  const odometer = { ...odometerFrom(sample, stampedAt), corroborated: true };
  return { mileage: { odometer, trips, keptDay: null }, trusted: sample };
}
