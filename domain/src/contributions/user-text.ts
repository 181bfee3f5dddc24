import { z } from 'zod';

/** Control characters other than tab and line feed, zero-width spaces and direction overrides. */
const INVISIBLE_PATTERN = /(?![\t\n])[\p{Cc}\u200b\u202a-\u202e\u2060\u2066-\u2069\ufeff]/gu;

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
