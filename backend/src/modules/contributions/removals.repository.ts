import { DUPLICATE_RADIUS_M } from '@vadrouille/domain/submissions/limits';
import type { VoteTargetType } from '@vadrouille/domain/votes/vote';
import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../../infrastructure/database/database';
import { SAME_PICTURE_MAX_BIT_DISTANCE } from '../../infrastructure/images/image-analysis';

export interface RemovalTarget {
  targetType: VoteTargetType | 'place' | 'danger';
  targetId: string;
}

/** Of 256 bits. Two texts this close share about 70% of their trigrams. */
const SAME_TEXT_MAX_BIT_DISTANCE = 64;

/** Each selects `id, user_id, text, parent_id, category, location, photo_ids`. */
const CONTENT_SELECTIONS: Record<RemovalTarget['targetType'], RawBuilder<unknown>> = {
  photo: sql`SELECT id, user_id, NULL, NULL, NULL, NULL, ARRAY[id] FROM photos`,
  review: sql`SELECT id, user_id, text, place_id, NULL, NULL, NULL FROM reviews`,
  reply: sql`SELECT id, user_id, text, review_id, NULL, NULL, NULL FROM replies`,
  danger: sql`SELECT id, user_id, note, NULL, NULL, NULL, ARRAY[photo_id] FROM dangers`,
  place: sql`
    SELECT id, user_id, concat(name, description_fr, description_en), NULL, category,
      ST_Point(lon, lat),
      ARRAY(SELECT id FROM photos WHERE place_id = places.id AND user_id = submissions.user_id)
    FROM places LEFT JOIN submissions ON place_id = id`,
};

/** Selects the current fingerprints of a target, as rows of `removal_fingerprints`. */
function selectFingerprints(
  { targetType, targetId }: RemovalTarget,
  shouldHashText: RawBuilder<unknown> = sql`true`,
): RawBuilder<unknown> {
  return sql`
    SELECT ${targetType}::text AS target_type, id AS target_id, user_id, fingerprints.*
    FROM (${CONTENT_SELECTIONS[targetType]})
      AS content (id, user_id, text, parent_id, category, location, photo_ids),
    LATERAL (
      VALUES ('position', NULL::bit(256), NULL::uuid, category::text, location::geography),
        ('parent', NULL, parent_id::uuid, NULL, NULL),
        ('text', CASE WHEN ${shouldHashText} THEN compute_text_hash(text) END, NULL, NULL, NULL)
      UNION ALL
      SELECT 'picture', perceptual_hash, NULL, NULL, NULL FROM photos
      WHERE photos.id = ANY(photo_ids::uuid[])
      OFFSET 0
    ) AS fingerprints (kind, hash, parent_id, category, location)
    WHERE id = ${targetId}
      AND num_nonnulls(hash, fingerprints.parent_id, fingerprints.location) > 0`;
}

/** Hashing a text is slow, and only an author's own removed texts can match it. */
function buildSentExpression(target: RemovalTarget): RawBuilder<unknown> {
  const hasRemovals = sql`EXISTS (SELECT FROM removal_fingerprints WHERE user_id = content.user_id)`;
  return sql`WITH sent AS MATERIALIZED (${selectFingerprints(target, hasRemovals)})`;
}

/**
 * Compares a fingerprint in `sent` with one in `removed`. A review replaces its author's removed
 * review of that place, and a reply the removed one that its author has deleted from that thread.
 */
const IS_MATCH = sql`removed.kind = sent.kind AND CASE sent.kind
  WHEN 'picture' THEN bit_count(removed.hash # sent.hash) <= ${SAME_PICTURE_MAX_BIT_DISTANCE}
  WHEN 'position' THEN ST_DWithin(removed.location, sent.location, ${DUPLICATE_RADIUS_M})
    AND (removed.user_id = sent.user_id OR removed.category = sent.category)
  WHEN 'text' THEN removed.user_id = sent.user_id
    AND bit_count(removed.hash # sent.hash) <= ${SAME_TEXT_MAX_BIT_DISTANCE}
  WHEN 'parent' THEN removed.user_id = sent.user_id
    AND sent.parent_id = coalesce(
      (SELECT place_id FROM place_redirects WHERE old_place_id = removed.parent_id),
      removed.parent_id
    )
    AND NOT EXISTS (SELECT FROM replies WHERE id = removed.target_id AND id <> sent.target_id)
  END`;

export async function insertFingerprints(
  database: Database,
  target: RemovalTarget,
  shouldHashText: boolean,
): Promise<void> {
  const selection = selectFingerprints(target, sql.lit(shouldHashText));
  await sql`INSERT INTO removal_fingerprints ${selection}`.execute(database);
}

export async function hasMatchingFingerprint(
  database: Database,
  target: RemovalTarget,
): Promise<boolean> {
  const { rows } = await sql`
    ${buildSentExpression(target)}
    SELECT removed.kind FROM sent JOIN removal_fingerprints AS removed ON ${IS_MATCH} LIMIT 1
  `.execute(database);
  return rows.length > 0;
}

/** Deletes what `target` matches among its own fingerprints and, positions aside, its author's. */
export async function deleteFingerprints(database: Database, target: RemovalTarget): Promise<void> {
  await sql`
    ${buildSentExpression(target)}
    DELETE FROM removal_fingerprints AS removed USING sent
    WHERE ${IS_MATCH} AND (removed.target_id = sent.target_id
      OR (removed.user_id = sent.user_id AND sent.kind <> 'position'))
  `.execute(database);
}
