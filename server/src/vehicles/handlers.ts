import { Refusal, type Vehicle } from '@mileage/core/schemas';
import { eq } from 'drizzle-orm';
import { startUnpaidLogging } from '../entitlements/logging';
import type { Handlers } from '../http/handler';
import { listAccountCars } from '../links/accountCars';
import { dropUnusedLinks, findLink } from '../links/store';
import { type Scope, found, writing } from '../storage/scope';
import { connectVehicles, disconnectVehicles } from './connection';
import { listVehicles, readVehicleRow, updateVehicleRow } from './store';
import { vehicles } from './tables';

const readVehicle = async (scope: Scope, id: string): Promise<Vehicle> =>
  found((await listVehicles(scope)).filter((vehicle) => vehicle.id === id));

export const vehicleHandlers = {
  listVehicles: ({ scope }) => listVehicles(scope),

  async addVehicles({ scope, body: { linkId, vins } }) {
    const link = await findLink(scope, linkId);
    if (!link) throw new Refusal('not_found');
    const picked = (await listAccountCars(scope, link)).filter(({ vin }) => vins.includes(vin));
    if (picked.length < new Set(vins).size) throw new Refusal('not_found');

    return writing(scope, async (locked) => {
      if (!(await findLink(locked, linkId))) throw new Refusal('link_expired');
      const ids = await connectVehicles(locked, linkId, picked);
      await startUnpaidLogging(locked);
      const all = await listVehicles(locked);
      return ids.map((id) => found(all.filter((vehicle) => vehicle.id === id)));
    });
  },

  updateVehicle: ({ scope, params: { id }, body }) =>
    writing(scope, async (locked) => {
      const secrets = locked.vault.open(vehicles, await readVehicleRow(locked, id));
      await updateVehicleRow(locked, id, {
        sealed: locked.vault.seal(vehicles, id, { ...secrets, ...body }),
      });
      return readVehicle(locked, id);
    }),

  unlinkVehicle: ({ scope, params: { id } }) =>
    writing(scope, async (locked) => {
      await disconnectVehicles(locked, eq(vehicles.id, id), 'unlinked');
      await dropUnusedLinks(locked);
      return readVehicle(locked, id);
    }),
} satisfies Handlers;
