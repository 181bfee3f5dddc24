import {
  DarkTheme,
  DefaultTheme,
  Stack,
  type Theme as NavigationTheme,
  ThemeProvider,
} from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useMemo } from 'react';

import { ActiveNavigationBar } from '@/features/navigation/ActiveNavigationBar';
import { DangerAlertBanner } from '@/features/notifications/DangerAlertBanner';
import { NotificationSync } from '@/features/notifications/NotificationSync';
import { RegionDownloadScheduler } from '@/features/offline-maps/RegionDownloadScheduler';
import { UploadScheduler } from '@/features/uploads/UploadScheduler';
import { CoverReplacementSync } from '@/services/coverReplacements';
import { LiveSync } from '@/services/live/LiveSync';
import { ReconnectionSync } from '@/services/offline/ReconnectionSync';
import { subscribeToSessionEnd } from '@/services/session/session';
import { subscribeToFileDrop } from '@/services/track-files/subscribeToFileDrop';
import type { Theme } from '@/theme/themes';
import { useTheme } from '@/theme/useTheme';

import { BelowBannerArea } from './BelowBannerArea';
import { discardUnsentContributions } from './discardUnsentContributions';
import { usePrefetchLazyScreens } from './lazyScreensQuery';
import { OfflineBanner } from './OfflineBanner';
import { renderScreenLayout } from './renderScreenLayout';
import { SessionSync } from './SessionSync';
import { SiteSettingsDialog } from './SiteSettingsDialog';
import { ToastHost } from './ToastHost';
import { useIsAppReady } from './useIsAppReady';

function createNavigationTheme({ scheme, colors }: Theme): NavigationTheme {
  return {
    ...(scheme === 'dark' ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
  };
}

export function RootLayout(): ReactElement | null {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const isReady = useIsAppReady();
  usePrefetchLazyScreens();

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  useEffect(() => subscribeToSessionEnd(discardUnsentContributions), []);

  useEffect(() => (isReady ? subscribeToFileDrop() : undefined), [isReady]);

  if (!isReady) return null;
  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
      <OfflineBanner />
      <ActiveNavigationBar />
      <BelowBannerArea>
        <DangerAlertBanner />
        <BelowBannerArea>
          <Stack screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout} />
          <ToastHost />
        </BelowBannerArea>
      </BelowBannerArea>
      <SiteSettingsDialog />
      <ReconnectionSync />
      <SessionSync />
      <CoverReplacementSync />
      <LiveSync />
      <NotificationSync />
      <UploadScheduler />
      <RegionDownloadScheduler />
    </ThemeProvider>
  );
}
