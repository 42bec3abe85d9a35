import { describe, expect, it } from 'vitest';
import { timeOfReading } from './readingTime';
import { HOME, minute, parked } from './testing';

describe('the time of a reading called at minute 20, after one at minute 10', () => {
  it.each([
    { name: 'is its stamp', stamp: 19, rose: false, time: 19 },
    { name: 'is the call without a stamp', stamp: null, rose: false, time: 20 },
    { name: 'is the call if the stamp is in the future', stamp: 21, rose: false, time: 20 },
    { name: 'is the call if the stamp is over 15 minutes old', stamp: 4.9, rose: false, time: 20 },
    { name: 'is the call if the stamp is stale while the odometer rose', stamp: 10, rose: true, time: 20 },
    { name: 'is none if the stamp is repeated', stamp: 10, rose: false, time: null },
    { name: 'is none if the stamp is earlier', stamp: 5, rose: false, time: null },
  ])('$name', ({ stamp, rose, time }) => {
    const reading = parked(20, 100, HOME, { stampedAt: stamp && minute(stamp) });
    expect(timeOfReading(reading, minute(10), rose)).toBe(time && minute(time));
  });
});

it('ignores a call that is no later than the last reading, whatever it shows', () => {
  expect(timeOfReading(parked(10, 200), minute(10), true)).toBeNull();
});
