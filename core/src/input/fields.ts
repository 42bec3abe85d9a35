import { z } from 'zod';
import { type Language, type Unit, decimalSchema } from '../schemas';
import { parseDate } from './date';
import { parseDecimal } from './decimal';
import { type Parsed, tidy } from './parsed';
import { parseTime } from './time';

/** A form's text field. Its issues carry an `InputFault` as their message. */
export type TypedField<T> = z.ZodType<T, string>;

function field(parse: (text: string) => Parsed<string>): TypedField<string> {
  return z.string().transform((text, context) => {
    const parsed = parse(text);
    if (parsed.fault === undefined) return parsed.value;
    context.addIssue({ code: 'custom', message: parsed.fault });
    return z.NEVER;
  });
}

/** A typed number, checked by `allowed`, which also settles one that has two readings. */
export function typedDecimal(allowed: TypedField<string> = decimalSchema, unit?: Unit): TypedField<string> {
  const fits = (decimal: string): boolean => allowed.safeParse(decimal).success;
  return field((text) => parseDecimal(text, { fits, unit })).pipe(allowed);
}

export const typedTime: TypedField<string> = field(parseTime);

export function typedDate(language: Language): TypedField<string> {
  return field((text) => parseDate(text, language));
}

/** Lets a field stay empty, which gives null. */
export function orBlank<T>(filled: TypedField<T>): TypedField<T | null> {
  return z
    .string()
    .transform((text) => (tidy(text) === '' ? null : text))
    .pipe(filled.nullable());
}
