import { guidanceModule } from './guidanceModule';

const PATTERN_MS = [0, 500, 250, 500, 250, 500];

/** React Native's `Vibration` declares no usage, so Battery Saver drops it. It allows an alarm. */
export function playAlertVibration(): Promise<void> {
  return guidanceModule.playAlarmVibration(PATTERN_MS);
}
