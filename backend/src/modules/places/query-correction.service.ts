import { isPopularPlace } from '@vadrouille/domain/places/ranking';
import {
  combineAlternatives,
  isCorrectableQuery,
  listCorrectionGroups,
} from '@vadrouille/domain/search/corrections';
import { splitSearchWords } from '@vadrouille/domain/search/normalize-search-text';
import { isCorrectableWord, listEditVariants } from '@vadrouille/domain/search/typos';

import type { Database } from '../../infrastructure/database/database';
import { buildNameLexeme } from '../../infrastructure/search/search-vector';
import type { TextCriteria } from './place-conditions.sql';
import type { PlaceRange } from './places.repository';
import type { SortedPlaceRow } from './places.sql';
import { type Correction, findBestCorrection, hasPopularName } from './query-correction.repository';
import { filterIndexedPrefixes, listSimilarWords } from './search-index.repository';

/** A shorter unfinished word is within one edit of the start of too many words to correct. */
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

/** Finds the most probable correction of `words`, which must match no place. */
export async function findCorrection(
  database: Database,
  { words, ...criteria }: TextCriteria,
  range: PlaceRange,
): Promise<Correction | undefined> {
  if (!isCorrectableQuery(words)) return undefined;
  for await (const candidates of generateCorrectionGroups(database, words)) {
    const correction = await findBestCorrection(database, criteria, { candidates, ...range });
    if (correction) return correction;
  }
  return undefined;
}

/** Returns the best match of a correction if the correction is its whole name. */
function findNamedPlace({ words, rows: [place] }: Correction): SortedPlaceRow | undefined {
  const nameWords = splitSearchWords(place?.name ?? '');
  return buildNameLexeme(nameWords) === buildNameLexeme(words) ? place : undefined;
}

/** Finds the whole name of a popular place that `words` may be a misspelling of. */
export async function findSuggestedName(
  database: Database,
  { words, ...criteria }: TextCriteria,
): Promise<string | undefined> {
  if (!isCorrectableQuery(words)) return undefined;
  const candidates = listCorrectionGroups(words, await listSimilarWords(database, words)).flat();
  if (candidates.length === 0 || !(await hasPopularName(database, candidates))) return undefined;
  const correction = await findBestCorrection(database, criteria, { candidates, rowCount: 1 });
  const place = correction && findNamedPlace(correction);
  return place && isPopularPlace(place) ? place.name : undefined;
}
