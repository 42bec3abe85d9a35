import type { Tariff } from '@mileage/core/schemas';
import { type Scope, ownedBy } from '../storage/scope';
import { tariffs } from './tables';

export async function readTariff(scope: Scope): Promise<Tariff | null> {
  const [row] = await scope.db.select().from(tariffs).where(ownedBy(scope, tariffs));
  if (!row) return null;
  const { code } = scope.vault.open(tariffs, row);
  return { code, since: row.since, refreshedAt: new Date(row.refreshedAt).toISOString() };
}
