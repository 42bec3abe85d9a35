import { randomUUID } from 'node:crypto';
import { millisecondsInSecond } from 'date-fns/constants';
import { type SQL, and, eq, getTableColumns, isNotNull, lte, not, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { loggingAllowed } from '../entitlements/logging';
import { type LinkRow, links } from '../links/tables';
import type { Services } from '../services';
import { type UserKey, userKeyColumns } from '../storage/scope';
import { isSimulated } from '../tesla/settings';
import { type VehicleRow, vehicles } from '../vehicles/tables';
import { fleetIsPaused } from './pause';

/** All that a poll needs, so that it makes no query of its own before the call. */
export interface ClaimedCar {
  vehicle: VehicleRow;
  link: LinkRow;
  user: UserKey;
  loggingAllowed: boolean;
}

/** A call, a refresh and the call again. A poll that takes longer only loses its right to write. */
const LEASE_TIMEOUTS = 4;

/** Leases up to `limit` due cars, the most overdue first. */
export function claimDueCars(
  { db, clock, config }: Services,
  limit: number,
  only?: SQL,
): Promise<ClaimedCar[]> {
  const now = clock.now();
  const due = db
    .select({ id: vehicles.id })
    .from(vehicles)
    .where(
      and(
        isNotNull(vehicles.linkId),
        lte(vehicles.nextPollAt, now),
        lte(vehicles.leaseUntil, now),
        // Tesla's tokens never go to a simulator, which would refuse them and so end their links.
        eq(vehicles.simulated, isSimulated(config)),
        not(fleetIsPaused(now)),
        only,
      ),
    )
    .orderBy(vehicles.nextPollAt)
    .limit(limit)
    .for('no key update', { skipLocked: true });

  return db
    .update(vehicles)
    .set({
      leaseId: randomUUID(),
      leaseUntil: now + LEASE_TIMEOUTS * config.TESLA_TIMEOUT_SECONDS * millisecondsInSecond,
    })
    .from(links)
    .innerJoin(users, eq(users.id, links.userId))
    .where(and(sql`${vehicles.id} = any(array${due})`, eq(links.id, vehicles.linkId)))
    .returning({
      vehicle: getTableColumns(vehicles),
      link: getTableColumns(links),
      user: userKeyColumns,
      loggingAllowed: loggingAllowed(config, vehicles.userId, now),
    });
}
