import { classifier } from '@mileage/core/rules';
import type { Trip } from '@mileage/core/schemas';
import { eq } from 'drizzle-orm';
import { trips } from '../log/tables';
import { tripBatches } from '../log/tripQueries';
import type { Scope } from '../storage/scope';
import { readRuleBook } from './ruleBook';

/** Counts the unclassified trips that the rules change. The preview is this same run without `save`. */
export async function runRules(
  scope: Scope,
  save?: (scope: Scope, changed: Trip[]) => Promise<void>,
): Promise<number> {
  const book = await readRuleBook(scope);
  if (!book.rules.some((rule) => rule.enabled)) return 0;
  const classify = classifier(book, scope.now);
  let count = 0;
  for await (const batch of tripBatches(scope, eq(trips.purposeSource, 'none'))) {
    const changed = batch.map(classify).filter((trip) => trip.purposeSource === 'rule');
    await save?.(scope, changed);
    count += changed.length;
  }
  return count;
}
