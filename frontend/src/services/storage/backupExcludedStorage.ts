import AsyncStorage from '@react-native-async-storage/async-storage';

import { readTextFile, writeTextFile } from '../files/textFiles';
import type { TextStorage } from './textStorage';

function getFilePath(key: string): string {
  return `stores/${key}.json`;
}

function setItem(key: string, text: string): Promise<void> {
  return writeTextFile(getFilePath(key), text);
}

/** Moves the entry that version 0.2 wrote to AsyncStorage. */
async function getItem(key: string): Promise<string | null> {
  const [fileText, legacyText] = await Promise.all([
    readTextFile(getFilePath(key)),
    AsyncStorage.getItem(key),
  ]);
  if (legacyText === null) return fileText;
  try {
    if (fileText === null) await setItem(key, legacyText);
    await AsyncStorage.removeItem(key);
  } catch {
    // On a full disk the entry stays readable, and the next read retries the move.
  }
  return fileText ?? legacyText;
}

/** One file per key, since a phone backs up either all of AsyncStorage or none of it. */
export const backupExcludedStorage: TextStorage = { getItem, setItem };
