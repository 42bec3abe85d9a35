import { z } from 'zod';
import {
  LIMITS,
  changeResultSchema,
  dateRangeSchema,
  idSchema,
  logMonthSchema,
  monthSchema,
  overviewSchema,
  pendingChangeSchema,
  reconciliationSchema,
  splitInputSchema,
  totalsSchema,
  tripFilterSchema,
  tripSchema,
} from '../schemas';
import { byIdSchema } from './commonShapes';
import type { Operation } from './operation';

export const logOperations = {
  getOverview: {
    method: 'GET',
    path: '/overview',
    access: 'account',
    summary: 'The account, with the version of each month',
    reply: overviewSchema,
  },
  getMonth: {
    method: 'GET',
    path: '/months/:month',
    access: 'subscriber',
    summary: 'All records of one month',
    params: z.object({ month: monthSchema }),
    reply: logMonthSchema,
  },
  submitChanges: {
    method: 'POST',
    path: '/changes',
    access: 'account',
    summary: 'Apply edits in order, each at most once',
    body: z.object({ changes: z.array(pendingChangeSchema).min(1).max(LIMITS.changesPerRequest) }),
    reply: z.array(changeResultSchema),
  },
  listTrips: {
    method: 'GET',
    path: '/trips',
    access: 'subscriber',
    summary: 'A page of trips, newest first',
    query: tripFilterSchema.extend({
      after: idSchema.optional(),
      limit: z.coerce.number<number>().int().min(1).max(LIMITS.pageSize).default(100),
    }),
    reply: z.object({ trips: z.array(tripSchema), next: idSchema.nullable(), damagedIds: z.array(idSchema) }),
  },
  getTrip: {
    method: 'GET',
    path: '/trips/:id',
    access: 'subscriber',
    summary: 'One trip',
    params: byIdSchema,
    reply: tripSchema,
  },
  splitTrip: {
    method: 'POST',
    path: '/trips/:id/split',
    access: 'subscriber',
    summary: 'Split a reconstructed trip in two',
    params: byIdSchema,
    body: splitInputSchema,
    reply: z.array(tripSchema).length(2),
  },
  getTotals: {
    method: 'GET',
    path: '/totals',
    access: 'subscriber',
    summary: 'Distance by purpose and the claim; without dates, for this tax year',
    query: tripFilterSchema,
    reply: totalsSchema,
  },
  getReconciliation: {
    method: 'GET',
    path: '/vehicles/:id/reconciliation',
    access: 'subscriber',
    summary: 'The odometer against the trips; without dates, for this tax year',
    params: byIdSchema,
    query: dateRangeSchema.partial(),
    reply: reconciliationSchema.nullable(),
  },
} as const satisfies Record<string, Operation>;
