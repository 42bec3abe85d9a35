import { ruleSchema } from '@mileage/core/schemas';

/** The purposes that a driver or a rule can give a trip, in the order shown. */
export const CHOSEN_PURPOSES = ruleSchema.shape.purpose.options;
