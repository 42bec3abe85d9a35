import { type Car, createCar } from '../cars';
import { DAY, HOUR, MINUTE } from '../time';
import { PLACES } from '../town';

export type Activity = 'driving' | 'leaving' | 'charging' | 'awake' | 'asleep';

const OF_EVERY_TWENTY: Activity[] = ['driving', 'leaving', 'charging', 'charging', 'awake', 'awake', 'awake'];
const TRIP_MINUTES = 20;
/** A logger needs five more minutes to see that a trip is over. */
const WATCHED_MS = (TRIP_MINUTES + 5) * MINUTE;
/** What has only just ended has not been noticed yet. */
const UNNOTICED_MS = MINUTE;
const CHARGE = { kwh: 17.76, kw: 7.4 };
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

export interface BusyCar {
  car: Car;
  activity: Activity;
  /** Times at which it was awake, up to its present activity and through it, closely enough to follow that. */
  awakeAt: number[];
}

function timesFrom(start: number, stepMs: number, until: number): number[] {
  return Array.from({ length: Math.ceil((until - start) / stepMs) }, (_, step) => start + step * stepMs);
}

/** Each car is at another point of its trip or charge at `now`, so that these end at a steady rate. */
export function createBusyCar(index: number, now: number): BusyCar {
  const activity = OF_EVERY_TWENTY[index % 20] ?? 'asleep';
  const car = createCar({ seed: index + 1 });
  const begunWithin = (ms: number): number =>
    now - Math.ceil(((Math.floor(index / 20) * GOLDEN_RATIO) % 1) * (ms + UNNOTICED_MS)) - 1;
  const wokeAt = now - 3 * HOUR;
  car.script.wake(wokeAt, activity === 'awake' ? DAY / MINUTE : 0);

  if (activity === 'charging') {
    const at = begunWithin((CHARGE.kwh / CHARGE.kw) * HOUR);
    car.script.charge({ at, ...CHARGE });
    return { car, activity, awakeAt: [wokeAt, ...timesFrom(at, 30 * MINUTE, now)] };
  }
  if (activity === 'driving') {
    const at = begunWithin(WATCHED_MS);
    car.script.drive({ at, to: PLACES.work, minutes: TRIP_MINUTES });
    return { car, activity, awakeAt: [wokeAt, ...timesFrom(at, 5 * MINUTE, now)] };
  }
  if (activity === 'leaving') car.script.drive({ at: now - MINUTE, to: PLACES.work, minutes: TRIP_MINUTES });
  return { car, activity, awakeAt: [wokeAt] };
}
