import { listAreaNames } from '../areas/area';
import { listAreas } from '../areas/area-table';
import { expandAbbreviation, splitSearchWords } from './normalize-search-text';
import { parseQuantities } from './parse-quantities';
import {
  countTokens,
  isOverlapping,
  listRanges,
  listWords,
  type Meaning,
  type QueryPart,
  type Token,
} from './query-part';
import { findMeaning, SELECTIVE_WORDS } from './query-vocabulary';
import { STOP_WORDS } from './search-terms';
import { isWithinOneEdit } from './typos';

const PHRASE_MAX_LENGTH = 8;

/** A shorter word is within one edit of too many names. */
const CORRECTABLE_WORD_MIN_LENGTH = 5;

/** Not stemmed, since "Lac de l'Alpe" is not in "Alpes". */
function buildAreaKey(words: readonly string[]): string {
  return words
    .filter((word) => !STOP_WORDS.has(word))
    .map(expandAbbreviation)
    .join(' ');
}

const AREA_MEANINGS_BY_KEY = new Map(
  listAreas().flatMap((area) => {
    const codes = area.kind === 'department' ? (area.departmentCodes ?? []) : [];
    return [...listAreaNames(area), ...codes].map((name): [string, Meaning] => [
      buildAreaKey(splitSearchWords(name)),
      {
        kind: 'area',
        areaId: area.id,
        label:
          name === area.name.en &&
          splitSearchWords(name).join() !== splitSearchWords(area.name.fr).join()
            ? name
            : area.name.fr,
      },
    ]);
  }),
);

const KNOWN_WORDS = [
  ...new Set([
    ...SELECTIVE_WORDS,
    ...[...AREA_MEANINGS_BY_KEY.keys()].flatMap((key) => key.split(' ')),
  ]),
];

/** Lists the words of the vocabulary and of the areas' names that `word` may misspell. */
export function listVocabularyCorrections(word: string): string[] {
  if (word.length < CORRECTABLE_WORD_MIN_LENGTH) return [];
  return KNOWN_WORDS.filter(
    (known) =>
      known !== word && known.length >= CORRECTABLE_WORD_MIN_LENGTH && isWithinOneEdit(word, known),
  );
}

function findRangeMeaning(
  words: readonly string[],
  previousWord = '',
  nextWord = '',
): Meaning | undefined {
  const [firstWord = ''] = words;
  if (words.length === 1 && /^\d+$/.test(firstWord)) {
    if (/^grp?$/.test(previousWord)) return undefined;
    const isCount =
      previousWord === 'top' || /^(plus|meilleure?s|best|most|jours?|days?)$/.test(nextWord);
    if (isCount) return { kind: 'filler' };
  }
  const hasStopWordEdge = STOP_WORDS.has(firstWord) || STOP_WORDS.has(words.at(-1) ?? '');
  return (
    (hasStopWordEdge ? undefined : AREA_MEANINGS_BY_KEY.get(buildAreaKey(words))) ??
    findMeaning(words)
  );
}

/**
 * Splits a text into parts, in order. The longest phrase wins, and each other word but a stop word
 * is a part of kind `words`. `fixedParts` keep their tokens.
 */
export function parseQuery(
  text: string,
  tokens: readonly Token[],
  fixedParts: readonly QueryPart[] = [],
): QueryPart[] {
  const phraseParts = listRanges(tokens.length, PHRASE_MAX_LENGTH)
    .flatMap((range): QueryPart[] => {
      const words = listWords(tokens, range);
      const meaning = findRangeMeaning(
        words,
        tokens[range.startIndex - 1]?.word,
        tokens[range.endIndex]?.word,
      );
      if (meaning) return [{ ...meaning, ...range }];
      return words.length === 1 && !STOP_WORDS.has(words[0]!) ? [{ kind: 'words', ...range }] : [];
    })
    .sort(
      (left, right) =>
        countTokens(right) - countTokens(left) ||
        Number(right.kind === 'area') - Number(left.kind === 'area'),
    );
  const parts: QueryPart[] = [];
  for (const part of [...fixedParts, ...parseQuantities(text, tokens), ...phraseParts]) {
    if (!parts.some((other) => isOverlapping(part, other))) parts.push(part);
  }
  return parts.sort((left, right) => left.startIndex - right.startIndex);
}
