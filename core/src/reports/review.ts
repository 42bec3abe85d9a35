import { millisecondsInDay } from 'date-fns/constants';
import { isVague } from '../trips';
import { type Selection, chosenTrips, homeCharges, isCovered } from './report';

/** What an accountant would send back. The counts of the other subject are 0. */
export interface Review {
  recordCount: number;
  /** Whatever purposes were chosen, since any of these may be business. */
  unclassified: number;
  withoutReason: number;
  withoutStreet: number;
  unpriced: number;
}

const NOTHING: Review = { recordCount: 0, unclassified: 0, withoutReason: 0, withoutStreet: 0, unpriced: 0 };

export function reviewOf(selection: Selection): Review {
  const { request, records } = selection;
  if (request.subject === 'charging') {
    const charges = homeCharges(selection);
    return { ...NOTHING, recordCount: charges.length, unpriced: charges.filter(({ cost }) => !cost).length };
  }
  const trips = chosenTrips(records.trips, request);
  const business = trips.filter((trip) => trip.purpose === 'business');
  return {
    ...NOTHING,
    recordCount: trips.length,
    unclassified: records.trips.filter((trip) => trip.purpose === 'unclassified' && isCovered(trip, request))
      .length,
    withoutReason: business.filter((trip) => !trip.note).length,
    withoutStreet: business.filter(
      (trip) => isVague(trip.startAddressSource) || isVague(trip.endAddressSource),
    ).length,
  };
}

/** Records that were last synced over 24 hours ago may lack trips. */
export const isStale = (syncedAt: number, now: number): boolean => now - syncedAt > millisecondsInDay;
