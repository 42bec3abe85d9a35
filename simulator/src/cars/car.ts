import { type Instant, MINUTE, toMs } from '../time';
import { PLACES, type Position } from '../town';
import { EverydayLife } from './everydayLife';
import { Script } from './script';

/** What a test may change at any time. */
export interface CarTraits {
  /** Empty for an unnamed car. */
  name: string;
  /** Shared with the account, not owned by it. */
  shared: boolean;
  /** Gives no position, even with the location scope. */
  hidesLocation: boolean;
  /** Quiet minutes before it sleeps. */
  idleMinutes: number;
  /** True of older cars; newer ones sleep even while polled. */
  dataCallsKeepAwake: boolean;
  sleepsAs: 'asleep' | 'offline';
  sentry: boolean;
  /** In a tunnel or a garage: `offline`, whatever it is doing. */
  outOfCoverage: boolean;
  inService: boolean;
  remoteAccess: boolean;
}

export interface CarOptions extends Partial<CarTraits> {
  /** Gives the VIN, the ids and the everyday life. */
  seed?: number;
  vin?: string;
  odometerKm?: number;
  position?: Position;
  /** The car leads an everyday life from the first morning after this time. Without it, script the car. */
  livesFrom?: Instant;
}

export type CarState = 'online' | 'asleep' | 'offline';

export interface Car extends CarTraits {
  readonly seed: number;
  readonly vin: string;
  readonly script: Script;
  stateAt(time: number): CarState;
  /** Restarts the idle timer of an awake car. */
  noteDataCall(time: number): void;
  /** Cuts the idle time short, until the car next does something. */
  fallAsleep(at: Instant): void;
}

const USUAL_TRAITS: CarTraits = {
  name: 'Simulated Model 3',
  shared: false,
  hidesLocation: false,
  idleMinutes: 15,
  dataCallsKeepAwake: true,
  sleepsAs: 'asleep',
  sentry: false,
  outOfCoverage: false,
  inService: false,
  remoteAccess: true,
};

/** A car sleeps until its script first gives it something to do. */
export function createCar(options: CarOptions = {}): Car {
  const {
    seed = 1,
    vin = `5YJ3E7EBXS${String(seed >>> 0)
      .padStart(7, '0')
      .slice(-7)}`,
    odometerKm = 10_000,
    position = PLACES.home,
    livesFrom,
    ...traits
  } = options;
  const script =
    livesFrom === undefined
      ? new Script(odometerKm, position)
      : new EverydayLife(odometerKm, seed, toMs(livesFrom));
  let lastDataCallAt = -Infinity;
  let sentToSleepAt = -Infinity;

  function isAwake(time: number): boolean {
    const busyUntil = script.stepAt(time)?.until ?? -Infinity;
    if (time < busyUntil || car.sentry) return true;
    if (busyUntil <= sentToSleepAt && sentToSleepAt <= time) return false;
    const quietSince = lastDataCallAt <= time ? Math.max(busyUntil, lastDataCallAt) : busyUntil;
    return time < quietSince + car.idleMinutes * MINUTE;
  }

  const car: Car = {
    ...USUAL_TRAITS,
    ...traits,
    seed,
    vin,
    script,
    stateAt(time) {
      if (car.outOfCoverage) return 'offline';
      return isAwake(time) ? 'online' : car.sleepsAs;
    },
    noteDataCall(time) {
      if (car.dataCallsKeepAwake && car.stateAt(time) === 'online') lastDataCallAt = time;
    },
    fallAsleep(at) {
      sentToSleepAt = toMs(at);
    },
  };
  return car;
}
