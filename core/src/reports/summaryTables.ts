import { reconcile, totalsOf } from '../totals';
import { carTitle } from './cover';
import type { Column, Table } from './page';
import { PRINTED_DECIMALS, reconciliationSteps, stepsToDecimal, totalSteps } from './printedDistance';
import { PURPOSES, type Report, chosenCars, chosenTrips, isCovered } from './report';

export const lengthText = (steps: number, { format }: Report): string =>
  format.number(stepsToDecimal(steps), PRINTED_DECIMALS);

export const lengthColumn = (label: string, weight: number, { account }: Report): Column => ({
  label: `${label} (${account.profile.unit})`,
  weight,
  figure: true,
});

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
      { label: words.columns.purpose, weight: 5 },
      { label: words.columns.tripCount, weight: 1, figure: true },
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

export function claimTable({ words, format, request, records, account }: Report): Table {
  const { bands, claim } = totalsOf(
    records.trips,
    { ...request.range, vehicleId: request.vehicleId },
    account,
  );
  return {
    heading: words.sections.claim,
    note: words.notes.claim,
    columns: [
      { label: words.columns.rateSource, weight: 4 },
      { label: words.columns.distance, weight: 1, figure: true },
      { label: words.columns.rate, weight: 1, figure: true },
      { label: words.columns.amount, weight: 1, figure: true },
    ],
    rows: bands.map((band) => [
      words.rateSources[band.source],
      `${format.number(band.distance, PRINTED_DECIMALS)} ${band.unit}`,
      `${format.price(band.rate, band.currency)}/${band.unit}`,
      format.money(band),
    ]),
    totals: claim.map((sum) => [words.columns.total, '', '', format.money(sum)]),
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
    columns: [
      { label: words.columns.car, weight: 1 },
      ...labels.map((label) => lengthColumn(label, 1, report)),
    ],
    rows: chosenCars(report).flatMap((vehicle) => {
      const sums = reconcile({ ...records, range: request.range, today: account.today, vehicle });
      if (!sums) return [];
      const driven = records.trips.filter((trip) => isCovered(trip, { ...request, vehicleId: vehicle.id }));
      const figures = reconciliationSteps(sums, driven, account.profile.unit);
      return [[carTitle(vehicle, report), ...figures.map((steps) => lengthText(steps, report))]];
    }),
  };
}
