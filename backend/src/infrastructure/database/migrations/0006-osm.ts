import { type Kysely, sql } from 'kysely';

/** The view of each layer, and the columns that it adds to the common ones. */
const LAYER_VIEWS = [
  ['osm_land_cover', 'land_cover', 'area_m2'],
  ['osm_water_areas', 'water_area', 'area_m2 is_intermittent'],
  ['osm_buildings', 'building', ''],
  ['osm_waterways', 'waterway', 'is_tunnel is_intermittent'],
  ['osm_coastlines', 'coastline', ''],
  ['osm_landforms', 'landform', ''],
  ['osm_roads', 'road', 'ref is_link is_bridge is_tunnel is_private z_order'],
  ['osm_paths', 'path', 'sac_scale is_bridge is_tunnel is_private'],
  ['osm_railways', 'railway', 'is_bridge is_tunnel'],
  ['osm_points', 'point', 'elevation_m'],
  ['osm_place_labels', 'place_label', 'population'],
] as const;

const INDEX_CONDITIONS = {
  zoom_8: 'min_zoom <= 8',
  zoom_10: 'min_zoom <= 10',
  zoom_12: 'min_zoom <= 12',
  area: "layer IN ('land_cover', 'water_area')",
  building: "layer = 'building'",
  highway: "layer IN ('road', 'path')",
  other: "layer IN ('waterway', 'coastline', 'landform', 'railway', 'point', 'place_label')",
};

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    ALTER TABLE places ADD COLUMN practical_info jsonb NOT NULL DEFAULT '{}';

    CREATE TABLE osm_extracts (
      id integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
      path text NOT NULL UNIQUE,
      min_lon double precision NOT NULL,
      min_lat double precision NOT NULL,
      max_lon double precision NOT NULL,
      max_lat double precision NOT NULL,
      has_header_box boolean NOT NULL,
      replicated_at timestamptz,
      imported_at timestamptz NOT NULL DEFAULT now()
    );

    CREATE TYPE osm_element_type AS ENUM ('node', 'way', 'relation');
    CREATE TYPE osm_layer AS ENUM (${sql.join(LAYER_VIEWS.map(([, layer]) => sql.lit(layer)))});

    CREATE TABLE osm_features (
      osm_id bigint NOT NULL,
      osm_type osm_element_type NOT NULL,
      extract_id integer NOT NULL,
      layer osm_layer NOT NULL,
      min_zoom smallint NOT NULL,
      is_duplicate boolean NOT NULL,
      is_cut boolean NOT NULL,
      is_link boolean NOT NULL,
      is_bridge boolean NOT NULL,
      is_tunnel boolean NOT NULL,
      is_private boolean NOT NULL,
      is_intermittent boolean NOT NULL,
      class text NOT NULL,
      name text,
      ref text,
      z_order smallint,
      sac_scale smallint,
      elevation_m smallint,
      population integer,
      area_m2 real,
      geometry geometry(Geometry, 3857) NOT NULL,
      overview_geometry geometry(Geometry, 3857)
    ) PARTITION BY LIST (extract_id);
  `.execute(database);

  for (const [name, condition] of Object.entries(INDEX_CONDITIONS)) {
    await sql`
      CREATE INDEX ${sql.id(`osm_features_${name}_index`)} ON osm_features USING gist (geometry)
        WHERE NOT is_duplicate AND ${sql.raw(condition)}
    `.execute(database);
  }

  for (const [view, layer, layerColumns] of LAYER_VIEWS) {
    const columns = `osm_type osm_id extract_id class name min_zoom ${layerColumns} geometry
      overview_geometry`.split(/\s+/);
    await sql`
      CREATE VIEW ${sql.id(view)} AS
      SELECT ${sql.raw(columns.join(', '))} FROM osm_features
      WHERE layer = ${sql.lit(layer)} AND NOT is_duplicate
    `.execute(database);
  }
}
