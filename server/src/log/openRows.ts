import type { Sealed } from '../storage/columns';
import type { Scope } from '../storage/scope';
import type { SealedTable, SecretsOf } from '../storage/vault';

export interface Opened<T> {
  records: T[];
  damagedIds: string[];
}

/** Opens a list. A damaged row is left out, named and logged, so that it never hides the others. */
export function openRows<T extends SealedTable, Row extends { id: string; sealed: Sealed<SecretsOf<T>> }, R>(
  scope: Scope,
  table: T,
  rows: Row[],
  toRecord: (row: Row, secrets: SecretsOf<T>) => R,
): Opened<R> {
  const opened: Opened<R> = { records: [], damagedIds: [] };
  for (const row of rows) {
    const secrets = scope.vault.tryOpen(table, row);
    if (secrets === null) opened.damagedIds.push(row.id);
    else opened.records.push(toRecord(row, secrets));
  }
  const { damagedIds } = opened;
  if (damagedIds.length > 0)
    scope.services.log.error({ userId: scope.userId, damagedIds }, 'records are damaged');
  return opened;
}
