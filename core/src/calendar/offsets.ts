import type { HistoryEntry, LogRecord } from '../schemas';
import { startOfLocalDay } from './localTime';

/** A time zone, as the minutes east of UTC at an instant in Unix milliseconds. */
export type OffsetAt = (instant: number) => number;

type Timed = Pick<LogRecord, 'startAt' | 'endAt' | 'utcOffsetMin' | 'endUtcOffsetMin'>;

export const deviceOffsetAt: OffsetAt = (instant) => 0 - new Date(instant).getTimezoneOffset();

/** When a day begins in a zone, in Unix milliseconds. Right on the days that its clocks change, too. */
export const startOfDayIn = (date: string, zone: OffsetAt): number =>
  startOfLocalDay(date, zone(startOfLocalDay(date, zone(Date.parse(date)))));

/** `zone` if the record can have been logged in it. Otherwise all that is known is its start's offset. */
export const zoneOf = ({ startAt, utcOffsetMin }: Timed, zone = deviceOffsetAt): OffsetAt =>
  zone(Date.parse(startAt)) === utcOffsetMin ? zone : () => utcOffsetMin;

/** The offset to show a record's start or end with. They differ across a clock change. */
export const utcOffsetOf = (record: Timed, side: 'start' | 'end'): number =>
  side === 'start'
    ? record.utcOffsetMin
    : (record.endUtcOffsetMin ?? zoneOf(record)(Date.parse(record.endAt)));

/** The offset to show an entry of a trip's history with. An edit gets its own on reaching the server. */
export const utcOffsetOfEntry = (trip: Timed, entry: HistoryEntry): number =>
  entry.utcOffsetMin ?? zoneOf(trip)(Date.parse(entry.at));
