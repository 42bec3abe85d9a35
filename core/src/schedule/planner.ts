import { millisecondsInDay as DAY, millisecondsInMinute as MINUTE } from 'date-fns/constants';
import { type DetectorState, type Observation, hasJustMoved, isCharging, isTripOpen } from '../detector';
import type { PollState } from '../schemas';
import { type PollSettings, QUIET_POLLS } from './settings';

const ERRORS_BEFORE_BACKOFF = 3;
const IDLE_READINGS_BEFORE_QUIET = 3;
const FIRST_RETRY_MS = MINUTE;
const SLOWEST_IN_TRIP_MS = 5 * MINUTE;
const FASTEST_PAST_CAP_MS = 5 * MINUTE;
const JITTER_SHARE = 0.1;

export type PollCall = 'state' | 'data';

/** Plain JSON, with nothing personal in it. */
export interface ScheduleState {
  nextCall: PollCall;
  asleep: boolean;
  errors: number;
  idleReadings: number;
  quietPollsLeft: number;
  /** Days since 1970, in UTC. */
  billedDay: number;
  billedCalls: number;
}

export const initialScheduleState: ScheduleState = {
  nextCall: 'state',
  asleep: false,
  errors: 0,
  idleReadings: 0,
  quietPollsLeft: 0,
  billedDay: 0,
  billedCalls: 0,
};

/** What one call gave. A `failed` observation counts as an error unless it comes with one of the two waits. */
export interface PollOutcome {
  observation: Observation;
  billed: boolean;
  /** A 429: kept in full, even in mid-trip. */
  retryAfterMs?: number;
  /** A refusal with a known cause, such as a car in service. Cut short while a trip is open. */
  pauseMs?: number;
}

export interface PollPlan {
  schedule: ScheduleState;
  /** For `schedule.nextCall`. It is the observation's own time when a data call follows a state check at once. */
  dueAt: number;
  pollState: PollState;
}

/** Takes the detector's state after the observation, and a random number from 0 to 1 for the jitter. */
export function planNextPoll(
  previous: ScheduleState,
  outcome: PollOutcome,
  detector: DetectorState,
  settings: PollSettings,
  random: number,
): PollPlan {
  const schedule = { ...previous, ...countBilled(previous, outcome), ...react(previous, outcome, detector) };
  const activity = activityOf(schedule, detector);
  return {
    schedule,
    dueAt: outcome.observation.at + Math.round(waitMs(schedule, outcome, activity, settings, random)),
    pollState: schedule.errors >= ERRORS_BEFORE_BACKOFF ? 'error' : activity,
  };
}

type Activity = Exclude<PollState, 'error'>;

function activityOf(schedule: ScheduleState, detector: DetectorState): Activity {
  if (isTripOpen(detector)) return 'driving';
  if (isCharging(detector)) return 'charging';
  return schedule.asleep ? 'asleep' : 'parked';
}

function countBilled(previous: ScheduleState, { observation, billed }: PollOutcome): Partial<ScheduleState> {
  const billedDay = Math.floor(observation.at / DAY);
  return {
    billedDay,
    billedCalls: (billedDay === previous.billedDay ? previous.billedCalls : 0) + Number(billed),
  };
}

function isError({ observation, retryAfterMs, pauseMs }: PollOutcome): boolean {
  return observation.kind === 'failed' && retryAfterMs === undefined && pauseMs === undefined;
}

function react(
  previous: ScheduleState,
  outcome: PollOutcome,
  detector: DetectorState,
): Partial<ScheduleState> {
  const { observation } = outcome;
  switch (observation.kind) {
    case 'failed':
      return { nextCall: 'state', errors: previous.errors + Number(isError(outcome)) };
    case 'asleep':
    case 'offline':
      return { nextCall: 'state', asleep: true, errors: 0, idleReadings: 0, quietPollsLeft: 0 };
    case 'online':
      if (previous.quietPollsLeft > 0) {
        return { nextCall: 'state', errors: 0, quietPollsLeft: previous.quietPollsLeft - 1 };
      }
      // The errors stand until the data call works too.
      return { nextCall: outcome.pauseMs === undefined ? 'data' : 'state', asleep: false };
    case 'reading': {
      const busy = isTripOpen(detector) || isCharging(detector);
      const idle = !busy && !observation.keptAwake && !hasJustMoved(detector);
      const idleReadings = idle ? previous.idleReadings + 1 : 0;
      const goesQuiet = idleReadings >= IDLE_READINGS_BEFORE_QUIET;
      return {
        nextCall: busy ? 'data' : 'state',
        asleep: false,
        errors: 0,
        idleReadings: goesQuiet ? 0 : idleReadings,
        quietPollsLeft: goesQuiet ? QUIET_POLLS : 0,
      };
    }
  }
}

function waitMs(
  schedule: ScheduleState,
  outcome: PollOutcome,
  activity: Activity,
  settings: PollSettings,
  random: number,
): number {
  if (outcome.observation.kind === 'online' && schedule.nextCall === 'data') return 0;

  const usual = settings[`${activity}Ms`];
  const paced =
    schedule.billedCalls >= settings.dailyBilledCap ? Math.max(usual, FASTEST_PAST_CAP_MS) : usual;
  const jittered = paced * (1 + JITTER_SHARE * (2 * random - 1));
  const wait = isError(outcome)
    ? afterError(jittered, schedule.errors, settings)
    : (outcome.pauseMs ?? jittered);
  return Math.max(
    activity === 'driving' ? Math.min(wait, SLOWEST_IN_TRIP_MS) : wait,
    outcome.retryAfterMs ?? 0,
  );
}

/** One early retry, since a car that has just woken may be driving off. From the third error on, the wait doubles. */
function afterError(usualMs: number, errors: number, { maxBackoffMs }: PollSettings): number {
  if (errors === 1) return Math.min(usualMs, FIRST_RETRY_MS);
  if (errors < ERRORS_BEFORE_BACKOFF) return usualMs;
  return Math.min(usualMs * 2 ** (errors - ERRORS_BEFORE_BACKOFF + 1), Math.max(maxBackoffMs, usualMs));
}
