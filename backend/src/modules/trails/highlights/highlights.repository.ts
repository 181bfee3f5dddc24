import type { BoundingBox, Coordinates } from '@vadrouille/domain/geo/coordinates';
import type { TrailHighlight } from '@vadrouille/domain/trails/trail-highlights';
import { sql } from 'kysely';

import type { Database } from '../../../infrastructure/database/database';
import { selectBoxes } from '../box-list.sql';
import type { SiteCandidate } from './classify-site';
import type { HighlightSite } from './highlights.tables';

/** Exceeds every radius of `getTrailPlaceRadiusM` on both axes, anywhere in France. */
const STALE_MARGIN_DEG = 0.005;

/** Lists the published places that may be a highlight: those of `placeIds`, or all. */
export async function listSiteCandidates(
  database: Database,
  placeIds?: readonly string[],
): Promise<SiteCandidate[]> {
  const { rows } = await sql<SiteCandidate>`
    SELECT id, name, category, lon, lat, elevation_m, is_elevation_estimated FROM places
    WHERE status = 'published' AND ${placeIds ? sql`id = ANY(${placeIds})` : sql`TRUE`}
      AND category IN ('lake', 'waterfall', 'castle', 'natural_site', 'panorama', 'viewpoint', 'trail')
  `.execute(database);
  return rows;
}

/** Replaces the sites of `placeIds`, or all, and marks the trails around each difference as stale. */
export async function replaceSites(
  database: Database,
  sites: readonly HighlightSite[],
  placeIds?: readonly string[],
): Promise<void> {
  await sql`
    WITH expected (place_id, highlight, lon, lat) AS (
      SELECT * FROM unnest(
        ${sites.map(({ placeId }) => placeId)}::uuid[],
        ${sites.map(({ highlight }) => highlight)}::text[],
        ${sites.map(({ lon }) => lon)}::float8[],
        ${sites.map(({ lat }) => lat)}::float8[]
      )
    ), stored AS (
      SELECT place_id, highlight, lon, lat FROM highlight_sites
      WHERE ${placeIds ? sql`place_id = ANY(${placeIds})` : sql`TRUE`}
    ), added AS (TABLE expected EXCEPT TABLE stored),
    removed AS (TABLE stored EXCEPT TABLE expected),
    insertion AS (
      INSERT INTO highlight_sites (place_id, highlight, lon, lat) TABLE added
      ON CONFLICT (place_id) DO UPDATE
      SET (highlight, lon, lat) = (excluded.highlight, excluded.lon, excluded.lat)
    ), deletion AS (
      DELETE FROM highlight_sites
      WHERE place_id IN (SELECT place_id FROM stored EXCEPT SELECT place_id FROM expected)
    )
    UPDATE trails SET has_stale_highlights = TRUE
    WHERE NOT has_stale_highlights AND place_id IN (
      SELECT nearby.place_id FROM (TABLE added UNION ALL TABLE removed) AS changed, LATERAL (
        SELECT place_id FROM trails
        WHERE line && ST_Expand(ST_Point(lon, lat, 4326), ${sql.lit(STALE_MARGIN_DEG)})::geography
        OFFSET 0
      ) AS nearby
    )
  `.execute(database);
}

export async function listSitesInBoxes(
  database: Database,
  boxes: readonly BoundingBox[],
): Promise<(Coordinates & { highlight: TrailHighlight; boxIndex: number })[]> {
  const { rows } = await sql<Coordinates & { highlight: TrailHighlight; boxIndex: number }>`
    SELECT site.*, box_number::integer - 1 AS box_index FROM ${selectBoxes(boxes)}, LATERAL (
      SELECT highlight, lon, lat FROM highlight_sites
      WHERE point(lon, lat) <@ area AND highlight NOT LIKE 'name:%' OFFSET 0
    ) AS site
  `.execute(database);
  return rows;
}

export async function readPlaceNames(
  database: Database,
  placeIds: readonly string[],
): Promise<Map<string, string>> {
  const { rows } = await sql<{ id: string; name: string }>`
    SELECT id, name FROM places WHERE id = ANY(${placeIds})`.execute(database);
  return new Map(rows.map(({ id, name }) => [id, name]));
}

export async function listStaleTrailIds(database: Database): Promise<string[]> {
  const { rows } = await sql<{ placeId: string }>`
    SELECT place_id FROM trails WHERE has_stale_highlights`.execute(database);
  return rows.map(({ placeId }) => placeId);
}

/** Clears the mark of the trails, and returns those that had it. */
export async function takeStaleTrails(
  transaction: Database,
  placeIds: readonly string[],
): Promise<{ placeId: string; trackData: Buffer }[]> {
  const { rows } = await sql<{ placeId: string; trackData: Buffer }>`
    UPDATE trails SET has_stale_highlights = FALSE
    WHERE place_id = ANY(${placeIds}) AND has_stale_highlights
    RETURNING place_id, track_data
  `.execute(transaction);
  return rows;
}
