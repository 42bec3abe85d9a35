import { describe, expect, it } from 'vitest';
import { isTripOpen, parkedPosition, pendingM } from './state';
import { SHOP, WORK, arrival, check, driving, every, failed, logOf, minute, parked } from './testing';

describe('the end of a trip', () => {
  const underWay = [parked(0, 100), driving(1, 100.5), driving(5, 103, WORK)];

  it('comes after exactly five minutes parked, and not before', () => {
    const log = logOf(underWay, parked(6, 104, WORK), parked(10.99, 104, WORK));
    expect([log.spans, pendingM(log.state), parkedPosition(log.state)]).toEqual([[], 4000, null]);
    log.observe(parked(11, 104, WORK));
    expect([log.spans, pendingM(log.state), parkedPosition(log.state)]).toEqual([['100-104 live'], 0, WORK]);
    expect(log.trips[0]!.end.at).toBe(minute(6));
  });

  it('is tested on a failed call too', () => {
    expect(logOf(underWay, parked(6, 104), failed(11)).spans).toEqual(['100-104 live']);
  });

  it('does not come with a shorter stop, though the next reading is five minutes after its start', () => {
    const log = logOf(underWay, parked(6, 104), parked(10.5, 104), driving(11, 104.3), arrival(15, 107));
    expect(log.spans).toEqual(['100-107 live']);
  });

  it('comes with a stop that slow polling saw for only four minutes, if the car has only just left', () => {
    const log = logOf(
      underWay,
      every(2, 6, 10, (at) => parked(at, 104)),
      driving(12, 104.3),
      arrival(15, 107),
    );
    expect(log.spans).toEqual(['100-104 live', '104-107 live']);
  });

  it('does not come while the gear is null and the odometer rises', () => {
    const coasting = every(2, 6, 20, (at) => driving(at, 98 + at, SHOP, { gear: null }));
    const log = logOf(underWay, coasting, arrival(21, 118));
    expect(log.spans).toEqual(['100-118 live']);
    expect(log.trips[0]!.end.at).toBe(minute(20));
  });

  it('does not come in a tunnel', () => {
    const log = logOf(
      underWay,
      every(1, 6, 19, (at) => check('offline', at)),
      driving(19.5, 120),
      arrival(25, 125),
    );
    expect(log.spans).toEqual(['100-125 live']);
  });

  it('is where it last moved, after 15 minutes with no reading', () => {
    const log = logOf(underWay, driving(6, 103, null), check('offline', 21));
    expect(log.trips[0]!.end).toEqual({
      at: minute(5),
      timeEstimated: true,
      odometerM: 103_000,
      position: WORK,
    });
  });

  it('is where it last moved, after an hour in gear; only a move then starts another', () => {
    const log = logOf(
      underWay,
      every(1, 6, 64, (at) => driving(at, 103, WORK)),
    );
    expect(log.spans).toEqual([]);
    log.observe(every(10, 65, 125, (at) => driving(at, 103, WORK)));
    expect([log.trips[0]!.end.at, isTripOpen(log.state)]).toEqual([minute(5), false]);
    log.observe(driving(135, 105), arrival(140, 108));
    expect(log.spans).toEqual(['100-103 live', '103-108 live']);
  });
});
