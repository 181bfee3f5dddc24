import type { ConfigContext, ExpoConfig } from 'expo/config';
import { withAndroidManifest, withInfoPlist } from 'expo/config-plugins';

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

/** Extends app.json. Mods run when a native project is generated, not for `expo export`. */
export default function createConfig({ config }: ConfigContext): ExpoConfig {
  const androidConfig = withAndroidManifest(config as ExpoConfig, (modConfig) =>
    assertAndroidMapKey(assertApiUrl(modConfig)),
  );
  return withInfoPlist(androidConfig, assertApiUrl);
}
