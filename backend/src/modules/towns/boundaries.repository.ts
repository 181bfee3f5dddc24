import { upsertRows } from '../../infrastructure/database/bulk-write';
import type { Database } from '../../infrastructure/database/database';
import type { BoundariesTable } from './towns.tables';

export async function saveBoundaries(
  database: Database,
  boundaries: readonly BoundariesTable[],
): Promise<void> {
  await upsertRows(database, 'boundaries', ['kind', 'code'], boundaries);
}

/** An empty `codes` selects every boundary of `kind`. */
export function listBoundaries(
  database: Database,
  kind: BoundariesTable['kind'],
  codes: readonly string[] = [],
): Promise<BoundariesTable[]> {
  return database
    .selectFrom('boundaries')
    .selectAll()
    .where('kind', '=', kind)
    .$if(codes.length > 0, (query) => query.where('code', 'in', codes))
    .orderBy('code')
    .execute();
}
