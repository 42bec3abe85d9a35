import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

export type DeviceStorage = Pick<AsyncStorageStatic, 'getAllKeys' | 'multiGet' | 'multiSet' | 'multiRemove'>;

/** Everything of an account that the device keeps. Theme and language lie outside it. */
export const RECORDS_PREFIX = 'records/';
export const CACHE_PREFIX = `${RECORDS_PREFIX}cache/`;
export const QUEUE_PREFIX = `${RECORDS_PREFIX}queue/`;
export const SAMPLE_KEY = `${RECORDS_PREFIX}sample`;

export async function keysUnder(storage: DeviceStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** AsyncStorage refuses an empty list on phones. */
export async function removeKeys(storage: DeviceStorage, keys: string[]): Promise<void> {
  if (keys.length > 0) await storage.multiRemove(keys);
}

export async function removeUnder(storage: DeviceStorage, prefix: string): Promise<void> {
  await removeKeys(storage, await keysUnder(storage, prefix));
}

/** Null for an entry that is absent or cannot be read. */
export function parseEntry<T>(text: string | null, read: (json: unknown) => T): T | null {
  try {
    return text === null ? null : read(JSON.parse(text));
  } catch {
    return null;
  }
}
