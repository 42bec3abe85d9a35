import { describe, expect, it } from 'vitest';
import { DAY, HOUR, MINUTE } from '../time';
import { PLACES, TOWN_ADDRESSES } from '../town';
import { type Car, answerDataCall, createCar } from '.';

const START = Date.parse('2026-03-09T00:00:00Z');

type Blocks = Record<'drive_state' | 'charge_state' | 'vehicle_state', Record<string, unknown>>;
const read = (car: Car, time: number, endpoints?: string[]) =>
  answerDataCall(car, time, endpoints).body.response as Blocks;
const counter = (car: Car, time: number) => read(car, time).charge_state.charge_energy_added as number;

describe('a scripted car', () => {
  it('drives from A to B and reports miles', () => {
    const car = createCar({ odometerKm: 1609.344 });
    const trip = car.script.drive({ at: START, to: PLACES.work, km: 32.187, minutes: 20 });
    expect(read(car, START + 10 * MINUTE).drive_state).toMatchObject({ shift_state: 'D', speed: 60 });
    expect(read(car, trip.endAt).drive_state.shift_state).toBe('P');
    const parked = read(car, trip.endAt + 2 * MINUTE);
    expect(parked.drive_state).toMatchObject({ shift_state: null, speed: null, latitude: PLACES.work.lat });
    expect(parked.vehicle_state.odometer).toBeCloseTo(1020, 3);
    expect(car.script.trips(trip.endAt - 1)).toEqual([]);
    expect(car.script.trips(trip.endAt)).toEqual([trip]);
  });

  it('refuses a step in the middle of another', () => {
    const { script } = createCar();
    script.drive({ at: START, to: PLACES.work });
    expect(() => script.charge({ at: START + MINUTE, kwh: 5 })).toThrow(/busy until/);
  });

  it('gives a position only when asked for location data', () => {
    const car = createCar({ sentry: true });
    expect(read(car, START, ['drive_state'])).not.toHaveProperty('drive_state.latitude');
    expect(read(car, START, ['drive_state'])).not.toHaveProperty('vehicle_state');
    car.hidesLocation = true;
    expect(read(car, START)).not.toHaveProperty('drive_state.latitude');
  });

  it('has a counter that wobbles, sinks, goes on after a restart, outlasts a drive and resets at plug-in', () => {
    const car = createCar({ sentry: true });
    const first = car.script.charge({ at: START, kwh: 20, kw: 10 });
    const topUp = car.script.charge({ at: START + 12 * HOUR, kwh: 3 });
    const trip = car.script.drive({ at: topUp.endAt, to: PLACES.work });
    car.script.plugIn(trip.endAt + HOUR);
    expect(counter(car, START + 12 * MINUTE)).toBeCloseTo(counter(car, START + 11 * MINUTE) - 0.1);
    expect(counter(car, first.endAt + MINUTE)).toBe(20);
    expect(counter(car, START + 11 * HOUR)).toBe(19.5);
    expect(counter(car, trip.endAt)).toBe(22.5);
    expect(counter(car, trip.endAt + HOUR)).toBe(0);
  });
});

describe('sleep', () => {
  const pollEveryTenMinutes = (car: Car) => {
    car.script.wake(START);
    return [10, 20, 30].map((minutes) => answerDataCall(car, START + minutes * MINUTE).status);
  };

  it('comes 15 quiet minutes after the last data call', () => {
    const car = createCar();
    expect(pollEveryTenMinutes(car)).toEqual([200, 200, 200]);
    expect(car.stateAt(START + 44 * MINUTE)).toBe('online');
    expect(car.stateAt(START + 45 * MINUTE)).toBe('asleep');
  });

  it('comes in spite of polling on a newer car, which may call it offline', () => {
    const car = createCar({ dataCallsKeepAwake: false, sleepsAs: 'offline' });
    expect(pollEveryTenMinutes(car)).toEqual([200, 408, 408]);
    expect(car.stateAt(START + HOUR)).toBe('offline');
  });

  it('comes when ordered, and lasts until the next step', () => {
    const car = createCar();
    car.script.wake(START);
    car.fallAsleep(START + MINUTE);
    car.script.setOdometer(START + HOUR, 10_042);
    expect([0, 1, 60].map((minutes) => car.stateAt(START + minutes * MINUTE))).toEqual([
      'online',
      'asleep',
      'online',
    ]);
    expect(car.script.conditionAt(START + HOUR).odometerM).toBe(10_042_000);
  });
});

describe('everyday life', () => {
  const END = START + 364 * DAY;

  it.each([1, 2, 3, 99_999])('of seed %i is one chain of 1 to 5 trips a day, between addresses', (seed) => {
    const { script } = createCar({ seed, livesFrom: START });
    const trips = script.trips(END);
    const perDay = Array.from(
      { length: 364 },
      (_, day) => trips.filter((trip) => Math.floor((trip.startAt - START) / DAY) === day).length,
    );
    expect([...new Set(perDay)].sort()).toEqual([1, 2, 3, 4, 5]);
    expect(trips.slice(1).map((trip) => [trip.startOdometerM, trip.from])).toEqual(
      trips.slice(0, -1).map((trip) => [trip.endOdometerM, trip.to]),
    );
    const addressed = new Set(TOWN_ADDRESSES.map(({ lat, lng }) => `${lat},${lng}`));
    expect(trips.filter(({ to }) => !addressed.has(`${to.lat},${to.lng}`))).toEqual([]);
    expect(script.charges(END).length).toBeGreaterThan(200);
    expect(new Set(script.charges(END).map(({ position }) => position.lng))).toEqual(
      new Set([PLACES.home.lng]),
    );
  });

  it('depends on the seed alone, whatever was asked before', () => {
    const [stepwise, atOnce, other] = [7, 7, 8].map((seed) => createCar({ seed, livesFrom: START }));
    for (let time = START; time < START + 30 * DAY; time += HOUR) answerDataCall(stepwise!, time);
    expect(stepwise!.script.trips(END)).toEqual(atOnce!.script.trips(END));
    expect(other!.script.trips(END)).not.toEqual(atOnce!.script.trips(END));
  });
});
