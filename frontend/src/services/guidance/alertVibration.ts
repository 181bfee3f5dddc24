import { Platform, Vibration } from 'react-native';

/** Three pulses (ms). Browsers alternate pulses and pauses, and iOS lists only pauses. */
const PATTERN_MS = Platform.OS === 'ios' ? [0, 750, 750] : [500, 250, 500, 250, 500];

/** Unlike haptics, it works with the screen locked. */
export async function playAlertVibration(): Promise<void> {
  Vibration.vibrate(PATTERN_MS);
}
