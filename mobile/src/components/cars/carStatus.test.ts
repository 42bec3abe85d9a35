import { expect, it } from 'vitest';
import { statusOf, toneOf } from './carStatus';

it.each([
  ['linked', null, 'asleep', 'asleep', 'success'],
  ['linked', null, 'error', 'error', 'warning'],
  ['linked', 'waiting_for_wake', 'asleep', 'waiting_for_wake', 'muted'],
  ['linked', 'in_service', 'parked', 'in_service', 'warning'],
  ['revoked', 'location_missing', 'driving', 'revoked', 'error'],
  ['unlinked', 'not_on_account', 'error', 'unlinked', 'muted'],
] as const)('calls a car that is %s, %s and %s "%s"', (linkState, notice, pollState, status, tone) => {
  const car = { linkState, notice, pollState };
  expect([statusOf(car), toneOf(car)]).toEqual([status, tone]);
});
