import { expect, it, onTestFinished } from 'vitest';
import { createBusyCar, forkFleet } from '.';

const at = Date.parse('2026-03-09T08:00:00Z');

it('serves the promised mix of cars from another process', async () => {
  const fleet = await forkFleet({ cars: 20, at });
  onTestFinished(() => fleet.close());
  const seen: Record<string, number> = {};
  for (const [index, { accessToken }] of fleet.accounts.entries()) {
    const { vin } = createBusyCar(index, at).car;
    const reply = await fetch(`${fleet.env.TESLA_EU_URL}/api/1/vehicles/${vin}/vehicle_data`, {
      headers: { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' },
    });
    const { response } = JSON.parse(await reply.text());
    const doing = response
      ? (response.drive_state.shift_state ?? response.charge_state.charging_state)
      : reply.status;
    seen[doing] = (seen[doing] ?? 0) + 1;
  }
  expect(seen).toEqual({ D: 2, Charging: 2, Disconnected: 3, 408: 13 });
  expect(await fleet.counts()).toMatchObject({ data: 20, dataWhileAsleep: 13 });
});
