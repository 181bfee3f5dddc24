import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';

import { dismissAllToasts } from '@/services/toasts';

import { secureItems } from './secureStoreMock';
import { setDeviceLanguage } from './setDeviceLanguage';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
// expo-router's testing library requires Reanimated, which takes seconds: load it on first use.
jest.mock(
  'react-native-reanimated',
  () => new Proxy({}, { get: (_target, name) => require('react-native-reanimated/mock')[name] }),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-maps', () => require('./nativeMapsMock'));
jest.mock('expo-secure-store', () => require('./secureStoreMock'));
jest.mock('expo-localization', () => ({ useLocales: jest.fn() }));
jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes),
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => undefined),
}));

beforeEach(async () => {
  await AsyncStorage.clear();
  secureItems.clear();
  dismissAllToasts();
  onlineManager.setOnline(true);
  setDeviceLanguage('en');
});
