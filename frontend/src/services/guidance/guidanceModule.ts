import { requireNativeModule } from 'expo';

interface GuidanceModule {
  speakText(text: string, languageTag: string): Promise<void>;
  stopSpeech(): Promise<void>;
  /** `patternMs` alternates pauses and pulses, from a pause. */
  playAlarmVibration(patternMs: number[]): Promise<void>;
  /** Rejects in the background, unless a foreground service is running. */
  startHeadlessTask(taskName: string): Promise<void>;
}

/** The native code in `modules/guidance`. Import it only from an `.android.ts` file. */
export const guidanceModule = requireNativeModule<GuidanceModule>('Guidance');
