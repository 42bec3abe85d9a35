import type { TripFilter, Vehicle } from '@mileage/core/schemas';
import type { Handlers } from '../http/handler';
import { type Scope, found, inSnapshot, writing } from '../storage/scope';
import { listVehicles } from '../vehicles/store';
import { applyChanges } from './applyChanges';
import { readReconciliation, readTotals } from './figures';
import { splitStoredTrip } from './splitStoredTrip';
import { readMonth, readOverview } from './sync';
import { readTrip, readTripPage } from './tripQueries';

const readVehicle = async (scope: Scope, vehicleId: string): Promise<Vehicle> =>
  found((await listVehicles(scope)).filter(({ id }) => id === vehicleId));

async function checkVehicle(scope: Scope, { vehicleId }: TripFilter): Promise<void> {
  if (vehicleId) await readVehicle(scope, vehicleId);
}

export const logHandlers = {
  getOverview: ({ scope }) => inSnapshot(scope, readOverview),

  getMonth: ({ scope, params }) => inSnapshot(scope, (scope) => readMonth(scope, params.month)),

  submitChanges: ({ scope, body }) => writing(scope, (scope) => applyChanges(scope, body.changes)),

  async listTrips({ scope, query }) {
    await checkVehicle(scope, query);
    const { records, ...page } = await readTripPage(scope, query);
    return { trips: records, ...page };
  },

  getTrip: ({ scope, params }) => readTrip(scope, params.id),

  splitTrip: ({ scope, params, body }) => writing(scope, (scope) => splitStoredTrip(scope, params.id, body)),

  async getTotals({ scope, query }) {
    await checkVehicle(scope, query);
    return readTotals(scope, query);
  },

  getReconciliation: ({ scope, params, query }) =>
    inSnapshot(scope, async (scope) => readReconciliation(scope, await readVehicle(scope, params.id), query)),
} satisfies Handlers;
