import Big from 'big.js';
import type { Money } from '../schemas';

/** Two decimals, half up. */
export const roundMoney = (amount: Big | string): string => new Big(amount).toFixed(2, Big.roundHalfUp);

/** One sum for each currency, in the order in which they first appear. */
export function sumByCurrency(amounts: readonly Money[]): Money[] {
  const sums = new Map<Money['currency'], Big>();
  for (const { amount, currency } of amounts)
    sums.set(currency, new Big(amount).plus(sums.get(currency) ?? 0));
  return [...sums].map(([currency, sum]) => ({ amount: roundMoney(sum), currency }));
}
