import { millisecondsInMinute as MINUTE } from 'date-fns/constants';
import { isDrivable } from './motion';
import type { Observation } from './observation';

// Enough to reach back past the longest drive on one battery, however often the state is checked.
const CHECKS_KEPT = 16;
const CHECK_SPACING_MS = 10 * MINUTE;

/** The `asleep` and `offline` checks since the last odometer value. */
export interface Stillness {
  answeredAt: number | null;
  checks: number[];
  /** The car may have been driven in a gap between answers, so later checks date nothing. */
  interrupted: boolean;
}

export function noteAnswer(stillness: Stillness, { kind, at }: Observation, outageMs: number): Stillness {
  if (kind === 'failed') return stillness;
  const interrupted = stillness.interrupted || at - (stillness.answeredAt ?? at) > outageMs;
  const counts = !interrupted && (kind === 'asleep' || kind === 'offline');
  return { answeredAt: at, interrupted, checks: counts ? withCheck(stillness.checks, at) : stillness.checks };
}

function withCheck(checks: number[], at: number): number[] {
  const crowded = (checks.at(-1) ?? Infinity) - (checks.at(-2) ?? -Infinity) < CHECK_SPACING_MS;
  return [...(crowded ? checks.slice(0, -1) : checks), at].slice(-CHECKS_KEPT);
}

export function forgetChecks({ answeredAt }: Stillness): Stillness {
  return { answeredAt, checks: [], interrupted: false };
}

/** When a car that was parked at `parkedAt`, and is `metres` further at `seenAt`, was last known to be still. */
export function lastKnownStill(checks: number[], parkedAt: number, seenAt: number, metres: number): number {
  return (
    checks.findLast((at) => at > parkedAt && at <= seenAt && isDrivable(metres, seenAt - at)) ?? parkedAt
  );
}
