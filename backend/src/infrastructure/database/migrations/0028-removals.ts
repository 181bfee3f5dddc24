import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- The SimHash of a text's trigrams, without case, accents, spaces or punctuation.
    CREATE FUNCTION compute_text_hash(content text) RETURNS bit(256)
    LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE AS $$
      WITH normalized AS MATERIALIZED (
        SELECT regexp_replace(
          lower(normalize(content, NFKD)),
          '[\\u0001-/:-@\\u0300-\\u036f\\u2000-\\u206f]', '', 'g'
        ) AS letters
      ), trigrams AS MATERIALIZED (
        SELECT DISTINCT sha256(convert_to(substr(' ' || letters || ' ', start, 3), 'UTF8')) AS hash
        FROM normalized, generate_series(1, length(letters)) AS start
      )
      SELECT string_agg(digit, '' ORDER BY bit_index)::bit(256) FROM (
        SELECT bit_index, (2 * sum(get_bit(hash, bit_index)) > count(*))::integer::text AS digit
        FROM trigrams, generate_series(0, 255) AS bit_index GROUP BY bit_index
      ) AS digits
    $$;

    CREATE TABLE removal_fingerprints (
      target_type text NOT NULL,
      target_id uuid NOT NULL,
      user_id uuid REFERENCES users ON DELETE CASCADE,
      kind text NOT NULL CHECK (kind IN ('text', 'picture', 'parent', 'position')),
      hash bit(256),
      parent_id uuid,
      category text,
      location geography(Point, 4326)
    );
    CREATE INDEX removal_fingerprints_target_id_index ON removal_fingerprints (target_id);
    CREATE INDEX removal_fingerprints_user_id_index ON removal_fingerprints (user_id);

    WITH removed_places AS (
      SELECT places.*, user_id FROM places LEFT JOIN submissions ON place_id = id
      WHERE status = 'rejected' AND id IN (
        SELECT target_id FROM moderation_decisions WHERE target_type = 'place' AND action = 'reject'
      )
    ), removed_texts (target_type, id, user_id, parent_id, text) AS (
      SELECT 'review', id, user_id, place_id, text FROM reviews WHERE hidden_reason <> 'check'
      UNION ALL
      SELECT 'reply', id, user_id, review_id, text FROM replies WHERE hidden_reason <> 'check'
      UNION ALL
      SELECT 'danger', id, user_id, NULL, note FROM dangers WHERE status = 'rejected'
      UNION ALL
      SELECT 'place', id, user_id, NULL, concat(name, description_fr, description_en)
      FROM removed_places
    )
    INSERT INTO removal_fingerprints
    SELECT 'place', id, user_id, 'position', NULL::bit(256), NULL::uuid, category::text,
      ST_Point(lon, lat)::geography
    FROM removed_places
    UNION ALL
    SELECT 'place', place_id, photos.user_id, 'picture', perceptual_hash, NULL, NULL, NULL
    FROM photos WHERE (place_id, user_id) IN (SELECT id, user_id FROM removed_places)
    UNION ALL
    SELECT 'photo', id, user_id, 'picture', perceptual_hash, NULL, NULL, NULL
    FROM photos WHERE hidden_reason <> 'check'
    UNION ALL
    SELECT target_type, id, user_id, 'text', compute_text_hash(text), NULL, NULL, NULL
    FROM removed_texts
    UNION ALL
    SELECT target_type, id, user_id, 'parent', NULL, parent_id, NULL, NULL
    FROM removed_texts WHERE parent_id IS NOT NULL;

    ALTER TABLE dangers ADD COLUMN resolved_at timestamptz(3);

    -- An entry with no vote cannot win, so these results are computed again.
    UPDATE notifications SET payload = payload || '{"isWinner": false}'
    WHERE kind = 'challenge'
      AND subject_id IN (SELECT id FROM challenges WHERE winning_vote_count = 0);
    UPDATE challenges
    SET is_result_recorded = false, winner_photo_id = NULL, winning_vote_count = NULL
    WHERE winning_vote_count = 0;
  `.execute(database);
}
