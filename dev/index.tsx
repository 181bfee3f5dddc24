import '@expo/metro-runtime';

import { expoLocationProvider } from '@/services/location/expoLocationProvider';
import { startApp } from '@/shell/startApp';

import { FakeAdSlot } from './fakes/FakeAdSlot';
import { fakeCrashReporter } from './fakes/fakeCrashReporter';
import { getDevelopmentApiUrl } from './getDevelopmentApiUrl';

startApp({
  apiUrl: getDevelopmentApiUrl(),
  locationProvider: expoLocationProvider,
  AdSlot: FakeAdSlot,
  crashReporter: fakeCrashReporter,
});
