import type { Purpose } from '../schemas';

const NEXT: Record<Purpose, Purpose> = {
  unclassified: 'business',
  business: 'personal',
  personal: 'commute',
  commute: 'business',
};

/** What a tap on the chip sets. */
export const nextPurpose = (purpose: Purpose): Purpose => NEXT[purpose];
