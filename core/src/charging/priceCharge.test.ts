import { describe, expect, it } from 'vitest';
import { priceCharge } from './priceCharge';
import { aPeriod, aSession } from './testing/aSession';

const UNPRICED = { priceKind: null, pricePerKwh: null, cost: null, currency: null };

describe('priceCharge', () => {
  it('costs 20 kWh from 01:00 at the off-peak price', () => {
    expect(priceCharge(aSession('2026-03-09T01:00'), [aPeriod()])).toMatchObject({
      priceKind: 'offPeak',
      pricePerKwh: '0.10',
      cost: '2.00',
      currency: 'EUR',
    });
  });

  it.each([
    ['22:59', 'normal'],
    ['23:00', 'offPeak'],
    ['00:00', 'offPeak'],
    ['05:29', 'offPeak'],
    ['05:30', 'normal'],
  ])('prices a start at %s as %s in a window that wraps midnight', (time, kind) => {
    const period = aPeriod({ offPeakFrom: '23:00', offPeakTo: '05:30' });
    expect(priceCharge(aSession(`2026-03-09T${time}`), [period]).priceKind).toBe(kind);
  });

  it('changes period at local midnight, in whatever order the periods come', () => {
    const periods = [aPeriod({ validFrom: '2026-04-01', offPeakPrice: '0.2', currency: 'GBP' }), aPeriod()];
    expect(priceCharge(aSession('2026-03-31T23:59'), periods)).toMatchObject({ cost: '6.00' });
    expect(priceCharge(aSession('2026-04-01T00:00'), periods)).toMatchObject({
      cost: '4.00',
      currency: 'GBP',
    });
  });

  it('rounds half a cent up', () => {
    const session = aSession('2026-03-09T01:00', { energyWh: 10_050 });
    expect(priceCharge(session, [aPeriod()]).cost).toBe('1.01');
  });

  it('leaves the cost blank before the first period', () => {
    expect(priceCharge(aSession('2025-12-31T23:00'), [aPeriod()])).toMatchObject(UNPRICED);
  });

  it("keeps the user's own price, but never costs a session away from home", () => {
    const own = { ...aSession('2026-03-09T01:00'), ownPrice: { pricePerKwh: '2', currency: 'DKK' as const } };
    expect(priceCharge(own, [aPeriod()])).toMatchObject({ priceKind: 'own', cost: '40.00', currency: 'DKK' });
    expect(priceCharge({ ...own, atHome: false }, [aPeriod()])).toMatchObject(UNPRICED);
  });
});
