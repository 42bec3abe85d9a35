import { SLACK_M } from './motion';
import type { DetectorRecord } from './records';
import type { MeasuredSample } from './sample';
import { type TripTracker, logTrip, restingAt, startChain } from './trips';

/**
 * Takes back all that was built on an odometer value far above `truth`, and leaves the trips ready to follow `truth`.
 * Null if `truth` lies below the revocable trips too: then it is the glitch, and must not void a whole log.
 */
export function retract(
  tracker: TripTracker,
  truth: MeasuredSample,
  records: DetectorRecord[],
): TripTracker | null {
  const ceilingM = truth.odometerM + SLACK_M;
  const voided = tracker.recent.find((trip) => trip.end.odometerM > ceilingM);
  const loggedM = voided?.start.odometerM ?? tracker.loggedM;
  if (loggedM > ceilingM) return loggedM === tracker.firstM ? startOver(truth, records) : null;

  records.push({ kind: 'retraction', at: truth.at, odometerM: loggedM });
  const odometerM = Math.max(truth.odometerM, loggedM);
  if (!voided) return lowerTo(tracker, odometerM);

  const rewound = restingAt(
    voided.start,
    tracker.firstM,
    tracker.recent.slice(0, tracker.recent.indexOf(voided)),
  );
  // A drive that was watched did happen, and only its length was wrong. Any other is worked out afresh.
  if (voided.reconstructed) return rewound;
  const end = { ...voided.end, at: Math.min(voided.end.at, truth.at), odometerM };
  return logTrip(rewound, { ...voided, end }, records);
}

/** The first reading ever was the glitch. */
export function startOver(truth: MeasuredSample, records: DetectorRecord[]): TripTracker {
  records.push({ kind: 'retraction', at: truth.at, odometerM: 0 });
  return startChain(truth, records);
}

/** The glitch is in no trip yet. */
function lowerTo(tracker: TripTracker, odometerM: number): TripTracker {
  const rest = { ...tracker.rest, odometerM: Math.min(tracker.rest.odometerM, odometerM) };
  const open = tracker.open && { ...tracker.open, fromM: rest.odometerM, odometerM, parkedAt: null };
  return { ...tracker, rest, open };
}
