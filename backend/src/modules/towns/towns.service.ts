import type { Page } from '@vadrouille/domain/http/pagination';
import { splitSearchWords } from '@vadrouille/domain/search/normalize-search-text';
import type { Town } from '@vadrouille/domain/towns/town';
import type { TownQuery } from '@vadrouille/domain/towns/town-query';
import { z } from 'zod';

import { createPage, decodeCursor } from '../../http/pagination';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { listMatchingTowns, type TownKey } from './towns.repository';

export { listMatchingTowns, listNamedTowns } from './towns.repository';

const townKeySchema = z.tuple([z.number(), z.int32()]);

export async function searchTowns(
  { database }: Pick<ServerDependencies, 'database'>,
  { q, limit, cursor }: TownQuery,
): Promise<Page<Town>> {
  const rows = await listMatchingTowns(database, {
    words: splitSearchWords(q),
    after: decodeCursor(cursor, townKeySchema),
    rowCount: limit + 1,
  });
  return createPage(rows, {
    limit,
    getKey: ({ sortKey, id }): TownKey => [sortKey, id],
    convertRow: ({ id, name, department, lat, lon }) => ({ id, name, department, lat, lon }),
  });
}
