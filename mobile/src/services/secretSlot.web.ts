import type { SecretSlot } from './secretSlot';

/** A browser has no keychain. The page's content security policy keeps other scripts from its storage. */
export function secretSlot(key: string): SecretSlot {
  return {
    read: async () => localStorage.getItem(key),
    write: async (secret) => localStorage.setItem(key, secret),
    clear: async () => localStorage.removeItem(key),
  };
}

/** A browser's secrets go with the rest of its storage. */
export const dropLeftoverSecrets = (): Promise<void> => Promise.resolve();
