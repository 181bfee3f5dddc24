import { sql } from 'kysely';

import type { Database } from '../../infrastructure/database/database';
import { prepareStatement } from '../../infrastructure/database/prepared-statements';
import { selectPublishedPlace } from './places.repository';
import type { PlaceRow } from './places.sql';

interface PlaceDetailRow extends PlaceRow {
  /** The published site, alternative and parts of the place, most popular first. */
  relatedPlaces: Pick<PlaceRow, 'id' | 'name' | 'category' | 'access' | 'parentId'>[];
}

export async function findPlaceDetail(
  database: Database,
  id: string,
): Promise<PlaceDetailRow | undefined> {
  const selection = sql<PlaceDetailRow>`
    SELECT place.*, (
      SELECT coalesce(json_agg(json_build_object(
        'id', id, 'name', name, 'category', category, 'access', access, 'parentId', parent_id
      ) ORDER BY popularity DESC, id), '[]')
      FROM places
      WHERE status = 'published'
        AND (parent_id = place.id OR id = place.parent_id OR id = place.alternative_id)
    ) AS related_places
    FROM (${selectPublishedPlace(id)}) AS place`;
  return (await prepareStatement(selection).execute(database)).rows[0];
}
