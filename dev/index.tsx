import '@expo/metro-runtime';

import { getNavigationSession } from '@/features/navigation/session/navigationSession';
import { expoLocationProvider } from '@/services/location/expoLocationProvider';
import type { AppServices } from '@/services/ServicesContext';
import { startApp } from '@/shell/startApp';

import { FakeAdSlot } from './fakes/FakeAdSlot';
import { fakeCrashReporter } from './fakes/fakeCrashReporter';
import { SimulatedLocationControl } from './fakes/location/SimulatedLocationControl';
import { createSimulatedLocationProvider } from './fakes/location/simulatedLocationProvider';
import { getDevelopmentApiUrl } from './getDevelopmentApiUrl';

const services: AppServices = {
  apiUrl: getDevelopmentApiUrl(),
  locationProvider: createSimulatedLocationProvider(
    expoLocationProvider,
    () => getNavigationSession(services).store.getState().snapshot,
  ),
  AdSlot: FakeAdSlot,
  crashReporter: fakeCrashReporter,
};

startApp(services, <SimulatedLocationControl />);
