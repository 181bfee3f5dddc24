import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

// Background tasks need the token while the phone is locked. It never moves to another device.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function readCredential(key: string): Promise<string | null> {
  return getItemAsync(key, OPTIONS);
}

/** A null `text` deletes the entry. */
export function writeCredential(key: string, text: string | null): Promise<void> {
  return text === null ? deleteItemAsync(key, OPTIONS) : setItemAsync(key, text, OPTIONS);
}
