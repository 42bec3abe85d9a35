import { millisecondsInDay } from 'date-fns/constants';
import { type HistoryEntry, type Trip, UNKNOWN_ADDRESS } from '../schemas';
import { changesOf } from '../trips';
import type { ReportWords } from './words';

export const addressText = (address: string, words: ReportWords): string =>
  address === UNKNOWN_ADDRESS ? words.marks.unknownAddress : address;

/** All history but what a rule filled in as the trip was logged. */
export const laterChanges = (trip: Trip): HistoryEntry[] =>
  changesOf(trip).filter(
    ({ by, at }) => by !== 'rule' || Date.parse(at) - Date.parse(trip.endAt) > millisecondsInDay,
  );

export function tripRemarks(trip: Trip, { marks, authors }: ReportWords): string[] {
  return [
    trip.reconstructed && marks.reconstructed,
    (trip.startEstimated || trip.endEstimated) && marks.estimated,
    trip.purposeSource === 'rule' && `${authors.rule}: ${trip.ruleName}`,
    laterChanges(trip).length > 0 && marks.changed,
  ].filter((remark) => remark !== false);
}
