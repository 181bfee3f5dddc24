import type { Locale } from '@vadrouille/domain/i18n/locale';

export type Phrase = Record<Locale, string>;

/** The inputs of a composed description that only an import can derive. */
export interface DescriptionParts {
  subject: Phrase;
  sightNames: string[];
}
