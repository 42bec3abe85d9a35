import type { Retraction } from '@mileage/core/detector';
import type { Trip } from '@mileage/core/schemas';
import { markVoided } from '@mileage/core/trips';
import { eq, gt, not, sql } from 'drizzle-orm';
import { type Scope, ownedBy } from '../storage/scope';
import { bumpMonths } from './monthVersions';
import { trips } from './tables';
import { openTrips, sealTrip, toTripRow } from './tripRows';

export async function insertTrips(scope: Scope, added: Trip[]): Promise<void> {
  await scope.db.insert(trips).values(added.map((trip) => toTripRow(scope, trip)));
  await bumpMonths(scope, added);
}

/** Saves every field, the odometers and times too. */
export async function replaceTrip(scope: Scope, trip: Trip): Promise<void> {
  await scope.db
    .update(trips)
    .set(toTripRow(scope, trip))
    .where(ownedBy(scope, trips, eq(trips.id, trip.id)));
  await bumpMonths(scope, [trip]);
}

/** Saves purposes and sealed fields in one statement. It cannot change a distance or a day. */
export async function saveTripEdits(scope: Scope, edited: Trip[]): Promise<void> {
  if (edited.length === 0) return;
  const column = (valueOf: (trip: Trip) => unknown): unknown => sql.param(edited.map(valueOf));
  await scope.db
    .update(trips)
    .set({
      purpose: sql`edit.purpose::purpose`,
      purposeSource: sql`edit.source::purpose_source`,
      updatedAt: sql`edit.updated_at`,
      sealed: sql`edit.sealed`,
    })
    .from(
      sql`unnest(
        ${column((trip) => trip.id)}::uuid[],
        ${column((trip) => trip.purpose)}::text[],
        ${column((trip) => trip.purposeSource)}::text[],
        ${column((trip) => Date.parse(trip.updatedAt))}::bigint[],
        ${column((trip) => sealTrip(scope, trip))}::bytea[]
      ) as edit(id, purpose, source, updated_at, sealed)`,
    )
    .where(ownedBy(scope, trips, eq(trips.id, sql`edit.id`)));
  await bumpMonths(scope, edited);
}

export async function voidTripsAbove(
  scope: Scope,
  vehicleId: string,
  { at, odometerM }: Retraction,
): Promise<void> {
  const rows = await scope.db
    .update(trips)
    .set({ voided: true })
    .where(
      ownedBy(scope, trips, eq(trips.vehicleId, vehicleId), not(trips.voided), gt(trips.endOdoM, odometerM)),
    )
    .returning();
  await saveTripEdits(
    scope,
    openTrips(scope, rows).records.map((trip) => markVoided(trip, at)),
  );
  // A damaged trip is voided too, though its history cannot say so.
  await bumpMonths(scope, rows);
}
