import { distance } from 'geokdbush';
import { HOUR, type Instant, MINUTE, toMs } from '../time';
import type { Position } from '../town';
import { type Action, BATTERY_WH, type Condition, type Step, conditionAt } from './steps';

const ROAD_KM_PER_STRAIGHT_KM = 1.3;
const USUAL_KMH = 50;

export interface DrivePlan {
  at: Instant;
  to: Position;
  /** Where the car stands, unless given. */
  from?: Position;
  /** By road, from the two positions, unless given. */
  km?: number;
  /** Time in motion; at 50 km/h unless given. */
  minutes?: number;
  /** A stop in P halfway, which counts as part of the trip. */
  haltMinutes?: number;
}

export interface ChargePlan {
  at: Instant;
  kwh: number;
  /** 11 unless given, or 120 at a fast charger. */
  kw?: number;
  fast?: boolean;
  /** For a scheduled charge. A car that is still plugged in goes on counting instead. */
  plugInAt?: Instant;
}

export interface TrueTrip {
  startAt: number;
  endAt: number;
  startOdometerM: number;
  endOdometerM: number;
  from: Position;
  to: Position;
}

export interface TrueCharge {
  startAt: number;
  endAt: number;
  energyWh: number;
  position: Position;
  fast: boolean;
}

export function roadKm(from: Position, to: Position): number {
  return distance(from.lng, from.lat, to.lng, to.lat) * ROAD_KM_PER_STRAIGHT_KM;
}

const positionOnly = ({ lat, lng }: Position): Position => ({ lat, lng });

/** What a car does, written in order of time. */
export class Script {
  readonly #steps: Step[] = [];
  readonly #start: Condition;

  constructor(odometerKm: number, position: Position) {
    this.#start = {
      odometerM: Math.round(odometerKm * 1000),
      position: positionOnly(position),
      gear: null,
      speedKmh: 0,
      batteryWh: BATTERY_WH * 0.6,
      counterWh: 0,
      chargingState: 'Disconnected',
      chargerKw: 0,
      fastCharger: false,
    };
  }

  drive(plan: DrivePlan): TrueTrip {
    const startAt = toMs(plan.at);
    const from = positionOnly(plan.from ?? this.finalCondition(startAt).position);
    const to = positionOnly(plan.to);
    const km = plan.km ?? roadKm(from, to);
    const movingMs = Math.round(plan.minutes ? plan.minutes * MINUTE : (km / USUAL_KMH) * HOUR);
    if (!(km >= 0 && movingMs > 0)) throw new Error('A drive needs a distance or a duration.');
    const haltMs = Math.round((plan.haltMinutes ?? 0) * MINUTE);
    const drive = { kind: 'drive', metres: Math.round(km * 1000), from, to, haltMs } as const;
    return tripOf(this.#append(drive, startAt, movingMs + haltMs));
  }

  charge({ at, kwh, fast = false, kw = fast ? 120 : 11, plugInAt = at }: ChargePlan): TrueCharge {
    if (!(kwh > 0 && kw > 0)) throw new Error('A charge needs energy and power.');
    if (this.finalCondition(toMs(at)).chargingState === 'Disconnected') this.plugIn(plugInAt, fast);
    const charge = { kind: 'charge', energyWh: Math.round(kwh * 1000) } as const;
    return chargeOf(this.#append(charge, toMs(at), Math.round((kwh / kw) * HOUR)));
  }

  plugIn(at: Instant, fast = false): void {
    this.#append({ kind: 'plug_in', fast }, toMs(at));
  }

  unplug(at: Instant): void {
    this.#append({ kind: 'unplug' }, toMs(at));
  }

  /** The odometer jumps with no trip behind it, and the car is awake. */
  setOdometer(at: Instant, km: number): void {
    this.#append({ kind: 'set_odometer', odometerM: Math.round(km * 1000) }, toMs(at));
  }

  /** The car wakes by itself, and is busy for some minutes before its idle timer starts. */
  wake(at: Instant, minutes = 0): void {
    this.#append({ kind: 'wake' }, toMs(at), minutes * MINUTE);
  }

  conditionAt(time: number): Condition {
    const step = this.stepAt(time);
    return step ? conditionAt(step, time) : this.#start;
  }

  /** The trips that had ended by this time. */
  trips(until: Instant): TrueTrip[] {
    return this.#endedBy(toMs(until)).flatMap((step) => (step.kind === 'drive' ? [tripOf(step)] : []));
  }

  /** The charges that had ended by this time. */
  charges(until: Instant): TrueCharge[] {
    return this.#endedBy(toMs(until)).flatMap((step) => (step.kind === 'charge' ? [chargeOf(step)] : []));
  }

  /** The latest step begun by this time. */
  stepAt(time: number): Step | undefined {
    this.writeUpTo?.(time);
    let [low, high] = [0, this.#steps.length];
    while (low < high) {
      const middle = (low + high) >>> 1;
      if ((this.#steps[middle]?.at ?? Infinity) <= time) low = middle + 1;
      else high = middle;
    }
    return this.#steps[low - 1];
  }

  /** For a script that writes itself as time is asked for. */
  protected writeUpTo?(time: number): void;

  /** The condition at a time after the last step written. */
  protected finalCondition(time: number): Condition {
    const last = this.#steps.at(-1);
    return last ? conditionAt(last, time) : this.#start;
  }

  #endedBy(time: number): Step[] {
    this.writeUpTo?.(time);
    return this.#steps.filter((step) => step.until <= time);
  }

  #append<A extends Action>(
    action: A,
    at: number,
    durationMs = 0,
  ): A & Pick<Step, 'at' | 'until' | 'before'> {
    const last = this.#steps.at(-1);
    if (last && at < last.until) {
      throw new Error(`The car is busy until ${new Date(last.until).toISOString()}: script it in order.`);
    }
    const before = { ...this.finalCondition(at), gear: null };
    const step = { at, until: at + durationMs, before, ...action };
    this.#steps.push(step);
    return step;
  }
}

function tripOf({ at, until, before, metres, from, to }: Extract<Step, { kind: 'drive' }>): TrueTrip {
  const startOdometerM = before.odometerM;
  return { startAt: at, endAt: until, startOdometerM, endOdometerM: startOdometerM + metres, from, to };
}

function chargeOf({ at, until, before, energyWh }: Extract<Step, { kind: 'charge' }>): TrueCharge {
  return { startAt: at, endAt: until, energyWh, position: before.position, fast: before.fastCharger };
}
