import Big from 'big.js';
import { z } from 'zod';

const PENCE_PER_POUND = 100;
const MOST_DECIMALS = 10;

/** In force from `from` up to `to`, in Unix milliseconds. Either may be infinite. */
export interface UnitRate {
  from: number;
  to: number;
  /** Pounds per kWh, with VAT. */
  price: string;
}

const boundSchema = z.iso.datetime({ offset: true }).transform(Date.parse).nullable();

const rowSchema = z.object({
  value_inc_vat: z.number(),
  valid_from: boundSchema,
  valid_to: boundSchema,
  payment_method: z.string().nullish(),
});

/** One page of the supplier's unit rates. Where the way of paying matters, direct debit is kept. */
export const unitRatePageSchema = z
  .object({ next: z.string().nullable(), results: z.array(rowSchema) })
  .transform(({ next, results }) => ({
    hasMore: next !== null,
    rates: results
      .filter((row) => (row.payment_method ?? 'DIRECT_DEBIT') === 'DIRECT_DEBIT')
      .map((row): UnitRate => ({
        from: row.valid_from ?? -Infinity,
        to: row.valid_to ?? Infinity,
        price: new Big(row.value_inc_vat).div(PENCE_PER_POUND).round(MOST_DECIMALS).toFixed(),
      })),
  }));
export type UnitRatePage = z.infer<typeof unitRatePageSchema>;
