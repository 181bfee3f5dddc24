import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  // btree_gist is a trusted extension: the owner of a database may create it.
  await sql`
    CREATE EXTENSION IF NOT EXISTS btree_gist;

    DROP INDEX
      places_beach_location_index, places_waterfall_location_index, places_castle_location_index,
      places_museum_location_index, places_trail_location_index, places_village_location_index,
      places_cave_location_index, places_lake_location_index, places_panorama_location_index,
      places_viewpoint_location_index, places_market_location_index, places_monument_location_index,
      places_natural_site_location_index;
    CREATE INDEX places_category_location_index ON places USING gist (category, location)
      WHERE status = 'published';

    DROP INDEX
      places_search_index, places_prominent_search_index,
      places_band_800_search_index, places_band_700_search_index, places_band_600_search_index,
      places_band_450_search_index, places_band_250_search_index, places_band_150_search_index,
      places_band_75_search_index;
    CREATE INDEX places_search_index ON places USING gin (
      search_vector, (ARRAY[width_bucket(popularity, '{75,150,250,450,600,700,800}'::integer[])])
    ) WITH (gin_pending_list_limit = 256) WHERE status = 'published';

    DROP INDEX places_popular_location_index, places_pending_index;

    DROP INDEX
      place_weather_popularity_index, place_weather_category_index, place_weather_month_1_index,
      place_weather_month_2_index, place_weather_month_3_index, place_weather_month_4_index,
      place_weather_month_10_index, place_weather_month_11_index, place_weather_month_12_index;
    ANALYZE places;
  `.execute(database);
}
