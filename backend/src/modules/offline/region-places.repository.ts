import type { BoundingBox } from '@vadrouille/domain/geo/coordinates';
import { sql } from 'kysely';

import type { Database } from '../../infrastructure/database/database';
import { ALL_PLACES, buildPlaceCondition } from '../places/place-conditions.sql';
import type { PlaceRow } from '../places/places.sql';
import { IS_LESSER_KNOWN } from '../places/planning-conditions.sql';
import { SUITS_CHILDREN } from '../places/trail-conditions.sql';
import { IS_OPEN_AIR, VISIT_FEATURE_ARRAY } from '../places/visit-conditions.sql';
import type { ArchivedIds } from './offline.tables';

export interface RegionPlaceRow extends Pick<
  PlaceRow,
  'id' | 'coverPhotoId' | 'trail' | 'ratingAvg' | 'ratingCount'
> {
  departmentCode: string | null;
  suitsChildren: boolean;
  isLesserKnown: boolean;
  isOpenAir: boolean;
  visitFeatures: string[];
  /** Changes with the place's texts, cover photo and authors. */
  contentHash: string;
}

/** The columns of a place that a moderator, an author or an import can edit. */
const PLACE_CONTENT = sql`
  places.id, name, category, lat, lon, description_fr, description_en, practical_info, labels,
  places.access,
  (SELECT display_name FROM submissions JOIN users ON users.id = user_id WHERE place_id = places.id)`;

const PHOTO_CONTENT = sql`photos.id, (SELECT display_name FROM users WHERE id = photos.user_id)`;

/** Lists the published places in `bbox`, and the hikes whose track enters it, by popularity. */
export async function listRegionPlaces(
  database: Database,
  bbox: BoundingBox,
): Promise<RegionPlaceRow[]> {
  const { rows } = await sql<RegionPlaceRow>`
    SELECT places.id, photos.id AS cover_photo_id, trail, rating_avg, rating_count, department_code,
      (${SUITS_CHILDREN}) IS TRUE AS suits_children,
      (${IS_LESSER_KNOWN}) IS TRUE AS is_lesser_known,
      ${IS_OPEN_AIR} AS is_open_air, ${VISIT_FEATURE_ARRAY} AS visit_features,
      md5(ROW(${PLACE_CONTENT}, ${PHOTO_CONTENT})::text) AS content_hash
    FROM places
    LEFT JOIN photos ON photos.id = places.cover_photo_id AND photos.status = 'visible'
    WHERE ${buildPlaceCondition(ALL_PLACES)} AND places.id IN (
      SELECT id FROM places WHERE ${buildPlaceCondition({ ...ALL_PLACES, bbox })}
      UNION SELECT place_id FROM trails
      WHERE ST_Intersects(line, ST_MakeEnvelope(${sql.join(bbox)}, 4326)::geography)
    )
    ORDER BY popularity DESC, places.id DESC
  `.execute(database);
  return rows;
}

/**
 * Returns a hash that changes when archived content is edited, hidden or deleted. It ignores what
 * only makes an archive older: new content, another cover, and a danger that ends or is confirmed.
 */
export async function readContentHash(
  database: Database,
  { placeIds, photoIds, dangerIds }: ArchivedIds,
): Promise<string> {
  const { rows } = await sql<{ hash: string | null }>`
    SELECT md5(string_agg(hash, '' ORDER BY hash)) AS hash FROM (
      SELECT md5(ROW(${PLACE_CONTENT})::text) AS hash FROM places
      WHERE id = ANY(${placeIds}::uuid[]) AND ${buildPlaceCondition(ALL_PLACES)}
      UNION ALL SELECT md5(ROW(${PHOTO_CONTENT})::text) FROM photos
      WHERE id = ANY(${photoIds}::uuid[]) AND status = 'visible'
      UNION ALL SELECT md5(ROW(id, type, note, note_check_reasons, lat, lon)::text) FROM dangers
      WHERE id = ANY(${dangerIds}::uuid[]) AND status <> 'rejected'
    ) AS contents
  `.execute(database);
  return rows[0]?.hash ?? '';
}
