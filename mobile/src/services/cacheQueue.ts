import { type PendingChange, pendingChangeSchema } from '@mileage/core/schemas';
import { type DeviceStorage, QUEUE_PREFIX, keysUnder, parseEntry, removeKeys } from './cacheKeys';

export interface StoredQueue {
  read(accountId: string): Promise<PendingChange[]>;
  add(accountId: string, changes: PendingChange[]): Promise<void>;
  remove(accountId: string, ids: string[]): Promise<void>;
}

const keyOf = (accountId: string, id = ''): string => `${QUEUE_PREFIX}${accountId}/${id}`;

/** One entry a change, so that two browser tabs never overwrite each other's edits. */
export function createStoredQueue(storage: DeviceStorage): StoredQueue {
  return {
    async read(accountId) {
      const keys = await keysUnder(storage, keyOf(accountId));
      const entries = keys.length > 0 ? await storage.multiGet(keys) : [];
      return entries.flatMap(([, text]) => parseEntry(text, (json) => pendingChangeSchema.parse(json)) ?? []);
    },
    add: (accountId, changes) =>
      storage.multiSet(changes.map((change) => [keyOf(accountId, change.id), JSON.stringify(change)])),
    remove: (accountId, ids) =>
      removeKeys(
        storage,
        ids.map((id) => keyOf(accountId, id)),
      ),
  };
}
