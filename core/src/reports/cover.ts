import { localDate } from '../calendar';
import type { Format } from '../format';
import type { Trip, Vehicle } from '../schemas';
import type { Fact, PrintedDocument } from './html';
import { type Report, chosenCars } from './report';
import { reviewOf } from './review';

export const joinLines = (...lines: (string | null | undefined)[]): string =>
  lines.filter(Boolean).join('\n');

export const joinParts = (...parts: (string | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

export const carTitle = (car: Vehicle, { carName }: Report): string => joinParts(carName(car), car.plate);

type Timed = Pick<Trip, 'logDate' | 'startAt' | 'endAt' | 'utcOffsetMin' | 'startEstimated' | 'endEstimated'>;

/** Start above end. An estimate has a tilde, and a time on another day has its date. */
export function timesText(record: Timed, format: Format): string {
  const { logDate, utcOffsetMin } = record;
  const clock = (at: string, estimated: boolean): string => {
    const spell = localDate(at, utcOffsetMin) === logDate ? format.time : format.dateTime;
    return (estimated ? '~' : '') + spell(at, utcOffsetMin);
  };
  return joinLines(clock(record.startAt, record.startEstimated), clock(record.endAt, record.endEstimated));
}

function warningsOf(report: Report): string[] {
  const { words, format, records, unsentCount } = report;
  const { unclassified, withoutReason, withoutStreet, unpriced } = reviewOf(report);
  const damaged = records.damagedIds.length;
  const counts = { damaged, unsent: unsentCount, unclassified, withoutReason, withoutStreet, unpriced };
  return [
    ...(chosenCars(report).some((car) => car.simulated) ? [words.warnings.invented] : []),
    ...(Object.keys(counts) as (keyof typeof counts)[])
      .filter((kind) => counts[kind] > 0)
      .map((kind) => `${words.warnings[kind]}: ${format.number(counts[kind])}`),
  ];
}

/** The top of the first page: whose log it is, what it covers, and what it lacks. */
export function coverOf(report: Report, subjectFact: Fact): Omit<PrintedDocument, 'tables'> {
  const { words, format, request, syncedAt } = report;
  const { name, email } = report.account.profile;
  return {
    language: format.language,
    title: words.titles[request.subject],
    facts: [
      { label: words.facts.driver, value: name || email },
      ...chosenCars(report).map((car) => ({
        label: words.columns.car,
        value: joinParts(carTitle(car, report), car.vin),
      })),
      {
        label: words.facts.period,
        value: `${format.date(request.range.from)} – ${format.date(request.range.to)}`,
      },
      subjectFact,
      ...(syncedAt === null ? [] : [{ label: words.facts.asOf, value: format.deviceDateTime(syncedAt) }]),
    ],
    warnings: warningsOf(report),
    notice: words.notes.notTaxAdvice,
  };
}
