import { isInRange, latestStarted, taxYearOf, taxYearStart } from '../calendar';
import { COUNTRIES, type ClaimBand, type Country, type OfficialRate, type Profile } from '../schemas';

export type RateProfile = Pick<Profile, 'country' | 'formerCountries' | 'typedRates' | 'priorBusiness'>;

/** What a claim depends on besides the trips. An overview with a profile is one. */
export interface RateBasis {
  profile: RateProfile;
  officialRates: readonly OfficialRate[];
}

export interface RateInForce extends Pick<ClaimBand, 'rate' | 'currency' | 'unit' | 'source'> {
  country: Country;
  tier?: OfficialRate['tier'];
}

export const countryOn = (date: string, profile: Pick<Profile, 'country' | 'formerCountries'>): Country =>
  profile.formerCountries.find(({ until }) => date < until)?.country ?? profile.country;

/** The day from which business distance counts toward the tier limit that holds on `date`. */
export function tierStartOf(date: string, profile: Pick<Profile, 'country' | 'formerCountries'>): string {
  const country = countryOn(date, profile);
  return taxYearStart(taxYearOf(date, country), country);
}

/**
 * The first day whose trips can affect a claim from `date` on. Someone who is abroad on `date` and then
 * returns takes up the tier where they left it.
 */
export function countingStartOf(date: string, profile: Pick<Profile, 'country' | 'formerCountries'>): string {
  const later = profile.formerCountries.filter(({ until }) => date < until).map(({ country }) => country);
  return profile.formerCountries
    .filter(({ country, until }) => until <= date && [...later, profile.country].includes(country))
    .map(({ country }) => taxYearStart(taxYearOf(date, country), country))
    .reduce((first, start) => (start < first ? start : first), tierStartOf(date, profile));
}

/** Outside the table's days the nearest known rate is carried, as provisional. */
export function officialRateOn(date: string, country: Country, table: readonly OfficialRate[]): RateInForce {
  const rows = table.filter((row) => row.country === country);
  const row = latestStarted(rows, date) ?? rows.sort((a, b) => (a.validFrom < b.validFrom ? -1 : 1))[0];
  const confirmed = row?.confirmed && isInRange(date, { from: row.validFrom, to: row.validThrough });
  const { currency, unit } = COUNTRIES[country];
  const source = confirmed ? 'official' : 'provisional';
  return { country, currency, unit, source, rate: row?.rate ?? '0', tier: row?.tier };
}

/** The user's own rate for the country that they were in, or else its official one. */
export function rateOn(date: string, { profile, officialRates }: RateBasis): RateInForce {
  const country = countryOn(date, profile);
  const typed = latestStarted(
    profile.typedRates.filter((rate) => rate.country === country),
    date,
  );
  if (!typed) return officialRateOn(date, country, officialRates);
  return { country, currency: typed.currency, unit: typed.unit, source: 'typed', rate: typed.rate };
}
