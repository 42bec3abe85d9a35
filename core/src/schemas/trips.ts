import { z } from 'zod';
import { addressSchema, addressSourceSchema } from './places';
import {
  LIMITS,
  dateSchema,
  idSchema,
  instantSchema,
  kmSchema,
  logRecordSchema,
  positionSchema,
  textSchema,
} from './primitives';

export const purposeSchema = z.enum(['unclassified', 'business', 'commute', 'personal']);
export type Purpose = z.infer<typeof purposeSchema>;

export const purposeSourceSchema = z.enum(['user', 'rule', 'none']);

export const noteSchema = textSchema(LIMITS.noteLength);
export const clientSchema = textSchema(LIMITS.nameLength);

/** An empty note or client clears it. */
export const tripPatchSchema = z
  .object({
    purpose: purposeSchema,
    note: noteSchema,
    client: clientSchema,
    startAddress: addressSchema,
    endAddress: addressSchema,
  })
  .partial();
export type TripPatch = z.infer<typeof tripPatchSchema>;

export const historyEntrySchema = z.object({
  field: z
    .enum([...tripPatchSchema.keyof().options, 'split', 'voided'])
    .describe('`split` and `voided` hold odometer spans in km, such as `100-142`'),
  old: z.string().nullable(),
  new: z.string().nullable(),
  by: z.enum(['user', 'rule', 'system']),
  at: instantSchema,
  utcOffsetMin: z.int().optional().describe('Minutes east of UTC at `at`; older entries lack it'),
  ruleName: z.string().optional(),
  changeId: idSchema.optional(),
  oldSource: purposeSourceSchema.optional().describe('Who had set the old purpose, which an undo restores'),
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

export const tripSchema = logRecordSchema.extend({
  startEstimated: z.boolean(),
  endEstimated: z.boolean(),
  startOdoKm: kmSchema,
  endOdoKm: kmSchema,
  distanceKm: kmSchema,
  startAddress: z.string(),
  endAddress: z.string(),
  startAddressSource: addressSourceSchema,
  endAddressSource: addressSourceSchema,
  startLat: z.number().nullable(),
  startLng: z.number().nullable(),
  endLat: z.number().nullable(),
  endLng: z.number().nullable(),
  purpose: purposeSchema,
  purposeSource: purposeSourceSchema,
  ruleId: idSchema.nullable(),
  ruleName: z.string().nullable(),
  note: z.string().nullable(),
  client: z.string().nullable(),
  reconstructed: z.boolean(),
  history: z.array(historyEntrySchema),
});
export type Trip = z.infer<typeof tripSchema>;

export const tripFilterSchema = z
  .object({ vehicleId: idSchema, purpose: purposeSchema, from: dateSchema, to: dateSchema })
  .partial();
export type TripFilter = z.infer<typeof tripFilterSchema>;

export const splitInputSchema = z.object({
  odometerKm: kmSchema,
  date: dateSchema.optional().describe('The local day on which the second part began'),
  address: addressSchema.optional(),
  position: positionSchema.optional(),
});
export type SplitInput = z.infer<typeof splitInputSchema>;
