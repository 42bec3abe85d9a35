import { setImmediate } from 'node:timers/promises';
import type { DetectorRecord } from '@mileage/core/detector';
import { eq, sql } from 'drizzle-orm';
import { storeRecords } from '../log/storeRecords';
import type { Services } from '../services';
import { type Db, rowsOf } from '../storage/database';
import { type Scope, ownedBy, writing } from '../storage/scope';
import { NO_LEASE, type VehicleRow, vehicles } from '../vehicles/tables';

/** A car's row after a poll, with the lease under which it was read. */
export type PolledRow = Pick<
  VehicleRow,
  'id' | 'leaseId' | 'pollState' | 'notice' | 'lastPollAt' | 'nextPollAt' | 'locationRetryAt'
> & {
  /** Absent to leave the stored value alone. */
  sealed?: VehicleRow['sealed'];
};

/** Stores nothing if the lease has gone: the car was unlinked, edited, or taken over by another worker. */
export type WritePoll = (scope: Scope, row: PolledRow, records: DetectorRecord[]) => Promise<void>;

const writeAlone: WritePoll = (scope, { id, leaseId, ...columns }, records) =>
  writing(scope, async (locked) => {
    const written = await locked.db
      .update(vehicles)
      .set({ ...columns, ...NO_LEASE })
      .where(ownedBy(locked, vehicles, eq(vehicles.id, id), sql`${vehicles.leaseId} = ${leaseId}`))
      .returning({ id: vehicles.id });
    if (written.length > 0 && records.length > 0) await storeRecords(locked, id, records);
  });

/** Gives the ids written. It skips a locked row, so it can neither wait nor deadlock. */
async function writeTogether(db: Db, rows: PolledRow[]): Promise<Set<string>> {
  const json = rows.map((row) => ({
    ...row,
    sealed: row.sealed && Buffer.from(row.sealed).toString('base64'),
  }));
  const written = await rowsOf<{ id: string }>(
    db,
    sql`
      with held as (
        select polled.* from json_to_recordset(${JSON.stringify(json)}::text::json) as polled(
          id uuid, "leaseId" uuid, "pollState" poll_state, notice vehicle_notice,
          "lastPollAt" bigint, "nextPollAt" bigint, "locationRetryAt" bigint, sealed text)
        cross join lateral (
          select from vehicles where id = polled.id and lease_id = polled."leaseId"
          for no key update skip locked) as locked)
      update vehicles set
        lease_id = null, lease_until = 0, poll_state = held."pollState", notice = held.notice,
        last_poll_at = held."lastPollAt", next_poll_at = held."nextPollAt",
        location_retry_at = held."locationRetryAt",
        sealed = coalesce(decode(held.sealed, 'base64'), vehicles.sealed)
      from held where vehicles.id = held.id
      returning vehicles.id`,
  );
  return new Set(written.map(({ id }) => id));
}

/** Most polls change only the car's own row. Those that end while one batch is being written share the next. */
export function createPollWriter({ db, log }: Services): WritePoll {
  let open: { rows: PolledRow[]; written: Promise<Set<string>> } | null = null;
  let previous: Promise<unknown> = Promise.resolve();

  async function writeInTurn(rows: PolledRow[]): Promise<Set<string>> {
    await Promise.allSettled([previous, setImmediate()]);
    open = null;
    return writeTogether(db, rows).catch((err: unknown) => {
      log.warn({ err }, 'batch failed, so its cars are written one by one');
      return new Set();
    });
  }

  function joinBatch(row: PolledRow): Promise<Set<string>> {
    if (!open) {
      const rows: PolledRow[] = [];
      open = { rows, written: writeInTurn(rows) };
      previous = open.written;
    }
    open.rows.push(row);
    return open.written;
  }

  return async (scope, row, records) => {
    if (records.length === 0 && (await joinBatch(row)).has(row.id)) return;
    await writeAlone(scope, row, records);
  };
}
