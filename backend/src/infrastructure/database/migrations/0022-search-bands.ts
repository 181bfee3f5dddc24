import { type Kysely, sql } from 'kysely';

const FREQUENT_TERMS = `abbaye baignade balade beach belvedere cascade castle chapelle chateau
  circuit grande grotte hiking marche market montagne monument musee museum natural naturel pierre
  plage pointe randonnee rocher sainte sentier trail viewpoint village waterfall`.split(/\s+/);

const BAND_MIN_POPULARITIES = [800, 700, 600, 450, 250, 150, 75];

/** The longitude and latitude of each vertex, as a `polygon` literal. */
const REGION_POLYGONS = {
  pyrenees: `-1.7,43.34,-1.25,43.34,-0.6,43.17,-0.05,43.14,0.6,43.07,1.35,43.1,1.9,42.97,
    2.25,42.95,2.7,42.9,2.62,42.6,3.05,42.51,3.1,42.2,1.5,42.2,-1.7,42.8`,
  alps: `6.3,46.46,7.2,46.46,7.8,44.1,7.6,43.87,7.2,43.87,6.8,43.76,6.2,43.7,
    6.1,44,5.85,44.2,5.3,44.35,5.1,44.65,5.13,44.95,5.4,45.12,5.6,45.35,
    5.75,45.6,5.8,45.85,5.95,46.05,6.25,46.2`,
  riviera: `5.85,42.9,5.85,43.17,6.35,43.25,6.7,43.5,6.88,43.72,7.2,43.8,7.6,43.85,
    7.6,43.6,6.6,42.9`,
  loire_valley: `-0.95,47.5,-0.55,47.62,0.2,47.45,0.75,47.55,1.25,47.72,1.85,48,2.3,47.95,
    2.8,47.68,2.65,47.55,1.95,47.7,1.65,47.4,1.65,47.1,1,47.05,0.2,47.05,
    -0.3,47.08,-0.95,47.28`,
};

export async function up(database: Kysely<unknown>): Promise<void> {
  const regionLexemes = Object.entries(REGION_POLYGONS).map(
    ([regionId, polygon]) => sql`CASE
      WHEN point(lon, lat) <@ ${sql.lit(polygon)}::polygon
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
