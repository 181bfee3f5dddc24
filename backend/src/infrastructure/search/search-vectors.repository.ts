import { sql } from 'kysely';

import type { Database } from '../database/database';
import { buildSearchVector, type SearchDocument } from './search-vector';

const ID_TYPE_BY_TABLE = { places: 'uuid', towns: 'integer' } as const;

/** Moves the pending entries of a GIN index, which every search would scan, into its tree. */
export async function flushPendingList(database: Database, indexName: string): Promise<void> {
  await sql`SELECT gin_clean_pending_list(${indexName}::regclass)`.execute(database);
}

/** Stores the search vector of each document. A row whose vector is unchanged is not rewritten. */
export async function updateSearchVectors(
  database: Database,
  table: keyof typeof ID_TYPE_BY_TABLE,
  documents: readonly (SearchDocument & { id: string | number })[],
): Promise<void> {
  const ids = documents.map(({ id }) => id);
  const vectors = documents.map(buildSearchVector);
  await sql`
    UPDATE ${sql.table(table)} AS target SET search_vector = input.search_vector
    FROM unnest(${ids}::${sql.raw(ID_TYPE_BY_TABLE[table])}[], ${vectors}::tsvector[])
      AS input (id, search_vector)
    WHERE target.id = input.id AND target.search_vector IS DISTINCT FROM input.search_vector
  `.execute(database);
}
