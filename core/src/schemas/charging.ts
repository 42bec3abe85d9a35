import { z } from 'zod';
import { currencySchema } from './countries';
import {
  LIMITS,
  checkWindow,
  damagedSchema,
  dateSchema,
  decimalSchema,
  fault,
  idSchema,
  instantSchema,
  logRecordSchema,
  requiredTextSchema,
  timeOfDaySchema,
} from './primitives';

export const pricePerKwhSchema = decimalSchema.refine(
  (price) => Number(price) > 0 && Number(price) <= LIMITS.maxPricePerKwh,
  fault('price_range'),
);

const ownPriceSchema = z.object({ pricePerKwh: pricePerKwhSchema, currency: currencySchema });

export const chargePatchSchema = z.object({ ownPrice: ownPriceSchema.nullable() });
export type ChargePatch = z.infer<typeof chargePatchSchema>;

export const chargeSessionSchema = logRecordSchema.extend({
  timesEstimated: z.boolean(),
  energyKwh: decimalSchema.describe('Added to the battery'),
  atHome: z.boolean(),
  ownPrice: ownPriceSchema.nullable(),
});
export type ChargeSession = z.infer<typeof chargeSessionSchema>;

/** Cost is worked out on reading, so that a new period prices the past. */
export const pricedChargeSchema = chargeSessionSchema.extend({
  priceKind: z.enum(['normal', 'offPeak', 'own']).nullable(),
  pricePerKwh: decimalSchema.nullable(),
  cost: decimalSchema.nullable(),
  currency: currencySchema.nullable(),
});
export type PricedCharge = z.infer<typeof pricedChargeSchema>;

const periodFieldsSchema = z.object({
  validFrom: dateSchema,
  pricePerKwh: pricePerKwhSchema,
  offPeakPrice: pricePerKwhSchema.nullable().default(null),
  offPeakFrom: timeOfDaySchema.nullable().default(null),
  offPeakTo: timeOfDaySchema.nullable().default(null),
});

export const pricePeriodInputSchema = periodFieldsSchema.superRefine((period, context) => {
  checkWindow(context, period.offPeakFrom, period.offPeakTo, 'offPeakTo');
  if ((period.offPeakPrice === null) === (period.offPeakFrom === null)) return;
  const missing = period.offPeakPrice === null ? 'offPeakPrice' : 'offPeakFrom';
  context.addIssue({ code: 'custom', path: [missing], message: fault('required') });
});
export type PricePeriodInput = z.infer<typeof pricePeriodInputSchema>;

export const pricePeriodSchema = periodFieldsSchema.extend({
  id: idSchema,
  currency: currencySchema,
  source: z.enum(['manual', 'supplier']),
});
export type PricePeriod = z.infer<typeof pricePeriodSchema>;

export const tariffInputSchema = z.object({ code: requiredTextSchema(80), since: dateSchema });
export type TariffInput = z.infer<typeof tariffInputSchema>;

export const tariffSchema = tariffInputSchema.extend({ refreshedAt: instantSchema, damaged: damagedSchema });
export type Tariff = z.infer<typeof tariffSchema>;
