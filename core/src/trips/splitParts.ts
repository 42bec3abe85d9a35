import type { HistoryEntry, Trip, TripChange } from '../schemas';

const splitsOf = (trip: Trip): HistoryEntry[] => trip.history.filter(({ field }) => field === 'split');

const endBefore = (split: HistoryEntry | undefined): number | undefined =>
  split && Number(split.old?.split('-')[1]);

/** Where the trip ended before it was ever split. */
export const wholeEndKm = (trip: Trip): number => endBefore(splitsOf(trip)[0]) ?? trip.endOdoKm;

function isLaterPart(part: Trip, trip: Trip): boolean {
  const [[theirs], [ours]] = [splitsOf(part), splitsOf(trip)];
  const isSameWhole =
    part.vehicleId === trip.vehicleId && theirs?.at === ours?.at && theirs?.old === ours?.old;
  return ours !== undefined && isSameWhole && part.startOdoKm >= trip.endOdoKm;
}

/**
 * An edit as it falls on a trip that may have been split since: one change for each part of what the
 * driver saw. The first part takes the start address, the last the end address, and all take the rest.
 */
export function changesForParts(trip: Trip, change: TripChange, others: readonly Trip[]): TripChange[] {
  const nextSplit = splitsOf(trip).find(({ at }) => Date.parse(at) > Date.parse(change.createdAt));
  const seenEndKm = change.endOdoKm ?? endBefore(nextSplit) ?? trip.endOdoKm;
  const later = others.filter((part) => isLaterPart(part, trip) && part.endOdoKm <= seenEndKm);
  const { startAddress, endAddress, ...shared } = change.patch;

  return [trip, ...later.sort((a, b) => a.startOdoKm - b.startOdoKm)].map(({ id }, index) => ({
    ...change,
    entityId: id,
    patch: { ...shared, ...(index === 0 && { startAddress }), ...(index === later.length && { endAddress }) },
  }));
}
