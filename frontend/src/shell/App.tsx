import { ExpoRoot } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import type { AppServices } from '@/services/ServicesContext';

import { AppProviders } from './AppProviders';

// Kept apart from startApp: Fast Refresh re-runs this module whenever a route file changes.
const routeContext = require.context('../../app', true, /\.tsx$/);

interface AppProps {
  services: AppServices;
  children: ReactNode;
}

export function App({ services, children }: AppProps): ReactElement {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
      {children}
    </AppProviders>
  );
}
