import { LANGUAGE_TAGS, type Locale } from '@vadrouille/domain/i18n/locale';
import * as Speech from 'expo-speech';

/** Android's WebView, which in-app browsers use, has no speech synthesis. */
const IS_SUPPORTED = 'speechSynthesis' in globalThis;

/** Call it within a user gesture: Safari on iOS speaks only after an utterance started by one. */
export async function prepareSpeech(): Promise<void> {
  if (IS_SUPPORTED) Speech.speak('');
}

export async function speakText(text: string, locale: Locale): Promise<void> {
  if (IS_SUPPORTED) Speech.speak(text, { language: LANGUAGE_TAGS[locale] });
}

export async function stopSpeech(): Promise<void> {
  if (IS_SUPPORTED) await Speech.stop();
}
