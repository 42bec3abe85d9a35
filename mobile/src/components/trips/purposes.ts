import type { Purpose } from '@mileage/core/schemas';

/** The purposes that a driver can give a trip, in the order shown. */
export const CHOSEN_PURPOSES = ['business', 'commute', 'personal'] as const satisfies Purpose[];
