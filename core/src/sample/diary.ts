import { localWeekday, shiftDate, taxYearOf, taxYearStart } from '../calendar';
import type { Country, Purpose } from '../schemas';
import type { Stop, Stops } from './stops';
import type { SampleWords } from './visitor';

/** A whole number from `low` to `high`, both included. */
export type Draw = (low: number, high: number) => number;

/** A drive from home to one stop and back. Times are minutes, the first since midnight. */
export interface Outing {
  to: Stop;
  leavesAt: number;
  stay: number;
  purpose: Purpose;
  note?: keyof SampleWords['notes'];
}

const OCCASIONAL_NOTES = ['survey', 'workshop', 'handover'] as const;
const SATURDAY = 6;
const HOLIDAYS = ['01-01', '12-25', '12-26'];

/** So that the year to date has business trips and a claim from its first working day. */
const OPENING_VISIT_DAYS = 4;

const around = (hour: number, draw: Draw): number => hour * 60 + draw(-25, 25);

function workingDay({ work, clients }: Stops, opensYear: boolean, draw: Draw): Outing {
  const client = clients[opensYear ? 0 : draw(0, clients.length * 2)];
  if (!client) return { to: work, leavesAt: around(8, draw), stay: draw(450, 520), purpose: 'commute' };
  const note = OCCASIONAL_NOTES[draw(0, OCCASIONAL_NOTES.length - 1)];
  return { to: client, leavesAt: around(9, draw), stay: draw(120, 330), purpose: 'business', note };
}

/** The day of a consultant who has an office, three clients and family in the next town. */
export function outingsOn(date: string, country: Country, stops: Stops, draw: Draw): Outing[] {
  const isoWeekday = localWeekday(date, 0);
  const errand = (to: Stop, hour: number, stay: number): Outing => ({
    to,
    leavesAt: around(hour, draw),
    stay: stay + draw(0, 30),
    purpose: 'personal',
  });
  if (HOLIDAYS.includes(date.slice(5))) return [errand(stops.family, 11, 240)];
  if (isoWeekday < SATURDAY) {
    const opensYear = date <= shiftDate(taxYearStart(taxYearOf(date, country), country), OPENING_VISIT_DAYS);
    return [workingDay(stops, opensYear, draw), ...(draw(1, 4) === 1 ? [errand(stops.sports, 19, 70)] : [])];
  }
  if (isoWeekday === SATURDAY) return [errand(stops.shop, 10, 40)];
  return [draw(1, 3) === 1 ? errand(stops.family, 11, 240) : errand(stops.sports, 10, 80)];
}
