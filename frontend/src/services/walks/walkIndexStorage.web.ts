import AsyncStorage from '@react-native-async-storage/async-storage';

import type { TextStorage } from '../storage/textStorage';

/** Only localStorage notifies the other tabs of a write. */
export const walkIndexStorage: TextStorage = AsyncStorage;
