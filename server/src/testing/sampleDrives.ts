import type { FoundAddress, Purpose } from '@mileage/core/schemas';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

/** Invented addresses, several kilometres apart. */
export const SPOTS = {
  home: { address: 'Amselgrund 12, 14055 Berlin', lat: 52.5012, lng: 13.2471 },
  work: { address: 'Spindelhof 4, 10997 Berlin', lat: 52.5021, lng: 13.4372 },
  client: { address: 'Kranichufer 88, 14467 Potsdam', lat: 52.4009, lng: 13.0591 },
  shop: { address: 'Färberzeile 31, 10711 Berlin', lat: 52.4968, lng: 13.2936 },
} satisfies Record<string, FoundAddress>;

export interface GivenTrip {
  startAt: string | number;
  km: number;
  /** Half an hour unless given. */
  minutes?: number;
  /** Home unless given; null is unknown. */
  from?: FoundAddress | null;
  /** Work unless given; null is unknown. */
  to?: FoundAddress | null;
  /** As if the user had set it. Rules do not run on seeded trips. */
  purpose?: Purpose;
  note?: string;
  client?: string;
  reconstructed?: boolean;
}

export interface GivenCharge {
  startAt: string | number;
  kwh: number;
  /** At `SPOTS.home` unless false. */
  atHome?: boolean;
}

const TRIPS_A_YEAR = 2000;

const ROUND: Omit<GivenTrip, 'startAt'>[] = [
  { from: SPOTS.home, to: SPOTS.work, km: 16.2, purpose: 'commute' },
  {
    from: SPOTS.work,
    to: SPOTS.client,
    km: 34.7,
    purpose: 'business',
    note: 'Site visit',
    client: 'Kranich Bau',
  },
  { from: SPOTS.client, to: SPOTS.work, km: 35.1, purpose: 'business', note: 'Back from the site' },
  { from: SPOTS.work, to: SPOTS.shop, km: 11.9 },
  { from: SPOTS.shop, to: SPOTS.home, km: 4.3, purpose: 'personal' },
];

/** 2,000 a year, the last of them shortly before `now`. One in five is unclassified. */
export function sampleTrips(count: number, now: number): GivenTrip[] {
  const spacingMs = (365 * millisecondsInDay) / TRIPS_A_YEAR;
  return Array.from({ length: count }, (_, index) => {
    const leg = ROUND[index % ROUND.length]!;
    const metres = leg.km * 1000 + ((index * 379) % 900);
    const startAt = now - millisecondsInHour - (count - 1 - index) * spacingMs;
    return { ...leg, startAt, km: Math.round(metres) / 1000, reconstructed: index % 97 === 96 };
  });
}

/** One every other day; one in six away from home. */
export function sampleCharges(count: number, now: number): GivenCharge[] {
  return Array.from({ length: count }, (_, index) => ({
    startAt: now - 5 * millisecondsInHour - (count - 1 - index) * 2 * millisecondsInDay,
    kwh: 18 + ((index * 7) % 25),
    atHome: index % 6 !== 5,
  }));
}
