import Big from 'big.js';
import { type ChargeTotals, chargeTotals, chargesByMonth } from '../charging';
import type { PricedCharge } from '../schemas';
import { carTitle, coverOf, joinLines, timeTexts } from './cover';
import type { PrintedDocument } from './html';
import { type Table, figureColumn, textColumn } from './page';
import { type Report, chosenCars, coveredCharges } from './report';

/** To the watt-hour, as it is costed. */
const energyText = (kwh: string, { format }: Report): string => format.number(kwh, 3);

const costsText = ({ costs }: ChargeTotals, { format }: Report): string =>
  joinLines(...costs.map(format.money));

function monthTable(charges: readonly PricedCharge[], report: Report): Table {
  const { words, format } = report;
  const { columns } = words;
  const row = (label: string, totals: ChargeTotals): string[] => [
    label,
    format.number(totals.sessionCount),
    energyText(totals.energyKwh, report),
    costsText(totals, report),
  ];
  return {
    heading: words.sections.months,
    note: words.notes.charging,
    columns: [
      textColumn(columns.month, 2),
      ...[columns.sessionCount, columns.energy, columns.cost].map((label) => figureColumn(label, 1)),
    ],
    rows: chargesByMonth(charges).map(({ month, totals }) => row(format.month(month), totals)),
    totals: [row(columns.total, chargeTotals(charges))],
  };
}

function sessionTable(charges: readonly PricedCharge[], report: Report): Table {
  const { words, format } = report;
  const { columns } = words;
  const cars = new Map(chosenCars(report).map((car) => [car.id, carTitle(car, report)]));
  const totals = chargeTotals(charges);
  return {
    heading: words.sections.sessions,
    columns: [
      textColumn(columns.date, 8),
      textColumn(columns.time, 20),
      textColumn(columns.car, 17),
      figureColumn(columns.energy, 16),
      figureColumn(columns.price, 11),
      figureColumn(columns.cost, 11),
      textColumn(columns.priceKind, 14),
      textColumn(columns.remarks, 12),
    ],
    rows: charges.map((charge) => {
      const { timesEstimated, pricePerKwh, cost, currency } = charge;
      return [
        format.date(charge.logDate),
        timeTexts({ ...charge, startEstimated: timesEstimated, endEstimated: timesEstimated }, format).join(
          ' – ',
        ),
        cars.get(charge.vehicleId) ?? '',
        energyText(charge.energyKwh, report),
        pricePerKwh && currency ? format.price(pricePerKwh, currency) : '',
        cost && currency ? format.money({ amount: cost, currency }) : '',
        words.priceKinds[charge.priceKind ?? 'none'],
        timesEstimated ? words.marks.estimated : '',
      ];
    }),
    totals: [
      [columns.total, '', '', energyText(totals.energyKwh, report), '', costsText(totals, report), '', ''],
    ],
  };
}

export function chargesDocument(report: Report): PrintedDocument {
  const charges = coveredCharges(report);
  const atHome = charges.filter((charge) => charge.atHome);
  // A British employer apportions by the share that was charged at home.
  const awayKwh = charges.reduce(
    (sum, charge) => (charge.atHome ? sum : sum.plus(charge.energyKwh)),
    new Big(0),
  );
  return {
    ...coverOf(report, [
      { label: report.words.facts.energyAway, value: report.format.energy(awayKwh.toFixed()) },
    ]),
    tables: [monthTable(atHome, report), sessionTable(atHome, report)],
  };
}
