import { createContext, useContext } from 'react';

import type { AdSlot } from './adSlot';
import type { CrashReporter } from './crashReporting/crashReporter';
import type { LocationProvider } from './location/locationProvider';

/** The services of production, development or tests. An entry passes them to `startApp`. */
export interface AppServices {
  /** Origin of the backend. */
  apiUrl: string;
  locationProvider: LocationProvider;
  AdSlot: AdSlot;
  crashReporter: CrashReporter;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices must be called inside AppProviders');
  return services;
}
