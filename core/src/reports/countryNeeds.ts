import type { Country } from '../schemas';

const ASKED_IN = {
  plate: ['NL', 'DE', 'SE', 'DK'],
  /** Each trip's number within its day. */
  tripNumbers: ['NL'],
  /** The driver's address and identity number, and the employer's approval. */
  approval: ['DK'],
} satisfies Record<string, Country[]>;

/** Whether a country wants this in a log, beyond what all of them do. */
export const isAskedIn = (country: Country, item: keyof typeof ASKED_IN): boolean =>
  ASKED_IN[item].some((asking) => asking === country);
