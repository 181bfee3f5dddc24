import { z } from 'zod';

/** Control characters other than tab and line feed, zero-width spaces and direction overrides. */
// eslint-disable-next-line no-control-regex
const INVISIBLE_PATTERN =
  /[\0-\x08\x0b-\x1f\x7f-\x9f\u200b\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

function normalizeParagraphs(text: string): string {
  return text
    .replace(/\r\n?/g, '\n')
    .replace(INVISIBLE_PATTERN, '')
    .normalize('NFC')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

/** Text of several lines. Length checks that follow apply to the normalized text. */
export const multilineTextSchema = z.string().overwrite(normalizeParagraphs);

export const singleLineTextSchema = multilineTextSchema.overwrite((text) =>
  text.replace(/\s+/g, ' '),
);
