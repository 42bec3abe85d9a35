import { millisecondsInHour as HOUR } from 'date-fns/constants';

/** Allowed on top of every comparison between distances. */
export const SLACK_M = 1000;
/** A shorter move is no trip, and leaves the car at the same place. */
export const SHORTEST_TRIP_M = 100;

const IMPOSSIBLE_KMH = 300;
const FAST_KMH = 200;
const TYPICAL_KMH = 40;

const metresIn = (ms: number, kmh: number): number => (ms / HOUR) * kmh * 1000;

/** Whether an odometer can truly rise this much in this time. */
export function isPossibleRise(metres: number, ms: number): boolean {
  return metres <= metresIn(ms, IMPOSSIBLE_KMH) + SLACK_M;
}

/** Whether somebody can be believed to have driven this far in this time. */
export function isDrivable(metres: number, ms: number): boolean {
  return metres <= metresIn(ms, FAST_KMH) + SLACK_M;
}

/** When a car probably set off that was still at `stillAt`, and `metres` further at `seenAt`. */
export function likelyDeparture(stillAt: number, seenAt: number, metres: number): number {
  return Math.max(stillAt, seenAt - Math.round(metres / metresIn(1, TYPICAL_KMH)));
}
