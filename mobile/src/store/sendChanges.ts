import type { CallApi } from '@mileage/core/api';
import { type ChangeResult, LIMITS, type PendingChange } from '@mileage/core/schemas';
import { failureOf } from '../services/apiFailure';

type OnAnswer = (results: ChangeResult[]) => Promise<void>;

/** If the server refuses a request whole, its halves are sent, until the change at fault stands alone. */
async function sendBatch(call: CallApi, changes: PendingChange[], onAnswer: OnAnswer): Promise<void> {
  try {
    await onAnswer(await call('submitChanges', { body: { changes } }));
  } catch (error) {
    const refused = failureOf(error);
    if (refused !== 'invalid_input' && refused !== 'too_large') throw error;
    if (changes.length === 1) return onAnswer(changes.map(({ id }) => ({ id, refused })));
    const half = Math.ceil(changes.length / 2);
    await sendBatch(call, changes.slice(0, half), onAnswer);
    await sendBatch(call, changes.slice(half), onAnswer);
  }
}

/** Sends the changes in order, and hands on the answers batch by batch. */
export async function sendChanges(
  call: CallApi,
  changes: PendingChange[],
  onAnswer: OnAnswer,
): Promise<void> {
  for (let start = 0; start < changes.length; start += LIMITS.changesPerRequest) {
    await sendBatch(call, changes.slice(start, start + LIMITS.changesPerRequest), onAnswer);
  }
}
