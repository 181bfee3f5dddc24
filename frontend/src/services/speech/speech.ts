import type { Locale } from '@vadrouille/domain/i18n/locale';
import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { LANGUAGE_TAGS } from '@/i18n/formatters';

let lastUtteranceId = 0;
let lastCanceledUtteranceId = 0;

/** Other apps' audio is lowered while the session is active. iOS refuses it during a call. */
async function setAudioSessionActive(isActive: boolean): Promise<void> {
  if (Platform.OS === 'ios') await setIsAudioActiveAsync(isActive).catch(() => undefined);
}

/** Call it before the first `speakText`. iOS's default audio session is silent when locked. */
export async function prepareSpeech(): Promise<void> {
  if (Platform.OS !== 'ios') return;
  await setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'duckOthers',
  });
}

/** Queues `text` after any utterance in progress. */
export async function speakText(text: string, locale: Locale): Promise<void> {
  const utteranceId = ++lastUtteranceId;
  function releaseAudioSession(): void {
    if (utteranceId === lastUtteranceId) void setAudioSessionActive(false);
  }

  await setAudioSessionActive(true);
  if (utteranceId <= lastCanceledUtteranceId) return;
  Speech.speak(text, {
    // On Android, expo-speech passes it to `Locale(language)`, which takes no region.
    language: Platform.OS === 'android' ? locale : LANGUAGE_TAGS[locale],
    onDone: releaseAudioSession,
    onStopped: releaseAudioSession,
    onError: releaseAudioSession,
  });
}

/** Interrupts the utterance in progress and empties the queue. */
export async function stopSpeech(): Promise<void> {
  lastCanceledUtteranceId = lastUtteranceId;
  await Speech.stop();
  if (lastCanceledUtteranceId === lastUtteranceId) await setAudioSessionActive(false);
}
