import { TRAVEL_REGION_EXTENTS } from '@vadrouille/domain/places/travel-regions';
import { type Kysely, sql } from 'kysely';

const FREQUENT_TERMS = `abbaye baignade balade beach belvedere cascade castle chapelle chateau
  circuit grande grotte hiking marche market montagne monument musee museum natural naturel pierre
  plage pointe randonnee rocher sainte sentier trail viewpoint village waterfall`.split(/\s+/);

const BAND_MIN_POPULARITIES = [800, 700, 600, 450, 250, 150, 75];

const OUTLINED_REGION_IDS = ['pyrenees', 'alps', 'riviera', 'loire_valley'] as const;

export async function up(database: Kysely<unknown>): Promise<void> {
  const regionLexemes = OUTLINED_REGION_IDS.map(
    (regionId) => sql`CASE
      WHEN point(lon, lat) <@ ${sql.lit(TRAVEL_REGION_EXTENTS[regionId].polygon.join(','))}::polygon
      THEN ${sql.lit(`@${regionId}`)} END`,
  );
  // A change of type rewrites the table and builds its indexes once, unlike an UPDATE of each row.
  await sql`
    CREATE FUNCTION add_prefix_lexemes(vector tsvector) RETURNS tsvector LANGUAGE sql
      RETURN vector || array_to_tsvector(ARRAY(
        SELECT '^' || left(lexeme, prefix_length)
        FROM unnest(vector), generate_series(1, length(lexeme) - 1) AS prefix_length
        WHERE weights && '{A,B}' AND (
          prefix_length <= 3
          OR strpos(${sql.lit(` ${FREQUENT_TERMS.join(' ')}`)}, ' ' || left(lexeme, prefix_length)) > 0
        )
      ));
    DROP INDEX places_popular_search_index;
    ALTER TABLE places ALTER search_vector TYPE tsvector USING add_prefix_lexemes(search_vector)
      || array_to_tsvector(array_remove(ARRAY[${sql.join(regionLexemes)}], NULL));
    ALTER TABLE towns ALTER search_vector TYPE tsvector USING add_prefix_lexemes(search_vector);
    DROP FUNCTION add_prefix_lexemes;

    CREATE INDEX places_prominent_search_index ON places USING gin (search_vector)
      WITH (gin_pending_list_limit = 64) WHERE status = 'published' AND popularity >= 150;
    CREATE INDEX places_sample_search_index ON places USING gin (search_vector)
      WITH (fastupdate = off) WHERE status = 'published' AND uuid_hash(id) & 63 = 0;
  `.execute(database);

  for (const [index, minPopularity] of BAND_MIN_POPULARITIES.entries()) {
    const endPopularity = BAND_MIN_POPULARITIES[index - 1];
    await sql`
      CREATE INDEX ${sql.id(`places_band_${minPopularity}_search_index`)}
        ON places USING gin (search_vector) WITH (gin_pending_list_limit = 64)
        WHERE status = 'published' AND popularity >= ${sql.lit(minPopularity)}
          ${endPopularity ? sql`AND popularity < ${sql.lit(endPopularity)}` : sql``}
    `.execute(database);
  }
  await sql`ANALYZE places, towns`.execute(database);
}
