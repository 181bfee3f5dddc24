import { guidanceModule } from './guidanceModule';
import { createPatternMs, type PulseCount } from './vibrationPattern';

/** React Native's `Vibration` declares no usage, so Battery Saver drops it. It allows an alarm. */
export function playAlertVibration(pulseCount: PulseCount): Promise<void> {
  return guidanceModule.playAlarmVibration([0, ...createPatternMs(pulseCount)]);
}
