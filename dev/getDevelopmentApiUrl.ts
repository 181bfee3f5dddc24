import Constants from 'expo-constants';
import { Platform } from 'react-native';

const DEFAULT_API_PORT = '3000';

/** The API runs on the host that served the bundle, which a phone reaches over the LAN. */
export function getDevelopmentApiUrl(): string {
  const bundlerHost = Platform.OS === 'web' ? window.location.host : Constants.expoConfig?.hostUri;
  if (!bundlerHost)
    throw new Error('expoConfig.hostUri is unset: start the app with `npm run dev`');
  const { hostname } = new URL(`http://${bundlerHost}`);
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_API_PORT}`;
}
