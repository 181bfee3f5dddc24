import { sql } from 'kysely';

import type { Database } from '../../infrastructure/database/database';
import { prepareStatement } from '../../infrastructure/database/prepared-statements';
import type { PlaceRow } from './places.sql';

type RelatedRow = Pick<PlaceRow, 'id' | 'name' | 'category' | 'access' | 'parentId'>;

/** Lists the published site, alternative and parts of `place`, most popular first. */
export async function listRelatedPlaces(
  database: Database,
  { id, parentId, alternativeId }: Pick<PlaceRow, 'id' | 'parentId' | 'alternativeId'>,
): Promise<RelatedRow[]> {
  const selection = sql<RelatedRow>`
    SELECT id, name, category, access, parent_id FROM places
    WHERE status = 'published' AND (parent_id = ${id} OR id = ${parentId} OR id = ${alternativeId})
    ORDER BY popularity DESC, id`;
  return (await prepareStatement(selection).execute(database)).rows;
}
