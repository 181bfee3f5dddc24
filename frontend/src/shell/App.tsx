import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import type { AppServices } from '@/services/ServicesContext';

import { AppProviders } from './AppProviders';

// Kept apart from startApp: Fast Refresh re-runs this module whenever a route file changes.
const routeContext = require.context('../../app', true, /\.tsx$/);

export function App({ services }: { services: AppServices }): ReactElement {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
