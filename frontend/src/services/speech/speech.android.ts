// expo-speech shuts its engine down permanently when Android destroys the activity, while the
// navigation continues in its foreground service. The app's own module outlives the activity.
import { LANGUAGE_TAGS, type Locale } from '@vadrouille/domain/i18n/locale';

import { guidanceModule } from '../guidance/guidanceModule';

export async function prepareSpeech(): Promise<void> {}

export function speakText(text: string, locale: Locale): Promise<void> {
  return guidanceModule.speakText(text, LANGUAGE_TAGS[locale]);
}

export function stopSpeech(): Promise<void> {
  return guidanceModule.stopSpeech();
}
