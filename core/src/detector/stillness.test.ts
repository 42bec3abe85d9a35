import { describe, expect, it } from 'vitest';
import { DEFAULT_POLL_SETTINGS } from '../schedule';
import {
  Logbook,
  WORK,
  arrival,
  asleep,
  check,
  driving,
  every,
  failed,
  logOf,
  minute,
  parked,
} from './testing';

const startOf = (log: Logbook) => log.trips[0]!.start.at;

describe('when a car was last known still', () => {
  it('is the last sleep check', () => {
    expect(startOf(logOf(parked(0, 300), asleep(15, 600), parked(615, 306, WORK)))).toBe(minute(600));
  });

  it('is the last check from which the distance could have been driven', () => {
    const offline = every(15, 15, 600, (at) => check('offline', at));
    expect(startOf(logOf(parked(0, 300), offline, parked(615, 450, WORK)))).toBe(minute(570));
  });

  it('reaches back far enough when the state is checked every minute', () => {
    const offline = every(1, 1, 600, (at) => check('offline', at));
    const startAt = startOf(logOf(parked(0, 300), offline, parked(601, 700, WORK)));
    expect(startAt).toBeGreaterThanOrEqual(minute(470));
    expect(startAt).toBeLessThanOrEqual(minute(481));
  });

  it('is never an online check', () => {
    expect(startOf(logOf(parked(0, 300), check('online', 10), parked(20, 303, WORK)))).toBe(minute(0));
  });

  it('is no check after a gap between answers, which failed calls do not bridge', () => {
    const log = logOf(
      parked(0, 300),
      asleep(15, 30),
      every(10, 40, 70, failed),
      asleep(76, 196),
      parked(200, 306),
    );
    expect(startOf(log)).toBe(minute(30));
  });

  it('is a check again once the car has been read after the gap', () => {
    const log = logOf(parked(0, 300), asleep(120, 180), parked(190, 300), asleep(205, 250), parked(260, 306));
    expect(startOf(log)).toBe(minute(250));
  });

  it('allows a longer gap when sleep checks are set further apart', () => {
    const calls = [parked(0, 300), check('asleep', 60), driving(120, 304), ...arrival(125, 307)];
    const hourly = new Logbook({ ...DEFAULT_POLL_SETTINGS, asleepMs: 3_600_000 });
    expect(hourly.observe(calls).spans).toEqual(['300-307 live']);
    expect(logOf(calls).spans).toEqual(['300-304 reconstructed', '304-307 live']);
  });
});
