import { carTitle } from './cover';
import { reconciledCars } from './coverage';
import { type Column, type Table, figureColumn, textColumn } from './page';
import {
  PRINTED_DECIMALS,
  odometerSteps,
  reconciliationSteps,
  stepsToDecimal,
  totalSteps,
} from './printedDistance';
import { PURPOSES, type Report, chosenTrips, isCovered } from './report';

export const lengthText = (steps: number, { format }: Report): string =>
  format.number(stepsToDecimal(steps), PRINTED_DECIMALS);

export const lengthColumn = (label: string, weight: number, { account }: Report): Column =>
  figureColumn(`${label} (${account.profile.unit})`, weight);

export function purposeTable(report: Report): Table {
  const { words, format, request, records, account } = report;
  const trips = chosenTrips(records.trips, request);
  const row = (label: string, counted: typeof trips): string[] => [
    label,
    format.number(counted.length),
    lengthText(totalSteps(counted, account.profile.unit), report),
  ];
  return {
    heading: words.sections.totals,
    columns: [
      textColumn(words.columns.purpose, 5),
      figureColumn(words.columns.tripCount, 1),
      lengthColumn(words.columns.distance, 1, report),
    ],
    rows: PURPOSES.filter((purpose) => request.purposes.includes(purpose)).map((purpose) =>
      row(
        words.purposes[purpose],
        trips.filter((trip) => trip.purpose === purpose),
      ),
    ),
    totals: [row(words.columns.total, trips)],
  };
}

export function reconciliationTable(report: Report): Table {
  const { words, request, records, account } = report;
  const { difference, trips, pending, mismatch } = words.reconciliation;
  const labels = [
    words.columns.startOdometer,
    words.columns.endOdometer,
    difference,
    trips,
    pending,
    mismatch,
  ];
  return {
    heading: words.sections.reconciliation,
    note: words.notes.reconciliation,
    columns: [textColumn(words.columns.car, 1), ...labels.map((label) => lengthColumn(label, 1, report))],
    rows: reconciledCars(report).map(({ car, sums }) => {
      const driven = records.trips.filter((trip) => isCovered(trip, { ...request, vehicleId: car.id }));
      const figures = reconciliationSteps(sums, driven, account.profile.unit);
      return [carTitle(car, report), ...figures.map((steps) => lengthText(steps, report))];
    }),
  };
}

/** Explains why the log's odometer is not the one on the dashboard. Most logs have none. */
export function resetTables(report: Report): Table[] {
  const { words, format, account } = report;
  const rows = reconciledCars(report).flatMap(({ car, sums }) =>
    sums.resets.map(({ logDate, shownKm, odometerKm }) => [
      carTitle(car, report),
      format.date(logDate),
      ...[shownKm, odometerKm].map((km) => lengthText(odometerSteps(km, account.profile.unit), report)),
    ]),
  );
  const columns = [
    textColumn(words.columns.car, 4),
    textColumn(words.columns.date, 1),
    lengthColumn(words.reconciliation.shown, 2, report),
    lengthColumn(words.reconciliation.counted, 2, report),
  ];
  return rows.length > 0 ? [{ heading: words.sections.resets, note: words.notes.resets, columns, rows }] : [];
}
