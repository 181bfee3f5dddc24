import type { SqlSource } from './style-builder';

/** Up to this zoom, features have a simplified copy of their geometry. */
const OVERVIEW_MAX_ZOOM = 10;

/** An area is labelled once it covers this many square pixels, at France's latitude. */
const LABELED_AREA_PX = 900;
const ZOOM_0_PIXEL_SIZE_M = 108_000;

const VIEWS = {
  osm_land_cover: { columns: 'class', order: 'area_m2 DESC, osm_id' },
  osm_water_areas: { columns: 'class, is_intermittent' },
  osm_waterways: { columns: 'class, is_tunnel, is_intermittent' },
  osm_coastlines: { columns: 'class' },
  osm_landforms: { columns: 'class' },
  osm_buildings: { columns: 'class' },
  osm_roads: { columns: 'class, is_link, is_bridge, is_tunnel', order: 'z_order' },
  osm_paths: { columns: 'class, coalesce(sac_scale, 0) AS sac_scale, is_tunnel, is_private' },
  osm_railways: { columns: 'class, is_tunnel' },
};

type View = keyof typeof VIEWS;

/** The zoom is a literal, so that the planner can use the partial index of that zoom. */
function filterView(view: View, zoom: number): string {
  return `${view} WHERE geometry && !bbox! AND min_zoom <= ${zoom}`;
}

function getGeometryColumn(zoom: number): string {
  return zoom <= OVERVIEW_MAX_ZOOM ? 'overview_geometry' : 'geometry';
}

export function selectFeatures(view: View, zoom: number): SqlSource {
  const { columns, order }: { columns: string; order?: string } = VIEWS[view];
  return {
    sql: `SELECT ${getGeometryColumn(zoom)} AS geometry, ${columns}
      FROM ${filterView(view, zoom)} ${order ? `ORDER BY ${order}` : ''}`,
  };
}

/** Joins the ways that share a label. A line is labelled `zoomDelay` zooms after it appears. */
export function selectLineLabels(
  view: View,
  column: 'name' | 'ref',
  zoom: number,
  zoomDelay: number,
): SqlSource {
  return {
    sql: `SELECT ${column} AS label,
        ST_LineMerge(ST_CollectionExtract(ST_Collect(${getGeometryColumn(zoom)}), 2)) AS geometry
      FROM ${filterView(view, zoom - zoomDelay)} AND ${column} IS NOT NULL AND NOT is_tunnel
      GROUP BY label ORDER BY min(min_zoom), label`,
  };
}

export function selectAreaLabels(view: View, zoom: number): SqlSource {
  const minAreaM2 = LABELED_AREA_PX * (ZOOM_0_PIXEL_SIZE_M / 2 ** zoom) ** 2;
  return {
    sql: `SELECT name, class, ST_PointOnSurface(geometry) AS geometry
      FROM ${filterView(view, zoom)} AND name IS NOT NULL AND area_m2 > ${minAreaM2}
      ORDER BY area_m2 DESC`,
  };
}

export const COAST_POLYGONS: SqlSource = {
  sql: 'SELECT geometry, is_land FROM coast_polygons WHERE geometry && !bbox! ORDER BY is_land DESC',
};

export const EXTRACT_BOXES: SqlSource = {
  sql: `SELECT ST_Transform(
      ST_MakeEnvelope(min_lon, greatest(min_lat, -85), max_lon, least(max_lat, 85), 4326), 3857
    ) AS geometry FROM osm_extracts WHERE has_header_box`,
};

export const DRAWN_BOX: SqlSource = { sql: 'SELECT ST_Envelope(!bbox!) AS geometry' };
