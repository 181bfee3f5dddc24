import { focusManager } from '@tanstack/react-query';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement, ReactNode } from 'react';
import { AppState } from 'react-native';

import { getNavigationSession } from '@/features/navigation/session/navigationSession';
import { presentMissedNotifications } from '@/features/notifications/presentNotifications';
import { startConnectivityMonitor } from '@/services/connectivity';
import { defineBackgroundTask } from '@/services/notifications/backgroundTask';
import { startRouteCleanup } from '@/services/offline/recentRoutes';
import type { AppServices } from '@/services/ServicesContext';

import { App } from './App';

/** `children` are mounted above every screen, inside the app's providers. */
export function startApp(services: AppServices, children?: ReactNode): void {
  void preventAutoHideAsync();
  // Bugsnag subscribes to NetInfo, so NetInfo is configured first.
  startConnectivityMonitor(services.apiUrl);
  services.crashReporter.startReporting();
  AppState.addEventListener('change', (status) => focusManager.setFocused(status === 'active'));
  startRouteCleanup((error) => services.crashReporter.reportError(error));
  // The system can relaunch the app for a position update, without mounting any component.
  getNavigationSession(services);
  defineBackgroundTask(() => presentMissedNotifications(services.apiUrl));

  registerRootComponent(function Root(): ReactElement {
    return <App services={services}>{children}</App>;
  });
}
