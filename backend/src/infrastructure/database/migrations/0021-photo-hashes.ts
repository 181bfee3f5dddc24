import { type Kysely, sql } from 'kysely';

const SEGMENT_COUNT = 11;
const SEGMENT_BIT_COUNT = 23;

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`ALTER TABLE imported_photos ADD COLUMN perceptual_hash bit(256)`.execute(database);

  // A segment takes every 11th bit, since adjacent bits are correlated, as in a clear sky.
  const bitTerms = Array.from(
    { length: SEGMENT_BIT_COUNT },
    (_, bitIndex) => `(get_bit(hash, segment_index + ${bitIndex * SEGMENT_COUNT}) << ${bitIndex})`,
  );
  await sql`
    CREATE FUNCTION get_hash_segment(hash bit, segment_index integer) RETURNS integer
    LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE AS $$
      BEGIN RETURN ${sql.raw(bitTerms.join(' | '))}; END
    $$
  `.execute(database);

  for (let segmentIndex = 0; segmentIndex < SEGMENT_COUNT; segmentIndex++) {
    await sql`
      CREATE INDEX ${sql.id(`photos_hash_segment_${segmentIndex}_index`)}
        ON photos (get_hash_segment(perceptual_hash, ${sql.lit(segmentIndex)}))
    `.execute(database);
  }
}
