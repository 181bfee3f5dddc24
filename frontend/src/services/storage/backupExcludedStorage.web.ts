import AsyncStorage from '@react-native-async-storage/async-storage';

import type { TextStorage } from './textStorage';

/** A browser has no backup, and only localStorage notifies the other tabs of a write. */
export const backupExcludedStorage: TextStorage = AsyncStorage;
