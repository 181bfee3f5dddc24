import {
  combineAlternatives,
  isCorrectableQuery,
  listCorrectionGroups,
} from '@vadrouille/domain/search/corrections';
import { isCorrectableWord, listEditVariants } from '@vadrouille/domain/search/typos';

import type { Database } from '../../infrastructure/database/database';
import type { PlaceCriteria } from './place-conditions.repository';
import { findBestCorrection } from './place-search.repository';
import { filterIndexedPrefixes, listSimilarWords } from './search-index.repository';

/** A shorter unfinished word is within one edit of the start of too many words to guess from. */
const CORRECTABLE_PREFIX_MIN_LENGTH = 5;

async function* generateCorrectionGroups(
  database: Database,
  words: readonly string[],
): AsyncGenerator<string[][]> {
  yield* listCorrectionGroups(words, await listSimilarWords(database, words));

  const lastWord = words.at(-1) ?? '';
  if (lastWord.length < CORRECTABLE_PREFIX_MIN_LENGTH || !isCorrectableWord(lastWord)) return;
  const prefixes = await filterIndexedPrefixes(database, listEditVariants(lastWord));
  yield combineAlternatives([...words.slice(0, -1).map((word) => [word]), prefixes]);
}

/**
 * Yields corrections of `words`, the likeliest first. One may match nothing under `criteria`:
 * the caller searches each in turn, which saves a round trip when there is a single candidate.
 */
export async function* generateCorrections(
  database: Database,
  criteria: PlaceCriteria,
  words: readonly string[],
): AsyncGenerator<string[]> {
  if (!isCorrectableQuery(words)) return;
  for await (const group of generateCorrectionGroups(database, words)) {
    const correction =
      group.length > 1 ? await findBestCorrection(database, criteria, group) : group[0];
    if (correction) yield correction;
  }
}
