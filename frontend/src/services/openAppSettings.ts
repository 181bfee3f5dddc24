import { openSettings } from 'expo-linking';

/** Opens the page of the system settings where the app's permissions are changed. */
export async function openAppSettings(): Promise<void> {
  await openSettings();
}
