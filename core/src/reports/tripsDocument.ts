import type { Trip, Vehicle } from '../schemas';
import { changesTable } from './changesTable';
import { carTitle, coverOf, joinLines, joinParts, timesText } from './cover';
import type { PrintedDocument } from './html';
import type { Table } from './page';
import { distanceSteps, odometerSteps, totalSteps } from './printedDistance';
import { PURPOSES, type Report, chosenCars, chosenTrips } from './report';
import { claimTable, lengthColumn, lengthText, purposeTable, reconciliationTable } from './summaryTables';
import { addressText, tripRemarks } from './tripText';

function tripTable(trips: readonly Trip[], heading: string, report: Report): Table {
  const { words, format } = report;
  const { unit } = report.account.profile;
  const { columns } = words;
  return {
    heading,
    columns: [
      { label: columns.date, weight: 7 },
      { label: columns.time, weight: 7 },
      { label: joinLines(columns.from, columns.to), weight: 25 },
      {
        label: joinLines(`${columns.startOdometer} (${unit})`, `${columns.endOdometer} (${unit})`),
        weight: 13,
        figure: true,
      },
      lengthColumn(columns.distance, 8, report),
      { label: columns.purpose, weight: 10 },
      { label: joinLines(columns.note, columns.client), weight: 20 },
      { label: columns.remarks, weight: 17 },
    ],
    rows: trips.map((trip) => [
      format.date(trip.logDate),
      timesText(trip, format),
      joinLines(addressText(trip.startAddress, words), `→ ${addressText(trip.endAddress, words)}`),
      joinLines(...[trip.startOdoKm, trip.endOdoKm].map((km) => lengthText(odometerSteps(km, unit), report))),
      lengthText(distanceSteps(trip, unit), report),
      words.purposes[trip.purpose],
      joinLines(trip.note?.replace(/\s+/g, ' '), trip.client && `${columns.client}: ${trip.client}`),
      joinParts(...tripRemarks(trip, words)),
    ]),
  };
}

/** Each car has tables of its own, so that its odometer can be followed from row to row. */
function carTables(car: Vehicle, report: Report): Table[] {
  const { words, records } = report;
  const request = { ...report.request, vehicleId: car.id };
  const [trips, voided] = [chosenTrips(records.trips, request), chosenTrips(records.voidedTrips, request)];
  if (trips.length + voided.length === 0) return [];

  const heading = (section: string): string => joinParts(section, carTitle(car, report));
  const total = lengthText(totalSteps(trips, report.account.profile.unit), report);
  return [
    {
      ...tripTable(trips, heading(words.sections.trips), report),
      totals: [[words.columns.total, '', '', '', total, '', '', '']],
      note: words.notes.trips,
    },
    ...(voided.length > 0
      ? [{ ...tripTable(voided, heading(words.sections.voided), report), note: words.notes.voided }]
      : []),
    changesTable([...trips, ...voided], heading(words.sections.changes), report),
  ];
}

export function tripsDocument(report: Report): PrintedDocument {
  const { words } = report;
  const { purposes } = report.request;
  const isFiltered = PURPOSES.some((purpose) => !purposes.includes(purpose));
  const filter = isFiltered
    ? purposes.map((purpose) => words.purposes[purpose]).join(', ')
    : words.facts.allPurposes;
  return {
    ...coverOf(report, { label: words.facts.purposes, value: filter }),
    tables: [
      purposeTable(report),
      ...(purposes.includes('business') ? [claimTable(report)] : []),
      reconciliationTable(report),
      ...chosenCars(report).flatMap((car) => carTables(car, report)),
    ],
  };
}
