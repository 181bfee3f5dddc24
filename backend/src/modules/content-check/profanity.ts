import { createRequire } from 'node:module';

import { LOCALES } from '@vadrouille/domain/i18n/locale';

import {
  ABUSIVE_PHRASES,
  DETERMINERS,
  GEOGRAPHIC_NOUNS,
  INSULT_PREFIXES,
  NAME_CONNECTORS,
  NAME_HOMOGRAPHS,
  ORDINARY_ENTRIES,
  ORDINARY_PHRASES,
} from './profanity-vocabulary';

const WORD_START = '(?<![\\p{L}\\d])';
const WORD_END = '(?![\\p{L}\\d])';

/** A phrase never spans punctuation. Accents count, since they distinguish "râpé" from "rape". */
function compilePattern(source: string, flags: string = 'iu'): RegExp {
  return new RegExp(WORD_START + source.replaceAll(' ', '[\\s_-]+'), flags);
}

function listOffensiveEntries(): string[] {
  const ordinaryEntryPattern = compilePattern(`^${ORDINARY_ENTRIES}$`);
  return LOCALES.flatMap(
    (locale) => createRequire(import.meta.url)(`naughty-words/${locale}.json`) as string[],
  ).filter((entry) => !ordinaryEntryPattern.test(entry));
}

const ORDINARY_PHRASE_PATTERN = compilePattern(ORDINARY_PHRASES + WORD_END, 'giu');
const NAME_HOMOGRAPH_PATTERN = compilePattern(`^${NAME_HOMOGRAPHS}s?$`);
const INSULT_PREFIX_PATTERN = compilePattern(`${INSULT_PREFIXES} $`);
const DETERMINER_PATTERN = compilePattern(`${DETERMINERS} $`);
const GEOGRAPHIC_NOUN_PATTERN = compilePattern(`${GEOGRAPHIC_NOUNS} (${NAME_CONNECTORS} )?$`);
const NAME_PREFIX_PATTERN = compilePattern('(?:\\p{Lu}\\p{Ll}+|à|vers|près de|in|near) $', 'u');
const NAME_SUFFIX_PATTERN = compilePattern(`^ ${NAME_CONNECTORS} \\p{Lu}`, 'u');

let profanityPattern: RegExp | undefined;

/** Separates a proper name ("Cap Nègre", "Le Cul des Prés") from an insult by adjacent words. */
function isProperName({ 0: word, index, input }: RegExpExecArray): boolean {
  const precedingText = input.slice(0, index);
  if (!NAME_HOMOGRAPH_PATTERN.test(word) || INSULT_PREFIX_PATTERN.test(precedingText)) return false;
  const [geographicNoun, connector] = GEOGRAPHIC_NOUN_PATTERN.exec(precedingText) ?? [];
  if (geographicNoun) return !connector || /^\p{Lu}/u.test(word);
  if (!/^\p{Lu}\p{Ll}/u.test(word)) return false;
  return (
    NAME_SUFFIX_PATTERN.test(input.slice(index + word.length)) ||
    (NAME_PREFIX_PATTERN.test(precedingText) && !DETERMINER_PATTERN.test(precedingText))
  );
}

/** True when the match is part of one of `localityNames`, written with the same capitals. */
function isLocalityName(
  { 0: word, index, input }: RegExpExecArray,
  localityNames: readonly string[],
): boolean {
  return localityNames.some((name) => {
    const nameIndex = index - name.indexOf(word);
    if (!name.includes(word) || nameIndex < 0 || !input.startsWith(name, nameIndex)) return false;
    const precedingText = input.slice(0, nameIndex);
    return !INSULT_PREFIX_PATTERN.test(precedingText) && !DETERMINER_PATTERN.test(precedingText);
  });
}

export function hasProfanity(text: string, localityNames: readonly string[]): boolean {
  profanityPattern ??= compilePattern(
    `(?:${ABUSIVE_PHRASES}|${listOffensiveEntries().join('|')})s?${WORD_END}|🖕`,
    'giu',
  );
  const checkedText = text.normalize('NFKC').replace(ORDINARY_PHRASE_PATTERN, '.');
  return [...checkedText.matchAll(profanityPattern)].some(
    (match) => !isProperName(match) && !isLocalityName(match, localityNames),
  );
}
