import { normalizeSearchText } from '@vadrouille/domain/search/normalize-search-text';

import { SENTENCE_BOUNDARY } from '../text/sentences';

/** Listings are often a series of notes, separated by line breaks, dashes or slashes. */
const NOTE_BOUNDARY = /\n+|\s[-–/•]\s|;/;

/** Splits `text` into sentences and notes, in the form that `normalizeSearchText` returns. */
export function listClauses(text: string | undefined): string[] {
  return (text ?? '')
    .split(SENTENCE_BOUNDARY)
    .flatMap((sentence) => sentence.split(NOTE_BOUNDARY))
    .map(normalizeSearchText)
    .filter(Boolean);
}
