import path from 'node:path';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderRouter } from 'expo-router/testing-library';

import { HouseAdSlot } from '@/features/ads/HouseAdSlot';
import { AppProviders } from '@/shell/AppProviders';

import { advanceTime } from './advanceTime';
import { createFakeLocationProvider } from './createFakeLocationProvider';
import { storeSession } from './storeSession';
import { stubHttp } from './stubHttp';

const APP_DIRECTORY = path.resolve(__dirname, '../app');

export const TEST_API_URL = 'https://api.test';

/**
 * Opens `url` in the real routes, under Jest's fake timers. Stores read AsyncStorage again on each
 * call, so `unmount()` followed by another call is a restart. With `user`, a `createProfile()` result,
 * the app starts signed in, and `/me` returns it unless `routes` overrides it.
 */
export async function renderApp(
  url,
  { routes = {}, services: overrides, storage = {}, user } = {},
) {
  if (user) {
    await storeSession(user);
    routes['/me'] ??= user;
  }
  await AsyncStorage.multiSet(Object.entries(storage));
  const requests = stubHttp(routes);
  const services = {
    apiUrl: TEST_API_URL,
    locationProvider: createFakeLocationProvider(),
    AdSlot: HouseAdSlot,
    crashReporter: { startReporting: jest.fn(), reportError: jest.fn() },
    ...overrides,
  };
  const view = renderRouter(APP_DIRECTORY, {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  // The stores load, which mounts the route, whose screen then loads.
  await advanceTime(0);
  await advanceTime(1);
  return Object.assign(view, { requests, services });
}
