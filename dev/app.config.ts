import type { ExpoConfig } from 'expo/config';

import appJson from '../frontend/app.json';

const productionConfig = JSON.parse(
  JSON.stringify(appJson.expo).replaceAll('"./', '"../frontend/'),
) as ExpoConfig;

// Its own identifiers let a development build coexist with the store app, with separate data.
const config: ExpoConfig = {
  ...productionConfig,
  name: `${appJson.expo.name} Dev`,
  // The QR code of `npm run dev` opens the scheme `exp+<slug>`.
  slug: `${appJson.expo.slug}-dev`,
  scheme: `${appJson.expo.scheme}-dev`,
  ios: { ...productionConfig.ios, bundleIdentifier: `${appJson.expo.ios.bundleIdentifier}.dev` },
  android: { ...productionConfig.android, package: `${appJson.expo.android.package}.dev` },
};

export default config;
