import { describe, expect, it } from 'vitest';
import { WORK, charging, check, complete, driving, logOf, unplugged } from './testing';

describe('a fall of the counter', () => {
  const kwhOf = (...counters: number[]) =>
    logOf(
      counters.map((kwh, at) => charging(at, kwh)),
      check('asleep', 30),
    ).kwh;

  it('to 0, or by over 1 kWh to under half, is a reset: the parts add up', () => {
    expect(kwhOf(0, 8, 0, 0.7, 0, 0.2, 3)).toEqual([11.7]);
    expect(kwhOf(0, 8, 3.9, 5)).toEqual([13]);
    expect(kwhOf(0, 16, 0)).toEqual([16]);
  });

  it('is otherwise ignored', () => {
    expect(kwhOf(0, 8, 4, 8.5)).toEqual([8.5]);
    expect(kwhOf(0, 1.5, 0.5, 1.4)).toEqual([1.5]);
  });

  it('is undone by the next reading, within 15 minutes', () => {
    expect(kwhOf(0, 19.8, 0, 20.2, 30)).toEqual([30]);
    expect(kwhOf(0, 19.8, 0, 19.7, 30)).toEqual([30]);
    expect(logOf(charging(0, 0), charging(9, 2), charging(10, 0), complete(26, 3)).kwh).toEqual([5]);
  });

  it('at a plug-in is never undone', () => {
    expect(logOf(unplugged(0, 1.5), charging(1, 0), charging(11, 1.8), complete(21, 3.6)).kwh).toEqual([3.6]);
  });

  it('makes no session when it is undone in mid-drive', () => {
    const drive = [30, 30, 0, 30].map((kwh, at) =>
      driving(at, 100 + at, WORK, { energyAddedWh: kwh * 1000 }),
    );
    expect(logOf(drive).charges).toEqual([]);
  });
});
