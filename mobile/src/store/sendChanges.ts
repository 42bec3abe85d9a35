import type { CallApi } from '@mileage/core/api';
import { type ChangeResult, LIMITS, type PendingChange } from '@mileage/core/schemas';
import { failureOf } from '../services/apiFailure';

/** If the server refuses a request whole, its halves are sent, until the change at fault stands alone. */
async function* sendBatch(call: CallApi, changes: PendingChange[]): AsyncGenerator<ChangeResult[]> {
  try {
    yield await call('submitChanges', { body: { changes } });
  } catch (error) {
    const refused = failureOf(error);
    if (refused !== 'invalid_input' && refused !== 'too_large') throw error;
    if (changes.length === 1) {
      yield changes.map(({ id }) => ({ id, refused }));
      return;
    }
    const half = Math.ceil(changes.length / 2);
    yield* sendBatch(call, changes.slice(0, half));
    yield* sendBatch(call, changes.slice(half));
  }
}

/** Sends the changes in order, and yields the answers batch by batch. */
export async function* sendChanges(call: CallApi, changes: PendingChange[]): AsyncGenerator<ChangeResult[]> {
  for (let start = 0; start < changes.length; start += LIMITS.changesPerRequest) {
    yield* sendBatch(call, changes.slice(start, start + LIMITS.changesPerRequest));
  }
}
