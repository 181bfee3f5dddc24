import { listDepartments } from '@vadrouille/domain/places/departments';
import type { Location } from '@vadrouille/domain/search/query-part';
import type { Town } from '@vadrouille/domain/towns/town';
import { sql } from 'kysely';

import { mapLazily, upsertRows } from '../../infrastructure/database/bulk-write';
import type { Database } from '../../infrastructure/database/database';
import { prepareStatement } from '../../infrastructure/database/prepared-statements';
import {
  buildGenericTextCondition,
  selectRankedMatches,
} from '../../infrastructure/search/ranked-matches.repository';
import { buildSearchVector } from '../../infrastructure/search/search-vector';
import { flushPendingList } from '../../infrastructure/search/search-vectors.repository';
import {
  buildExactNameQuery,
  buildMatchQuery,
  buildNameKeysQuery,
  buildNameStartQuery,
} from '../../infrastructure/search/text-query';
import type { TownsTable } from './towns.tables';

/** Population from which a town is in the small partial index. Must equal its predicate. */
const POPULOUS_TOWN_MIN_POPULATION = 5000;

/** A town ranks as if its population were this many times larger, by how its name matches. */
const EXACT_NAME_FACTOR = 200;
const NAME_START_FACTOR = 5;

const NAMED_TOWN_MAX_COUNT = 60;

const DEPARTMENT_CODES_BY_NAME = new Map(listDepartments().map(({ name, code }) => [name, code]));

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

/** Lists the towns with a name or alias that is, or starts with the words of, one of `nameKeys`. */
export async function listNamedTowns(
  database: Database,
  nameKeys: readonly string[],
): Promise<Location[]> {
  const selection = sql<Required<TownsTable>>`
    SELECT id, name, department, lon, lat, population, aliases FROM towns
    WHERE ${buildGenericTextCondition(sql.val(buildNameKeysQuery(nameKeys)))}
    ORDER BY population DESC, id LIMIT ${sql.lit(NAMED_TOWN_MAX_COUNT)}`;
  const { rows } = await prepareStatement(selection).execute(database);
  return rows.map(({ id, department, ...town }) => ({
    ...town,
    townId: id,
    departmentCode: DEPARTMENT_CODES_BY_NAME.get(department ?? '') ?? null,
  }));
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
    Object.assign(
      {
        aliases: [],
        searchVector: buildSearchVector({ name: town.name, otherNames: town.aliases }),
      },
      town,
    ),
  );
  await upsertRows(database, 'towns', ['id'], rows);
  await flushPendingList(database, 'towns_search_index');
}
