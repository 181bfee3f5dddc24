import { isGenericWord, parseName } from '../../../geography/names/parse-name';
import { DEDICATION_WORDS } from '../../../geography/names/vocabulary';

/** Shorter words are mostly numbers and particles. */
const PROPER_WORD_MIN_LENGTH = 4;

/** Lists the normalized words of `name` that identify a place. */
export function listProperWords(name: string): string[] {
  return parseName(name).words.filter(
    (word) =>
      word.length >= PROPER_WORD_MIN_LENGTH && !isGenericWord(word) && !DEDICATION_WORDS.has(word),
  );
}
