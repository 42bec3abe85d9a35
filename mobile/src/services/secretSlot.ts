import * as SecureStore from 'expo-secure-store';

export interface SecretSlot {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}

// Keeps the secret out of backups and off the user's other devices.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function secretSlot(key: string): SecretSlot {
  return {
    read: () => SecureStore.getItemAsync(key, OPTIONS),
    write: (secret) => SecureStore.setItemAsync(key, secret, OPTIONS),
    clear: () => SecureStore.deleteItemAsync(key, OPTIONS),
  };
}
