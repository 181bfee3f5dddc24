import { unescape } from 'node:querystring';
import { stripVTControlCharacters } from 'node:util';

import { capitalizeText } from '@vadrouille/domain/i18n/capitalize-text';
import {
  PLACE_DESCRIPTION_MAX_LENGTH,
  PLACE_NAME_MAX_LENGTH,
} from '@vadrouille/domain/places/limits';
import { compile } from 'html-to-text';

import { removeContacts } from './remove-contacts';
import { removeUnfinishedSentence, SENTENCE_BOUNDARY } from './sentences';

const HTML_MARKUP =
  /<\/?(?:p|br|div|span|em|strong|b|i|u|a|ul|li|sup|font|img|script|h\d)\b[^<>]*>|&(?:[a-z]+|#\d+);/i;

/** Characters. A longer description is prose even without a final full stop. */
const LABEL_MAX_LENGTH = 120;

const convertHtmlToText = compile({
  wordwrap: false,
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'img', format: 'skip' },
    { selector: 'ul', options: { itemPrefix: '• ' } },
  ],
});

/** Administrative notes that registers append to a name. */
const NAME_NOTE =
  / ?\((?:également|ex |ancien|ruines|restes|vestiges|pédestre)[^)]*\)|,? (?:actuellement|dite? aussi|aujourd'hui) .*$/gi;

/** A second name after a semicolon, as OSM separates values, or a postal address. */
const NAME_SUFFIX = /(?<=\p{L});\p{Lu}.*$|,.*, \d{5} .*$/u;

/** Frequent misspellings of common nouns. */
const NOUN_CORRECTIONS: [pattern: RegExp, replacement: string][] = [
  [/\b(presqu)e?'[iî]le\b/gi, "$1'île"],
  [/(?<!\p{L})E(?=(?:glise|tang|comusée|cluse|cole)s?\b)/gu, 'É'],
  [/(?<!\p{L})I(?=l(?:e|ot)s?(?!\p{L}))/gu, 'Î'],
  [/\b([Cc]h)ateau\b/g, '$1âteau'],
];

/** What remains in Wikipedia extracts, besides the text. */
const EDITORIAL_NOTE = new RegExp(
  [
    // Pronunciations, and empty brackets.
    String.raw`\((?:prononc|\/|French(?: pronunciation)?: ?\[)[^()]*\)|\([ ,;]*\)`,
    String.raw`\[[^\][]*[\u0250-\u02FF\u0300-\u036F][^\][]*\]|\/[^/\s]*[\u0250-\u02FF][^/]{0,40}\/`,
    // Footnote marks, and requests such as "[Quand ?]" and "[réf. nécessaire]".
    String.raw`\[(?:\d*|[a-z]|(?:[Nn]ote|N) ?\d+|(?:réf\.|source |citation |pas clair|non neutre|passage |style |précision )[^\]]*|[^\][]{1,30}\?)\]`,
  ]
    .map((pattern) => ` ?(?:${pattern})`)
    .join('|'),
  'g',
);

export function removeEditorialNotes(text: string): string {
  return text.replace(EDITORIAL_NOTE, '').replace(/ (?=[,)]|\.(?:\s|$))/g, '');
}

/**
 * Removes HTML markup, ANSI escape sequences and control characters, composes accents, and
 * unifies apostrophes and spaces.
 */
function convertToPlainText(text: string): string {
  return stripVTControlCharacters(HTML_MARKUP.test(text) ? convertHtmlToText(text) : text)
    .normalize('NFC')
    .replace(/[’´\u0092]/g, "'")
    .replace(/[^\S\n]{2,}|[^\S\n ]/g, ' ')
    .replace(/(?!\n)[\p{Cc}\p{Cs}\u00ad\u200b]/gu, '');
}

/** Cuts at the last `boundary` that keeps a fifth of `maxLength`, or else between two words. */
function truncateText(text: string, maxLength: number, boundary: RegExp): string {
  if (text.length <= maxLength) return text;
  const boundaryIndex = [...text.slice(0, maxLength + 1).matchAll(boundary)].at(-1)?.index ?? 0;
  if (boundaryIndex >= maxLength / 5) return text.slice(0, boundaryIndex).trimEnd();
  return `${text.slice(0, maxLength - 1).replace(/ \S{0,30}$|\p{Cs}$/u, '')}…`;
}

/** Registers export some names with their CSV quoting, even twice. `"A" et "B"` is not quoted. */
function removeCsvQuoting(name: string): string {
  const content = /^"(.+)"$/s.exec(name)?.[1];
  if (!content || /^[^"]*[^"\s']"/.test(content)) return name;
  return removeCsvQuoting(content.replaceAll('""', '"'));
}

/** Also restores the article that registers move to the end: "Mans (Le)" gives "Le Mans". */
export function cleanName(rawName: string): string {
  const name = removeCsvQuoting(convertToPlainText(rawName).trim())
    .replace(/[\n_ ]{2,}|[\n_]/g, ' ')
    .trim()
    .replace(NAME_NOTE, '')
    .replace(NAME_SUFFIX, '')
    .replace(/ (?:De|Du|Des)(?= )/g, (preposition) => preposition.toLowerCase())
    .replace(/^(.+) \((les?|la|l')\)$/i, '$2 $1')
    .replace(/\b([dl]') /gi, '$1')
    .replace(/"([^"]*)"/g, (_quotation, content: string) => `"${content.trim()}"`)
    .replace(/^[ ,;:-]+|[ ,;:-]{1,5}$/g, '');
  return NOUN_CORRECTIONS.reduce(
    (text, correction) => text.replace(...correction),
    capitalizeText(name),
  );
}

/** Returns the title of the article when it differs from `name` by letter case only. */
export function applyArticleCase(name: string, articleUrl: string | undefined): string {
  if (!articleUrl) return name;
  const title = unescape(articleUrl.slice(articleUrl.lastIndexOf('/') + 1))
    .replaceAll('_', ' ')
    .replace(/ \(.*\)$/, '');
  return title.toLowerCase() === name.toLowerCase() ? title : name;
}

/** Fits a name to the length limit by dropping parentheses first, then trailing clauses. */
export function shortenName(name: string): string {
  if (name.length <= PLACE_NAME_MAX_LENGTH) return name;
  const clauseBoundary = /, | [-–:/] |\. | (?:et|ou|avec|dite?) /g;
  return truncateText(
    name.replace(/(?<=.{3}) \([^()]*\)/g, ''),
    PLACE_NAME_MAX_LENGTH,
    clauseBoundary,
  );
}

/** Returns plain text within the length limit, cut after a sentence, or undefined for no text. */
export function cleanDescription(rawText: string | undefined): string | undefined {
  if (!rawText) return undefined;
  const plainText = removeEditorialNotes(removeContacts(convertToPlainText(rawText)))
    .replace(/ ?\n\s*/g, '\n\n')
    .trim();
  const text = removeUnfinishedSentence(plainText);
  if (!/\p{L}{2}/u.test(text)) return undefined;
  return capitalizeText(truncateText(text, PLACE_DESCRIPTION_MAX_LENGTH, SENTENCE_BOUNDARY));
}

/** Distinguishes a description in sentences from a database label, such as "Montagne française". */
export function isProse(description: string | null | undefined): boolean {
  if (!description) return false;
  return description.length > LABEL_MAX_LENGTH || /\S \S.*[.!?]$/.test(description);
}
