import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../../infrastructure/database/database';
import { SAME_PICTURE_MAX_BIT_DISTANCE } from '../../infrastructure/images/image-analysis';
import { IS_PHOTO_PUBLISHED } from './photos.sql';

/** The layout of the SQL function `get_hash_segment`. Each segment has an index on `photos`. */
const SEGMENT_COUNT = 11;
const SEGMENT_BIT_COUNT = 23;

/** Lists the integers of `bitCount` bits in which at most `maxSetBitCount` bits are set. */
function listBitMasks(bitCount: number, maxSetBitCount: number): number[] {
  if (bitCount === 0 || maxSetBitCount === 0) return [0];
  const highBit = 1 << (bitCount - 1);
  return [
    ...listBitMasks(bitCount - 1, maxSetBitCount),
    ...listBitMasks(bitCount - 1, maxSetBitCount - 1).map((mask) => mask | highBit),
  ];
}

/**
 * Multi-index hashing: when two hashes are within the maximum distance, one of their segments is
 * within that distance divided by `SEGMENT_COUNT`. Probing those values therefore misses no match.
 */
const SEGMENT_MASKS = listBitMasks(
  SEGMENT_BIT_COUNT,
  Math.floor(SAME_PICTURE_MAX_BIT_DISTANCE / SEGMENT_COUNT),
);

/** `condition` may read `photos` and `places`, whose columns are null for a photo with no place. */
async function hasSamePicture(
  database: Database,
  perceptualHash: string | null,
  condition: RawBuilder<boolean>,
): Promise<boolean> {
  const hash = sql`${perceptualHash}::bit(256)`;
  const segmentConditions = Array.from({ length: SEGMENT_COUNT }, (_, index) => sql.lit(index)).map(
    (index) => sql`get_hash_segment(perceptual_hash, ${index})
      = ANY(ARRAY(SELECT get_hash_segment(${hash}, ${index}) # mask FROM masks))`,
  );
  // Without MATERIALIZED, LIMIT makes a sequential scan look cheaper than the indexes.
  const { rows } = await sql`
    WITH masks AS (SELECT unnest(${SEGMENT_MASKS}::integer[]) AS mask),
    matches AS MATERIALIZED (
      SELECT * FROM photos
      WHERE (${sql.join(segmentConditions, sql` OR `)})
        AND bit_count(perceptual_hash # ${hash}) <= ${SAME_PICTURE_MAX_BIT_DISTANCE}
    )
    SELECT photos.id FROM matches AS photos LEFT JOIN places ON places.id = place_id
    WHERE ${condition} LIMIT 1
  `.execute(database);
  return rows.length > 0;
}

/** Tests whether the catalogue or a user other than `userId` has published this picture. */
export function isPictureOfOtherUser(
  database: Database,
  perceptualHash: string | null,
  userId: string,
): Promise<boolean> {
  const condition = sql<boolean>`${IS_PHOTO_PUBLISHED} AND photos.user_id IS DISTINCT FROM ${userId}`;
  return hasSamePicture(database, perceptualHash, condition);
}

/** Tests whether a published or pending place has this picture, apart from what `ignored` names. */
export function isPictureInUse(
  database: Database,
  perceptualHash: string | null,
  ignored: { placeId?: string; photoId?: string } = {},
): Promise<boolean> {
  const condition = sql<boolean>`places.status <> 'rejected'
    AND places.id IS DISTINCT FROM ${ignored.placeId ?? null}
    AND photos.id IS DISTINCT FROM ${ignored.photoId ?? null}`;
  return hasSamePicture(database, perceptualHash, condition);
}

/** Serializes the last reuse check of each new photo with its commit. */
export async function lockPictureSearch(transaction: Database): Promise<void> {
  await sql`SELECT pg_advisory_xact_lock(hashtext('picture_search'))`.execute(transaction);
}
