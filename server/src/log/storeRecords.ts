import { randomUUID } from 'node:crypto';
import { localDate } from '@mileage/core/calendar';
import { chargeFromDetected } from '@mileage/core/charging';
import type { DetectedCharge, DetectedTrip, DetectorRecord, KeptReading } from '@mileage/core/detector';
import { classifier } from '@mileage/core/rules';
import { newTrip } from '@mileage/core/trips';
import { insertCharges } from '../charging/sessions';
import { listPlaces } from '../places/store';
import { utcOffsetAt } from '../profiles/localTime';
import { readSettings } from '../profiles/store';
import type { Settings } from '../profiles/tables';
import { listRules } from '../rules/store';
import type { Scope } from '../storage/scope';
import { namePosition } from './namePosition';
import { dropReadingsAbove, insertReadings, lastClosingDate } from './readings';
import { insertTrips, voidTripsAbove } from './tripWrites';

interface Target {
  scope: Scope;
  vehicleId: string;
  profile: Settings | null;
}

/** Returns the day that the trip was given. */
async function storeTrip({ scope, vehicleId, profile }: Target, detected: DetectedTrip): Promise<string> {
  const places = await listPlaces(scope);
  const classify = classifier({ profile, places, rules: await listRules(scope) }, scope.now);
  const trip = newTrip(detected, {
    id: randomUUID(),
    vehicleId,
    utcOffsetMin: utcOffsetAt(detected.start.at, profile),
    notBefore: await lastClosingDate(scope, vehicleId),
    startName: await namePosition(scope, detected.start.position, places),
    endName: await namePosition(scope, detected.end.position, places),
    now: scope.now,
  });
  await insertTrips(scope, [classify(trip)]);
  return trip.logDate;
}

async function storeCharge({ scope, vehicleId, profile }: Target, detected: DetectedCharge): Promise<void> {
  const session = chargeFromDetected(detected, {
    id: randomUUID(),
    vehicleId,
    utcOffsetMin: utcOffsetAt(detected.startAt, profile),
    home: (await listPlaces(scope)).find(({ id }) => id === profile?.homePlaceId) ?? null,
  });
  await insertCharges(scope, [{ session, detected }]);
}

function storeReading(
  { scope, vehicleId, profile }: Target,
  reading: KeptReading,
  tripDate?: string,
): Promise<void> {
  const { reason: kind, at, odometerM } = reading;
  const logDate = kind === 'trip_end' && tripDate ? tripDate : localDate(at, utcOffsetAt(at, profile));
  return insertReadings(scope, [{ vehicleId, kind, at, logDate, odometerM }]);
}

/** Puts the detector's records into the log. Call it inside `writing`, with the detector's state. */
export async function storeRecords(
  scope: Scope,
  vehicleId: string,
  records: readonly DetectorRecord[],
): Promise<void> {
  if (records.length === 0) return;
  const target = { scope, vehicleId, profile: await readSettings(scope) };
  let tripDate: string | undefined;
  for (const record of records) {
    switch (record.kind) {
      case 'trip':
        tripDate = await storeTrip(target, record);
        break;
      case 'reading':
        await storeReading(target, record, tripDate);
        break;
      case 'charge':
        await storeCharge(target, record);
        break;
      case 'retraction':
        await voidTripsAbove(scope, vehicleId, record);
        await dropReadingsAbove(scope, vehicleId, record.odometerM);
    }
  }
}
