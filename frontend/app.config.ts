import type { ConfigContext, ExpoConfig } from 'expo/config';
import { withAndroidManifest, withInfoPlist, withPlugins } from 'expo/config-plugins';

function assertApiUrl<ModConfig>(modConfig: ModConfig): ModConfig {
  if (!process.env.EXPO_PUBLIC_API_URL?.startsWith('https://')) {
    throw new Error(
      "EXPO_PUBLIC_API_URL must be the backend's https:// origin for an iOS or Android build",
    );
  }
  return modConfig;
}

function assertAndroidMapKey<ModConfig>(modConfig: ModConfig): ModConfig {
  if (!process.env.ANDROID_MAPS_API_KEY) {
    throw new Error(
      'ANDROID_MAPS_API_KEY must be a key of the Maps SDK for Android: the map view crashes without one',
    );
  }
  return modConfig;
}

/** Opens the server's links to places, areas and towns in the app. The server confirms it under `/.well-known`. */
function withAppLinks(config: ExpoConfig): ExpoConfig {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl?.startsWith('https://')) return config;
  const host = new URL(apiUrl).hostname;
  const intentFilter = {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: ['/place/', '/area/', '/town/'].map((pathPrefix) => ({
      scheme: 'https',
      host,
      pathPrefix,
    })),
  };
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${host}`] },
    android: { ...config.android, intentFilters: [intentFilter] },
  };
}

/** Extends app.json. Mods run when a native project is generated, not for `expo export`. */
export default function createConfig({ config }: ConfigContext): ExpoConfig {
  const releaseConfig = withPlugins(withAppLinks(config as ExpoConfig), [
    './plugins/withTrackFileTypes',
    ['./plugins/withNativeCrashReports', { apiKey: process.env.EXPO_PUBLIC_BUGSNAG_API_KEY }],
  ]);
  const androidConfig = withAndroidManifest(releaseConfig, (modConfig) =>
    assertAndroidMapKey(assertApiUrl(modConfig)),
  );
  return withInfoPlist(androidConfig, assertApiUrl);
}
