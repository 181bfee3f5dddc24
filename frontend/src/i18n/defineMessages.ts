import type { Locale } from '@vadrouille/domain/i18n/locale';

export interface MessageTree {
  [key: string]: string | MessageTree;
}

/** Declares one area's text. A key that is missing from either language is a type error. */
export function defineMessages<Messages extends MessageTree>(messages: {
  en: Messages;
  fr: NoInfer<Messages>;
}): Record<Locale, Messages> {
  return messages;
}
