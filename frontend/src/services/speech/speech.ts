import { LANGUAGE_TAGS, type Locale } from '@vadrouille/domain/i18n/locale';
import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import * as Speech from 'expo-speech';

let lastUtteranceId = 0;
let lastCanceledUtteranceId = 0;

/** Other apps' audio is lowered while the session is active. iOS rejects it during a call. */
async function setAudioSessionActive(isActive: boolean): Promise<void> {
  await setIsAudioActiveAsync(isActive).catch(() => undefined);
}

/** Call it before the first `speakText`. iOS's default audio session is silent when locked. */
export async function prepareSpeech(): Promise<void> {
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
    language: LANGUAGE_TAGS[locale],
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
