import type { PricedCharge } from '../schemas';
import { type CsvDialect, timeAndCarColumns, writeCsv } from './csv';
import { type Report, homeCharges } from './report';

export function chargesCsv(report: Report, dialect: CsvDialect): string {
  const { columns, priceKinds, marks } = report.words;
  return writeCsv<PricedCharge>(
    homeCharges(report),
    [
      ...timeAndCarColumns(report),
      { label: columns.energy, kind: 'decimal', value: (charge) => charge.energyKwh },
      { label: columns.price, kind: 'decimal', value: (charge) => charge.pricePerKwh },
      { label: columns.cost, kind: 'decimal', value: (charge) => charge.cost },
      { label: columns.currency, kind: 'text', value: (charge) => charge.currency },
      { label: columns.priceKind, kind: 'text', value: (charge) => priceKinds[charge.priceKind ?? 'none'] },
      {
        label: columns.remarks,
        kind: 'text',
        value: (charge) => (charge.timesEstimated ? marks.estimated : ''),
      },
    ],
    dialect,
    report.account.profile.country,
  );
}
