import type { Town } from '@vadrouille/domain/towns/town';
import { sql } from 'kysely';

import { mapLazily, upsertRows } from '../../infrastructure/database/bulk-write';
import type { Database } from '../../infrastructure/database/database';
import { prepareStatement } from '../../infrastructure/database/prepared-statements';
import { selectRankedMatches } from '../../infrastructure/search/ranked-matches.repository';
import { buildSearchVector } from '../../infrastructure/search/search-vector';
import { flushPendingList } from '../../infrastructure/search/search-vectors.repository';
import {
  buildExactNameQuery,
  buildMatchQuery,
  buildNameStartQuery,
} from '../../infrastructure/search/text-query';
import type { TownsTable } from './towns.tables';

/** Population from which a town is in the small partial index. Must equal its predicate. */
const POPULOUS_TOWN_MIN_POPULATION = 5000;

/** A town ranks as if its population were this many times larger, by how its name matches. */
const EXACT_NAME_FACTOR = 200;
const NAME_START_FACTOR = 5;

type SortedTownRow = Town & { sortKey: number };
export type TownKey = [sortKey: number, id: number];

export async function listMatchingTowns(
  database: Database,
  { words, after, rowCount }: { words: readonly string[]; after?: TownKey; rowCount: number },
): Promise<SortedTownRow[]> {
  const exactNameQuery = sql.val(buildExactNameQuery(words));
  const selection = selectRankedMatches<SortedTownRow>({
    table: 'towns',
    columns: sql`id, name, department, lat, lon`,
    isProminent: sql`population >= ${sql.lit(POPULOUS_TOWN_MIN_POPULATION)}`,
    matchQuery: sql.val(buildMatchQuery(words)),
    exactNameQuery,
    score: sql`greatest(population, 1)::float8 * CASE
      WHEN search_vector @@ ${exactNameQuery}::tsquery THEN ${sql.lit(EXACT_NAME_FACTOR)}
      WHEN search_vector @@ ${buildNameStartQuery(words)}::tsquery THEN ${sql.lit(NAME_START_FACTOR)}
      ELSE 1 END`,
    prominentScore: sql.lit(POPULOUS_TOWN_MIN_POPULATION * NAME_START_FACTOR),
    after,
    rowCount,
  });
  return (await prepareStatement(selection).execute(database)).rows;
}

export async function replaceTowns(
  database: Database,
  towns: readonly TownsTable[],
): Promise<void> {
  await database
    .deleteFrom('towns')
    .where('id', '<>', sql<number>`ALL(${towns.map((town) => town.id)})`)
    .execute();
  const rows = mapLazily(towns, (town) =>
    Object.assign({ searchVector: buildSearchVector(town) }, town),
  );
  await upsertRows(database, 'towns', ['id'], rows);
  await flushPendingList(database, 'towns_search_index');
}
