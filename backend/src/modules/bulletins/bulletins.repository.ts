import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import type { PlaceCategory } from '@vadrouille/domain/places/category';
import { sql } from 'kysely';

import type { Boundary } from '../../geography/geography-input';
import type { Database } from '../../infrastructure/database/database';
import type { BulletinsTable, BulletinZonesTable } from './bulletins.tables';

export interface BulletinSite extends Coordinates {
  name: string;
  category: PlaceCategory;
  departmentCode: string | null;
  elevationM: number | null;
  trackData: Buffer | null;
  distanceKm: number | null;
}

type SiteRow = BulletinSite & { id: string };

export interface SitePoint extends Coordinates {
  siteIndex: number;
  elevationM: number | null;
}

/** The part of a site that lies in one zone. The elevations are null when they are unknown. */
export interface ZoneCrossing extends Omit<BulletinZonesTable, 'area'> {
  siteIndex: number;
  minElevationM: number | null;
  maxElevationM: number | null;
}

/** Keeps the newest issue of each bulletin. A real one also replaces any demo. */
export async function upsertBulletins(
  database: Database,
  bulletins: readonly BulletinsTable[],
): Promise<void> {
  await sql`
    INSERT INTO bulletins
    SELECT DISTINCT ON (kind, "zoneCode", "endsAt") * FROM json_to_recordset(${JSON.stringify(bulletins)})
      AS batch (kind text, "zoneCode" text, "zoneName" text, "issuedAt" timestamptz,
        "startsAt" timestamptz, "endsAt" timestamptz, ratings jsonb, "isDemo" boolean)
    ORDER BY kind, "zoneCode", "endsAt", "issuedAt" DESC
    ON CONFLICT (kind, zone_code, ends_at) DO UPDATE
    SET (zone_name, issued_at, starts_at, ratings, is_demo) = (excluded.zone_name,
      excluded.issued_at, excluded.starts_at, excluded.ratings, excluded.is_demo)
    WHERE bulletins.is_demo OR (NOT excluded.is_demo AND excluded.issued_at >= bulletins.issued_at)
  `.execute(database);
  await sql`
    DELETE FROM bulletins WHERE ends_at + interval '1 day' < (
      SELECT max(issued_at) FROM bulletins AS newer WHERE newer.kind = bulletins.kind
    )`.execute(database);
}

export async function deleteDemoBulletins(database: Database): Promise<void> {
  await database.deleteFrom('bulletins').where('isDemo', '=', true).execute();
}

/** Lists the bulletins that have not expired: all, or those of `zoneCodes`. */
export function listCurrentBulletins(
  database: Database,
  now: Date,
  zoneCodes?: readonly string[],
): Promise<BulletinsTable[]> {
  return database
    .selectFrom('bulletins')
    .selectAll()
    .where('endsAt', '>', now)
    .$if(zoneCodes !== undefined, (query) =>
      query.where('zoneCode', '=', sql<string>`ANY(${zoneCodes}::text[])`),
    )
    .orderBy('endsAt')
    .orderBy('kind')
    .orderBy('zoneCode')
    .execute();
}

/** The result changes with each new issue. */
export function listIssueTimes(database: Database): Promise<{ issuedAt: Date }[]> {
  return database
    .selectFrom('bulletins')
    .select('issuedAt')
    .distinct()
    .orderBy('issuedAt')
    .execute();
}

export async function upsertMassifs(
  database: Database,
  massifs: readonly Boundary[],
): Promise<void> {
  await sql`
    INSERT INTO bulletin_zones
    SELECT DISTINCT ON (code) 'massif', code, name, ST_GeomFromGeoJSON(geometry)
    FROM json_to_recordset(${JSON.stringify(massifs)}) AS batch (code text, name text, geometry json)
    ON CONFLICT (kind, code) DO UPDATE SET (name, area) = (excluded.name, excluded.area)
  `.execute(database);
}

/** Indexes the imported outlines of the departments, which `boundaries` stores as JSON. */
export async function copyDepartmentZones(database: Database): Promise<void> {
  await sql`
    INSERT INTO bulletin_zones
    SELECT kind, code, name, ST_GeomFromGeoJSON(geometry) FROM boundaries WHERE kind = 'department'
    ORDER BY code
    ON CONFLICT (kind, code) DO UPDATE SET area = excluded.area
    WHERE ST_AsBinary(bulletin_zones.area) <> ST_AsBinary(excluded.area)
  `.execute(database);
}

export async function hasMassifs(database: Database): Promise<boolean> {
  const selection = database
    .selectFrom('bulletinZones')
    .select('code')
    .where('kind', '=', 'massif');
  return (await selection.limit(1).executeTakeFirst()) !== undefined;
}

export async function listZoneCrossings(
  database: Database,
  points: readonly SitePoint[],
): Promise<ZoneCrossing[]> {
  // PostGIS indexes an outline only across consecutive rows, hence the sort that OFFSET 0 keeps.
  const { rows } = await sql<ZoneCrossing>`
    SELECT site_index, kind, code, name,
      min(elevation_m) AS min_elevation_m, max(elevation_m) AS max_elevation_m
    FROM (
      SELECT * FROM unnest(
        ${points.map(({ siteIndex }) => siteIndex)}::integer[],
        ${points.map(({ lon }) => lon)}::float8[],
        ${points.map(({ lat }) => lat)}::float8[],
        ${points.map(({ elevationM }) => elevationM)}::float8[]
      ) AS points (site_index, lon, lat, elevation_m),
        ST_SetSRID(ST_MakePoint(lon, lat), 4326) AS point
      JOIN LATERAL (SELECT * FROM bulletin_zones WHERE area && point OFFSET 0) AS zones ON TRUE
      ORDER BY kind, code OFFSET 0
    ) AS candidates
    WHERE ST_Intersects(area, point)
    GROUP BY site_index, kind, code, name ORDER BY kind, code
  `.execute(database);
  return rows;
}

export async function listSites(
  database: Database,
  placeIds: readonly string[],
): Promise<SiteRow[]> {
  const { rows } = await sql<SiteRow>`
    SELECT id, name, category, lat, lon, department_code, elevation_m, track_data,
      (trail ->> 'distanceKm')::float8 AS distance_km
    FROM places LEFT JOIN trails ON place_id = id AND category = 'trail'
    WHERE id = ANY(${placeIds}::uuid[])
  `.execute(database);
  return rows;
}

/** Lists the places that have an alert, or lie or pass within the box of one of the zones. */
export async function listAlertCandidateIds(
  database: Database,
  departmentCodes: readonly string[],
  massifCodes: readonly string[],
): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    WITH boxes AS MATERIALIZED (
      SELECT kind, ST_Envelope(area) AS box FROM bulletin_zones
      WHERE code = ANY(CASE kind WHEN 'massif' THEN ${massifCodes}::text[] ELSE ${departmentCodes}::text[] END)
    )
    SELECT id FROM places
    WHERE alerts IS NOT NULL OR (status = 'published' AND department_code = ANY(${departmentCodes}::text[]))
    UNION SELECT id FROM boxes JOIN places ON kind = 'massif' AND status = 'published'
      AND lat BETWEEN ST_YMin(box) AND ST_YMax(box) AND lon BETWEEN ST_XMin(box) AND ST_XMax(box)
    UNION SELECT place_id FROM boxes JOIN trails ON line && box::geography
  `.execute(database);
  return rows.map(({ id }) => id);
}
