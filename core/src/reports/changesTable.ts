import { utcOffsetOfEntry } from '../calendar';
import { type HistoryEntry, type Trip, purposeSchema } from '../schemas';
import { joinParts } from './cover';
import { type Table, textColumn } from './page';
import { odometerSteps } from './printedDistance';
import type { Report } from './report';
import { lengthText } from './summaryTables';
import { addressText, laterChanges } from './tripText';

function valueText(field: HistoryEntry['field'], value: string | null, report: Report): string {
  const { words } = report;
  const { unit } = report.account.profile;
  if (value === null) return '–';
  if (field === 'purpose') return words.purposes[purposeSchema.parse(value)];
  if (field === 'startAddress' || field === 'endAddress') return addressText(value, words);
  if (field === 'note' || field === 'client') return value;
  const ends = value.split('-').map((km) => lengthText(odometerSteps(Number(km), unit), report));
  return `${ends.join(' – ')} ${unit}`;
}

/** German tax law accepts an electronic log only if its print shows each later change and the old content. */
export function changesTable(trips: readonly Trip[], heading: string, report: Report): Table {
  const { words, format } = report;
  const { changes, columns } = words;
  const fields: Record<HistoryEntry['field'], string> = {
    purpose: columns.purpose,
    note: columns.note,
    client: columns.client,
    startAddress: columns.from,
    endAddress: columns.to,
    split: changes.split,
    voided: changes.voided,
  };
  const rows = trips.flatMap((trip) =>
    laterChanges(trip).map((entry) => [
      format.dateTime(trip.startAt, trip.utcOffsetMin),
      format.dateTime(entry.at, utcOffsetOfEntry(trip, entry)),
      joinParts(words.authors[entry.by], entry.ruleName),
      fields[entry.field],
      valueText(entry.field, entry.old, report),
      valueText(entry.field, entry.new, report),
    ]),
  );
  return {
    heading,
    note: rows.length > 0 ? words.notes.changes : words.notes.noChanges,
    columns: [
      textColumn(changes.trip, 13),
      textColumn(changes.when, 13),
      textColumn(changes.who, 12),
      textColumn(changes.what, 12),
      textColumn(changes.before, 25),
      textColumn(changes.after, 25),
    ],
    rows,
  };
}
