import type { BoundingBox } from '@vadrouille/domain/geo/coordinates';
import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../../infrastructure/database/database';
import { selectDangerContents } from '../dangers/danger-conditions.repository';
import { buildPlaceCondition } from '../places/place-conditions.repository';
import type { PlaceRow } from '../places/places.repository';
import { IS_LESSER_KNOWN } from '../places/planning-conditions.repository';
import { SUITS_CHILDREN } from '../trails/trail-conditions.repository';

export interface RegionPlaceRow extends Pick<
  PlaceRow,
  'id' | 'coverPhotoId' | 'trail' | 'ratingAvg' | 'ratingCount'
> {
  departmentCode: string | null;
  suitsChildren: boolean;
  isLesserKnown: boolean;
  /** Covers everything that a moderator or an author can edit, hide or delete. */
  contentHash: string;
}

async function listPublishedPlaces(
  database: Database,
  idSelection: RawBuilder<unknown>,
): Promise<RegionPlaceRow[]> {
  const { rows } = await sql<RegionPlaceRow>`
    SELECT places.id, photos.id AS cover_photo_id, trail, rating_avg, rating_count, department_code,
      (${SUITS_CHILDREN}) IS TRUE AS suits_children,
      (${IS_LESSER_KNOWN}) IS TRUE AS is_lesser_known,
      md5(ROW(
        places.id, name, category, lat, lon, description_fr, description_en, practical_info, labels,
        submitters.display_name, photos.id, photographers.display_name, danger_contents.content
      )::text) AS content_hash
    FROM places
    LEFT JOIN submissions ON submissions.place_id = places.id
    LEFT JOIN users AS submitters ON submitters.id = submissions.user_id
    LEFT JOIN photos ON photos.id = places.cover_photo_id AND photos.status = 'visible'
    LEFT JOIN users AS photographers ON photographers.id = photos.user_id
    LEFT JOIN (${selectDangerContents()}) AS danger_contents ON danger_contents.place_id = places.id
    WHERE places.id IN (${idSelection}) AND ${buildPlaceCondition({})}
    ORDER BY popularity DESC, places.id DESC
  `.execute(database);
  return rows;
}

/** Lists the published places in `bbox`, and the hikes whose track enters it, by popularity. */
export function listRegionPlaces(database: Database, bbox: BoundingBox): Promise<RegionPlaceRow[]> {
  return listPublishedPlaces(
    database,
    sql`SELECT id FROM places WHERE ${buildPlaceCondition({ bbox })}
      UNION SELECT place_id FROM trails
      WHERE ST_Intersects(line, ST_MakeEnvelope(${sql.join(bbox)}, 4326)::geography)`,
  );
}

/** Lists those of `placeIds` that are still published, by popularity. */
export function listArchivedPlaces(
  database: Database,
  placeIds: readonly string[],
): Promise<RegionPlaceRow[]> {
  return listPublishedPlaces(database, sql`SELECT unnest(${placeIds}::uuid[])`);
}
