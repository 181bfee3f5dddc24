import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { Directory, Paths } from 'expo-file-system';

import { addMessages } from '@/i18n/i18n';
import { lazyMessages } from '@/i18n/lazyMessages';
import { useIsServerDown } from '@/services/offline/offlineMode';
import { dismissAllToasts } from '@/services/toasts';

import { FakeWebSocket } from './FakeWebSocket';
import { resetPhone } from './phoneMock';
import { secureItems } from './secureStoreMock';
import { setDeviceLanguage } from './setDeviceLanguage';

/** Returns a module that calls `loadModule` only when an export is read. */
function mockLazyModule(loadModule) {
  return new Proxy({}, { get: (_target, name) => name === '__esModule' || loadModule()[name] });
}

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
// Every rendered app imports these two, which take seconds to load, and few tests use them.
jest.mock('react-native-reanimated', () =>
  mockLazyModule(() => require('react-native-reanimated/mock')),
);
jest.mock('react-native-gesture-handler', () =>
  mockLazyModule(() => jest.requireActual('react-native-gesture-handler')),
);
// Instantiates the lazy mock before expo-router's testing library registers an eager one.
require('react-native-reanimated');
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('react-native/Libraries/Modal/Modal', () => require('./modalMock'));
jest.mock('react-native-maps', () => require('./nativeMapsMock'));
jest.mock('expo-file-system/legacy', () => require('./legacyFileSystemMock'));
jest.mock('expo-secure-store', () => require('./secureStoreMock'));
jest.mock('expo-notifications', () => require('./notificationsMock'));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => undefined),
  unregisterTaskAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-localization', () => ({ useLocales: jest.fn(), getLocales: jest.fn() }));
jest.mock('expo-speech', () => require('./phoneMock').expoSpeech);
jest.mock('@/services/guidance/guidanceModule', () => require('./phoneMock'));
jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(async () => undefined),
  setIsAudioActiveAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes),
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => undefined),
}));

// For the tests that render a component without its route.
addMessages(lazyMessages);

beforeEach(async () => {
  await AsyncStorage.clear();
  for (const path of ['no-backup/stores', 'walks']) {
    const directory = new Directory(Paths.document, path);
    if (directory.exists) directory.delete();
  }
  globalThis.WebSocket = FakeWebSocket;
  FakeWebSocket.instances = [];
  resetPhone();
  secureItems.clear();
  dismissAllToasts();
  onlineManager.setOnline(true);
  useIsServerDown.setState(false);
  setDeviceLanguage('en');
});
