import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

export interface SecretSlot {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}

// Keeps the secret out of backups and off the user's other devices.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const INSTALLED_KEY = 'installed';

/** iOS keeps the keychain of a deleted app, so a secret beside empty storage is an earlier install's. */
export function secretSlot(key: string): SecretSlot {
  const clear = (): Promise<void> => SecureStore.deleteItemAsync(key, OPTIONS);
  return {
    async read() {
      if ((await AsyncStorage.getAllKeys()).length === 0) await clear();
      return SecureStore.getItemAsync(key, OPTIONS);
    },
    async write(secret) {
      // Storage that is too full for this is not empty.
      await AsyncStorage.setItem(INSTALLED_KEY, 'yes').catch(() => undefined);
      await SecureStore.setItemAsync(key, secret, OPTIONS);
    },
    clear,
  };
}
