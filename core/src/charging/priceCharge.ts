import Big from 'big.js';
import { isInDailyWindow, latestStarted, localDate, localMinutes } from '../calendar';
import type { ChargeSession, Currency, PricePeriod, PricedCharge } from '../schemas';
import { roundMoney } from '../units';

interface Price {
  priceKind: NonNullable<PricedCharge['priceKind']>;
  pricePerKwh: string;
  currency: Currency;
}

function priceOf(session: ChargeSession, periods: readonly PricePeriod[]): Price | undefined {
  const { startAt, utcOffsetMin, ownPrice } = session;
  if (ownPrice) return { priceKind: 'own', ...ownPrice };
  const period = latestStarted(periods, localDate(startAt, utcOffsetMin));
  if (!period) return undefined;

  const { pricePerKwh, offPeakPrice, offPeakFrom, offPeakTo, currency } = period;
  const minutes = localMinutes(startAt, utcOffsetMin);
  return offPeakPrice && offPeakFrom && offPeakTo && isInDailyWindow(minutes, offPeakFrom, offPeakTo)
    ? { priceKind: 'offPeak', pricePerKwh: offPeakPrice, currency }
    : { priceKind: 'normal', pricePerKwh, currency };
}

/** The whole session at the price in force at its local start. Only home sessions have a cost. */
export function priceCharge(session: ChargeSession, periods: readonly PricePeriod[]): PricedCharge {
  const price = session.atHome ? priceOf(session, periods) : undefined;
  if (!price) return { priceKind: null, pricePerKwh: null, cost: null, currency: null, ...session };
  return { cost: roundMoney(new Big(session.energyKwh).times(price.pricePerKwh)), ...price, ...session };
}
