import '@expo/metro-runtime';

import { SponsorAdSlot } from '@/features/ads/SponsorAdSlot';
import { getApiUrl } from '@/services/api/getApiUrl';
import { createCrashReporter } from '@/services/crashReporting/createCrashReporter';
import { expoLocationProvider } from '@/services/location/expoLocationProvider';
import { registerServiceWorker } from '@/services/offline/registerServiceWorker';
import { startApp } from '@/shell/startApp';

registerServiceWorker();
startApp({
  apiUrl: getApiUrl(process.env.EXPO_PUBLIC_API_URL),
  locationProvider: expoLocationProvider,
  AdSlot: SponsorAdSlot,
  crashReporter: createCrashReporter(process.env.EXPO_PUBLIC_BUGSNAG_API_KEY),
});
