import { describe, expect, it } from 'vitest';
import { isTripOpen, latestOdometerM, parkedPosition } from './state';
import { HOME, SHOP, WORK, arrival, charging, driving, every, logOf, minute, parked } from './testing';

describe('the odometer', () => {
  it.each([null, 0])('says nothing when it reads %s', (km) => {
    expect(latestOdometerM(logOf(parked(0, km)).state)).toBeNull();
    const log = logOf(
      parked(0, 5000),
      every(10, 10, 50, (at) => parked(at, km)),
      parked(60, 5000),
    );
    expect([log.spans, latestOdometerM(log.state), log.readings.length]).toEqual([[], 5_000_000, 1]);
  });

  it('keeps its highest value when it steps back', () => {
    const log = logOf(
      parked(0, 5000),
      every(10, 10, 50, (at) => parked(at, 4999, SHOP)),
    );
    expect([latestOdometerM(log.state), parkedPosition(log.state)]).toEqual([5_000_000, HOME]);
  });

  it('that is up to 1 km too high lends those metres to one trip, and takes them from the next', () => {
    const log = logOf(
      parked(0, 100),
      parked(10, 100.9),
      parked(20, 100),
      driving(30, 100.2),
      driving(35, 103),
      arrival(40, 106),
    );
    expect(log.spans).toEqual(['100-100.9 reconstructed', '100.9-106 live']);
    expect(log.trips[1]!.start.position).toEqual(HOME);
  });

  it('takes a rise of 300 km/h plus 1 km, and holds back a metre more', () => {
    expect(logOf(parked(0, 100), parked(10, 151)).spans).toEqual(['100-151 reconstructed']);
    expect(latestOdometerM(logOf(parked(0, 100), parked(10, 151.001)).state)).toBe(100_000);
  });

  it('takes a leap that the next reading confirms', () => {
    const log = logOf(parked(0, 100), parked(1, 200, WORK), parked(2, null), parked(3, 200, WORK));
    expect(log.spans).toEqual(['100-200 reconstructed']);
  });

  it.each([
    { next: 'is back', km: 100 },
    { next: 'is lower', km: 199 },
    { next: 'leaps again', km: 300 },
  ])('drops a leap when the next reading $next', ({ km }) => {
    expect(latestOdometerM(logOf(parked(0, 100), parked(1, 200), parked(2, km)).state)).toBe(100_000);
  });

  it('does not let a repeated reply confirm its own leap', () => {
    const leap = parked(1, 9000);
    expect(latestOdometerM(logOf(parked(0, 100), leap, { ...leap, at: minute(2) }).state)).toBe(100_000);
  });

  it('ignores a reply from mid-drive that arrives again', () => {
    const midDrive = driving(5, 102);
    const log = logOf(parked(0, 100), midDrive, arrival(10, 105), { ...midDrive, at: minute(16) });
    expect([log.spans, isTripOpen(log.state)]).toEqual([['100-105 live'], false]);
  });

  it.each([
    { doing: 'driving', busy: every(5, 950, 970, (at) => driving(at, at - 850)), km: 120 },
    { doing: 'charging', busy: every(5, 950, 970, (at) => charging(at, at / 100)), km: 100 },
  ])('is kept for the day only once a car that was $doing at midnight is idle', ({ busy, km }) => {
    const log = logOf(parked(945, 100), busy, arrival(975, km));
    expect(log.readings.filter(({ reason }) => reason === 'daily')).toMatchObject([{ at: minute(980) }]);
  });

  it('is kept at the first reading, at each trip end and once a day', () => {
    const log = logOf(
      parked(0, 100),
      driving(1, 101),
      arrival(5, 104),
      every(60, 60, 2000, (at) => parked(at, 104)),
    );
    expect(log.readings).toEqual([
      { kind: 'reading', reason: 'first', at: minute(0), odometerM: 100_000 },
      { kind: 'reading', reason: 'trip_end', at: minute(5), odometerM: 104_000 },
      { kind: 'reading', reason: 'daily', at: minute(960), odometerM: 104_000 },
    ]);
  });
});
