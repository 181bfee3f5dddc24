import { Platform, Vibration } from 'react-native';

import { createDelaysMs, createPatternMs, type PulseCount } from './vibrationPattern';

/** Unlike haptics, it works with the screen locked. */
export async function playAlertVibration(pulseCount: PulseCount): Promise<void> {
  Vibration.vibrate((Platform.OS === 'ios' ? createDelaysMs : createPatternMs)(pulseCount));
}
