import { CATEGORY_WORDS } from '@vadrouille/domain/search/category-words';
import { normalizeSearchText } from '@vadrouille/domain/search/normalize-search-text';
import { STOP_WORDS } from '@vadrouille/domain/search/search-terms';
import { isCorrectableWord, listDeletionKeys } from '@vadrouille/domain/search/typos';
import { sql } from 'kysely';

import { updateRows } from '../../infrastructure/database/bulk-write';
import type { Database } from '../../infrastructure/database/database';
import { prepareStatement } from '../../infrastructure/database/prepared-statements';
import { buildSearchVector, type SearchDocument } from '../../infrastructure/search/search-vector';
import { flushPendingList } from '../../infrastructure/search/search-vectors.repository';
import { splitBatches } from '../../infrastructure/split-batches';
import type { PlacesTable } from './places.tables';

/** A submission waits for an uncommitted insertion of one of its words, so each is kept short. */
const BATCH_WORD_COUNT = 2000;

type SearchablePlace = Pick<PlacesTable, 'name' | 'commune' | 'category'> & {
  otherNames?: readonly string[];
};

function createSearchDocument(place: SearchablePlace): Required<SearchDocument> {
  const { name, otherNames = [], commune, category } = place;
  return {
    name,
    otherNames,
    commune: commune ?? '',
    category: CATEGORY_WORDS[category],
  };
}

/** For a bulk writer, which stores the vector with its row and calls `indexPlaceWords`. */
export function buildPlaceSearchVector(place: SearchablePlace): string {
  return buildSearchVector(createSearchDocument(place));
}

/**
 * Adds the words of `places` to the vocabulary of typo correction. Words are never removed: a
 * correction is used only if it matches a published place.
 */
export async function indexPlaceWords(
  database: Database,
  places: readonly SearchablePlace[],
): Promise<void> {
  const texts = new Set(
    places
      .map(createSearchDocument)
      .flatMap(({ name, otherNames, commune, category }) => [
        name,
        ...otherNames,
        commune,
        category,
      ]),
  );
  const words = [...new Set([...texts].flatMap((text) => normalizeSearchText(text).split(' ')))]
    .filter((word) => isCorrectableWord(word) && !STOP_WORDS.has(word))
    // Concurrent writers that insert in the same order cannot deadlock.
    .sort();
  for (const batchWords of splitBatches(words, BATCH_WORD_COUNT)) {
    const keyLists = batchWords.map((word) => listDeletionKeys(word).join(' '));
    await sql`
      INSERT INTO search_words (word, deletion_keys)
      SELECT word, string_to_array(key_list, ' ')
      FROM unnest(${batchWords}::text[], ${keyLists}::text[]) AS input (word, key_list)
      ON CONFLICT DO NOTHING
    `.execute(database);
  }
}

/** Call it after writing places or their words. */
export async function flushSearchIndexes(database: Database): Promise<void> {
  await flushPendingList(database, 'search_words_deletion_keys_index');
  await flushPendingList(database, 'places_search_index');
}

/**
 * Makes places searchable by their current name, commune and category. Call it
 * in the transaction that inserts a place or changes one of those. A change of status needs no call.
 */
export async function indexPlaces(database: Database, placeIds: readonly string[]): Promise<void> {
  const rows = await database
    .selectFrom('places')
    .select(['id', 'name', 'otherNames', 'commune', 'category'])
    .where('id', '=', sql<string>`ANY(${placeIds}::uuid[])`)
    .execute();
  const vectorRows = rows.map((row) => ({ id: row.id, searchVector: buildPlaceSearchVector(row) }));
  await updateRows(database, 'places', 'id', vectorRows);
  await indexPlaceWords(database, rows);
  await flushSearchIndexes(database);
}

/** Lists, in alphabetical order, a superset of the indexed words within one edit of `words`. */
export async function listSimilarWords(
  database: Database,
  words: readonly string[],
): Promise<string[]> {
  const keys = words
    .filter((word) => isCorrectableWord(word) && !STOP_WORDS.has(word))
    .flatMap(listDeletionKeys);
  const { rows } = await prepareStatement(
    sql<{
      word: string;
    }>`SELECT word FROM search_words WHERE deletion_keys && (SELECT ${keys}::text[])`,
  ).execute(database);
  return rows.map(({ word }) => word).sort();
}

/** Keeps the `prefixes` that start at least one indexed word. */
export async function filterIndexedPrefixes(
  database: Database,
  prefixes: readonly string[],
): Promise<string[]> {
  // In the C collation, "~" follows every letter and digit.
  const { rows } = await sql<{ prefix: string }>`
    SELECT prefix FROM unnest(${prefixes}::text[]) AS prefix,
      LATERAL (SELECT FROM search_words WHERE word >= prefix AND word < prefix || '~'
        ORDER BY word LIMIT 1) AS first_word
    ORDER BY prefix
  `.execute(database);
  return rows.map(({ prefix }) => prefix);
}
