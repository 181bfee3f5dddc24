import { Platform } from 'react-native';

/** Validates the value of EXPO_PUBLIC_API_URL. On the web it defaults to the page's origin. */
export function getApiUrl(configuredUrl: string | undefined): string {
  if (!configuredUrl && Platform.OS === 'web') return window.location.origin;
  if (!configuredUrl || !/^https?:\/\/\S+$/.test(configuredUrl)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL (${configuredUrl || 'unset'}) must be the backend's origin, such as https://api.example.org`,
    );
  }
  return configuredUrl.replace(/\/+$/, '');
}
