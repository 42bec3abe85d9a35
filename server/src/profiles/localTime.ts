import { tzOffset } from '@date-fns/tz';
import { ALL_DAYS, localDate, taxYearOf, taxYearRange } from '@mileage/core/calendar';
import { type DateRange, type Profile, Refusal, fault } from '@mileage/core/schemas';
import type { Scope } from '../storage/scope';

/** Null before a country is chosen, and in a replay: days are then UTC, and years are calendar years. */
type Locale = Pick<Profile, 'timeZone' | 'country'> | null;

export const utcOffsetAt = (at: number, profile: Pick<Profile, 'timeZone'> | null): number =>
  profile ? tzOffset(profile.timeZone, new Date(at)) : 0;

export const todayFor = ({ now }: Scope, profile: Pick<Profile, 'timeZone'> | null): string =>
  localDate(now, utcOffsetAt(now, profile));

/** The zone under its own spelling, whatever the letter case. */
export function checkTimeZone(typed: string): string {
  try {
    const { timeZone } = new Intl.DateTimeFormat('en', { timeZone: typed }).resolvedOptions();
    // Intl also swaps some names for older ones, such as Kyiv for Kiev.
    return timeZone.toLowerCase() === typed.toLowerCase() ? timeZone : typed;
  } catch {
    throw new Refusal('invalid_input', [{ field: 'timeZone', fault: fault('time_zone_unknown') }]);
  }
}

/** With one date the other end is open; with none, it is this tax year. */
export function rangeOrThisYear(scope: Scope, profile: Locale, { from, to }: Partial<DateRange>): DateRange {
  if (from && to && from > to)
    throw new Refusal('invalid_input', [{ field: 'to', fault: fault('date_invalid') }]);
  if (from || to) return { from: from ?? ALL_DAYS.from, to: to ?? ALL_DAYS.to };
  const today = todayFor(scope, profile);
  if (profile) return taxYearRange(taxYearOf(today, profile.country), profile.country);
  return { from: `${today.slice(0, 4)}-01-01`, to: `${today.slice(0, 4)}-12-31` };
}
