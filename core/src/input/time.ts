import { type Parsed, tidy } from './parsed';

const CLOCK_WORDS = /^kl\.? ?| ?(uhr|uur|u|h)$/g;
const MIDNIGHT = /^(12 ?)?(midnight|middernacht|mitternacht|midnatt?)$/;
const NOON = /^(12 ?)?(noon|midday)$/;
const TIME = /^(\d{1,2}?)(?:(?: ?(?:[:.,hu]|uhr|uur) ?| )?(\d\d)(?::00)?)? ?(?:([ap])\.? ?(?:m\.?)?)?$/;

/** Reads `7:30`, `07.30`, `0730` or `7 pm` as `HH:mm`. `24:00` is midnight. */
export function parseTime(text: string): Parsed<string> {
  const typed = tidy(text).replace(MIDNIGHT, '0').replace(NOON, '12');
  if (typed === '') return { fault: 'required' };

  const [, hours, minutes = '00', half] = TIME.exec(typed.replace(CLOCK_WORDS, '')) ?? [];
  const typedHour = Number(hours);
  // Bills write `00:30am` and `23:30pm`.
  const fitsHalf = !half || (half === 'a' ? typedHour <= 12 : typedHour >= 1 && typedHour <= 23);
  const inDay = typedHour * 60 + Number(minutes) <= 24 * 60;
  if (!fitsHalf || !inDay || Number(minutes) > 59) return { fault: 'time_invalid' };

  const hour = half ? (typedHour % 12) + (half === 'p' ? 12 : 0) : typedHour % 24;
  return { value: `${String(hour).padStart(2, '0')}:${minutes}` };
}
