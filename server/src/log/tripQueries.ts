import type { DateRange, Trip, TripFilter } from '@mileage/core/schemas';
import type { CountedTrip } from '@mileage/core/totals';
import { wholeEndKm } from '@mileage/core/trips';
import { toMetres } from '@mileage/core/units';
import { type SQL, and, desc, eq, gte, inArray, lte, not, or, sql } from 'drizzle-orm';
import { rowsOf } from '../storage/database';
import { type Scope, found, ownedBy } from '../storage/scope';
import { eqIfGiven, loggedIn } from './conditions';
import type { Opened } from './openRows';
import { trips } from './tables';
import { type TripRow, openTrips, toTrip } from './tripRows';

const BATCH_SIZE = 2000;

// The odometer orders the parts of a split that share a start time.
const LOG_ORDER = [trips.logDate, trips.startAt, trips.startOdoM, trips.id];

const liveTrips = (scope: Scope, ...more: (SQL | undefined)[]): SQL =>
  ownedBy(scope, trips, not(trips.voided), ...more);

const comparedTo = (operator: '<' | '>', row: TripRow): SQL =>
  sql`${LOG_ORDER} ${sql.raw(operator)} ${[row.logDate, row.startAt, row.startOdoM, row.id]}`;

export async function readTrip(scope: Scope, id: string): Promise<Trip> {
  const row = found(
    await scope.db
      .select()
      .from(trips)
      .where(liveTrips(scope, eq(trips.id, id))),
  );
  return toTrip(row, scope.vault.open(trips, row));
}

/** Oldest first. Voided trips are among them unless a condition says otherwise. */
export async function selectTrips(scope: Scope, ...conditions: (SQL | undefined)[]): Promise<Opened<Trip>> {
  const rows = await scope.db
    .select()
    .from(trips)
    .where(ownedBy(scope, trips, ...conditions))
    .orderBy(...LOG_ORDER);
  return openTrips(scope, rows);
}

export const readTrips = (scope: Scope, ids: string[]): Promise<Opened<Trip>> =>
  selectTrips(scope, inArray(trips.id, ids));

/** The parts that have been split off the ends of these trips. */
export async function readLaterParts(scope: Scope, given: Trip[]): Promise<Trip[]> {
  const spans = given
    .filter((trip) => wholeEndKm(trip) > trip.endOdoKm)
    .map((trip) =>
      and(
        eq(trips.vehicleId, trip.vehicleId),
        gte(trips.startOdoM, toMetres(trip.endOdoKm)),
        lte(trips.endOdoM, toMetres(wholeEndKm(trip))),
      ),
    );
  return spans.length === 0 ? [] : (await selectTrips(scope, or(...spans))).records;
}

/** Oldest first, voided ones too. */
export function selectTripRows(scope: Scope, range: DateRange): Promise<TripRow[]> {
  return scope.db
    .select()
    .from(trips)
    .where(ownedBy(scope, trips, loggedIn(trips, range)))
    .orderBy(...LOG_ORDER);
}

export async function readTripPage(
  scope: Scope,
  { after, limit, ...filter }: TripFilter & { after?: string; limit: number },
): Promise<Opened<Trip> & { next: string | null }> {
  const cursor =
    after &&
    found(
      await scope.db
        .select()
        .from(trips)
        .where(ownedBy(scope, trips, eq(trips.id, after))),
    );
  const rows = await scope.db
    .select()
    .from(trips)
    .where(
      liveTrips(
        scope,
        loggedIn(trips, filter),
        eqIfGiven(trips.vehicleId, filter.vehicleId),
        eqIfGiven(trips.purpose, filter.purpose),
        cursor ? comparedTo('<', cursor) : undefined,
      ),
    )
    .orderBy(...LOG_ORDER.map((column) => desc(column)))
    .limit(limit + 1);
  const page = rows.slice(0, limit);
  return { ...openTrips(scope, page), next: rows.length > limit ? found(page.slice(-1)).id : null };
}

/** A whole log in bounded memory, oldest first. Damaged trips are left out. */
export async function* tripBatches(scope: Scope, condition?: SQL): AsyncGenerator<Trip[]> {
  let cursor: TripRow | undefined;
  do {
    const rows: TripRow[] = await scope.db
      .select()
      .from(trips)
      .where(liveTrips(scope, condition, cursor && comparedTo('>', cursor)))
      .orderBy(...LOG_ORDER)
      .limit(BATCH_SIZE);
    yield openTrips(scope, rows).records;
    cursor = rows[BATCH_SIZE - 1];
  } while (cursor);
}

/** Needs no decryption, so it is quick, and a trip with a damaged address still counts. */
export function listCountedTrips(scope: Scope, range: DateRange): Promise<CountedTrip[]> {
  // Plain SQL, because the query builder takes longer to map a year's rows than the database to find them.
  return rowsOf(
    scope.db,
    sql`select ${trips.vehicleId} as "vehicleId", ${trips.logDate}::text as "logDate", ${trips.purpose},
          ${trips.startAt}::float8 as "startAt", (${trips.endOdoM} - ${trips.startOdoM})::float8 / 1000 as "distanceKm"
        from ${trips} where ${liveTrips(scope, loggedIn(trips, range))}`,
  );
}
