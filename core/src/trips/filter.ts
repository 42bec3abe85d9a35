import { isInRange } from '../calendar';
import type { Trip, TripFilter } from '../schemas';

export function matchesFilter(
  trip: Pick<Trip, 'vehicleId' | 'purpose' | 'logDate'>,
  filter: TripFilter,
): boolean {
  return (
    (filter.vehicleId === undefined || trip.vehicleId === filter.vehicleId) &&
    (filter.purpose === undefined || trip.purpose === filter.purpose) &&
    isInRange(trip.logDate, filter)
  );
}
