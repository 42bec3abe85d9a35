import Big from 'big.js';
import { type ChargeTotals, chargeTotals, chargesByMonth } from '../charging';
import type { PricedCharge } from '../schemas';
import { carTitle, coverOf, joinLines, timesText } from './cover';
import type { PrintedDocument } from './html';
import type { Table } from './page';
import { type Report, chosenCars, coveredCharges } from './report';

/** To the watt-hour, as it is costed. */
const energyText = (kwh: string, { format }: Report): string => format.number(kwh, 3);

const costsText = ({ costs }: ChargeTotals, { format }: Report): string =>
  joinLines(...costs.map(format.money));

function monthTable(charges: readonly PricedCharge[], report: Report): Table {
  const { words, format } = report;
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
      { label: words.columns.month, weight: 2 },
      { label: words.columns.sessionCount, weight: 1, figure: true },
      { label: words.columns.energy, weight: 1, figure: true },
      { label: words.columns.cost, weight: 1, figure: true },
    ],
    rows: chargesByMonth(charges).map(({ month, totals }) => row(format.month(month), totals)),
    totals: [row(words.columns.total, chargeTotals(charges))],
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
      { label: columns.date, weight: 8 },
      { label: columns.time, weight: 13 },
      { label: columns.car, weight: 20 },
      { label: columns.energy, weight: 16, figure: true },
      { label: columns.price, weight: 11, figure: true },
      { label: columns.cost, weight: 11, figure: true },
      { label: columns.priceKind, weight: 11 },
      { label: columns.remarks, weight: 12 },
    ],
    rows: charges.map((charge) => {
      const { timesEstimated, pricePerKwh, cost, currency } = charge;
      return [
        format.date(charge.logDate),
        timesText({ ...charge, startEstimated: timesEstimated, endEstimated: timesEstimated }, format),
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
    ...coverOf(report, {
      label: report.words.facts.energyAway,
      value: report.format.energy(awayKwh.toFixed()),
    }),
    tables: [monthTable(atHome, report), sessionTable(atHome, report)],
  };
}
