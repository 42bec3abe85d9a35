import { type Observation, detect } from '@mileage/core/detector';
import { storeRecords } from '../log/storeRecords';
import { pollSettingsOf } from '../polling/settings';
import { type Scope, writing } from '../storage/scope';
import { readVehicleRow, updateVehicleRow } from './store';
import { vehicles } from './tables';

/** One step of the detector outside the poller's schedule: its state and its records, in one transaction. */
export function storeObservation(scope: Scope, vehicleId: string, observation: Observation): Promise<void> {
  return writing(scope, async (locked) => {
    const secrets = locked.vault.open(vehicles, await readVehicleRow(locked, vehicleId));
    const { state, records } = detect(secrets.detector, observation, pollSettingsOf(scope.services.config));
    const sealed = locked.vault.seal(vehicles, vehicleId, { ...secrets, detector: state });
    await updateVehicleRow(locked, vehicleId, { sealed });
    if (records.length > 0) await storeRecords(locked, vehicleId, records);
  });
}
