import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../../../infrastructure/database/database';
import type { FeatureColumns } from './feature-batch';

// Each extract is one partition of osm_features. It is filled and indexed before it becomes
// visible, and replaced as a whole, so an import leaves no dead rows and does not block readers.

const OVERVIEW_MAX_ZOOM = 10;
/** Projected metres: under half a pixel at `OVERVIEW_MAX_ZOOM`. */
const OVERVIEW_TOLERANCE_M = 60;

function getPartition(extractId: number): RawBuilder<unknown> {
  return sql.raw(`osm_features_${extractId}`);
}

/** Faster than the driver's serialization, which quotes and escapes each item. */
function formatArray(values: readonly number[]): string {
  return `{${values.join()}}`;
}

/** Creates the session's table for the features of the file being read. */
export async function createStagingTable(transaction: Database): Promise<void> {
  await sql`
    SET LOCAL work_mem = '256MB';
    SET LOCAL maintenance_work_mem = '256MB';
    CREATE TEMPORARY TABLE staged_features (morton_code integer, LIKE osm_features);
    ALTER TABLE staged_features DROP extract_id, DROP is_duplicate, DROP overview_geometry,
      ALTER geometry SET STORAGE EXTERNAL;
  `.execute(transaction);
}

const STAGED_COLUMNS = sql`
  osm_id, osm_type, layer, min_zoom, is_cut, is_link, is_bridge, is_tunnel, is_private,
  is_intermittent, class, name, ref, z_order, sac_scale, elevation_m, population, area_m2, geometry`;

export async function stageFeatures(transaction: Database, columns: FeatureColumns): Promise<void> {
  await sql`
    INSERT INTO staged_features (morton_code, ${STAGED_COLUMNS})
    SELECT morton_code, osm_id, "osmType", layer, "minZoom", "isCut", "isLink" IS TRUE,
      "isBridge" IS TRUE, "isTunnel" IS TRUE, "isPrivate" IS TRUE, "isIntermittent" IS TRUE, class,
      name, ref, "zOrder", "sacScale", "elevationM", population, "areaM2",
      ST_GeomFromEWKB(substring(${columns.wkb}::bytea FROM wkb_offset + 1 FOR wkb_length))
    FROM (
      SELECT unnest(${formatArray(columns.attributeSetIndexes)}::integer[]) AS set_index,
        unnest(${formatArray(columns.osmIds)}::bigint[]) AS osm_id,
        unnest(${formatArray(columns.mortonCodes)}::integer[]) AS morton_code,
        unnest(${formatArray(columns.wkbOffsets)}::integer[]) AS wkb_offset,
        unnest(${formatArray(columns.wkbLengths)}::integer[]) AS wkb_length
    ) AS features
    JOIN ROWS FROM (json_to_recordset(${columns.attributeSets}) AS (
      "osmType" osm_element_type, layer osm_layer, "minZoom" smallint, "isCut" boolean,
      "isLink" boolean, "isBridge" boolean, "isTunnel" boolean, "isPrivate" boolean,
      "isIntermittent" boolean, class text, name text, ref text, "zOrder" smallint,
      "sacScale" smallint, "elevationM" smallint, population integer, "areaM2" real
    )) WITH ORDINALITY AS attribute_sets ON ordinality = set_index + 1
  `.execute(transaction);
}

/** Moves the staged features to a new partition, ordered so that a tile reads few disk pages. */
export async function createPartition(transaction: Database, extractId: number): Promise<void> {
  const partition = getPartition(extractId);
  const id = sql.lit(extractId);
  // ATTACH PARTITION builds the indexes. The CHECK constraint saves it a validation scan.
  await sql`
    CREATE TABLE ${partition} (LIKE osm_features, CHECK (extract_id = ${id}));
    ALTER TABLE ${partition} ALTER geometry SET STORAGE EXTERNAL;
    INSERT INTO ${partition} (extract_id, is_duplicate, overview_geometry, ${STAGED_COLUMNS})
    SELECT ${id}, false,
      CASE WHEN min_zoom <= ${sql.lit(OVERVIEW_MAX_ZOOM)}
        THEN ST_Simplify(geometry, ${sql.lit(OVERVIEW_TOLERANCE_M)}, true) END,
      ${STAGED_COLUMNS}
    FROM staged_features ORDER BY (min_zoom::bigint << 32) + morton_code;
    DROP TABLE staged_features;
    ALTER TABLE osm_features ATTACH PARTITION ${partition} FOR VALUES IN (${id});
    ANALYZE ${partition} (layer, min_zoom, is_duplicate, class, geometry);
  `.execute(transaction);
}

/** Drops the partitions of deleted extracts. It blocks no reader, and cannot run in a transaction. */
export async function dropReplacedPartitions(database: Database): Promise<void> {
  // After an interruption, `inhdetachpending` is true, or null for a table that is already detached.
  const { rows } = await sql<{ tableName: string; isDetachPending: boolean | null }>`
    SELECT relname AS table_name, inhdetachpending AS is_detach_pending
    FROM pg_class LEFT JOIN pg_inherits ON inhrelid = oid
    WHERE relname ~ '^osm_features_[0-9]+$' AND pg_table_is_visible(oid)
      AND relname NOT IN (SELECT 'osm_features_' || id FROM osm_extracts)
    ORDER BY inhdetachpending DESC
  `.execute(database);
  for (const { tableName, isDetachPending } of rows) {
    const partition = sql.raw(tableName);
    if (isDetachPending !== null) {
      const mode = isDetachPending ? sql`FINALIZE` : sql`CONCURRENTLY`;
      await sql`ALTER TABLE osm_features DETACH PARTITION ${partition} ${mode}`.execute(database);
    }
    await sql`DROP TABLE ${partition}`.execute(database);
  }
}

/**
 * Leaves one visible copy of each element that several extracts contain: a whole one, from the most
 * recent data. Without one, a clipped copy stays unless another's bounding box contains its own.
 */
export async function markDuplicates(transaction: Database): Promise<void> {
  await sql`
    WITH extracts AS (
      SELECT id, rank() OVER (ORDER BY replicated_at NULLS FIRST, id) AS priority FROM osm_extracts
    ), copies AS NOT MATERIALIZED (
      SELECT extract_id, osm_features.ctid AS row_id, osm_type, osm_id, priority, is_cut,
        CASE WHEN is_cut THEN ST_Envelope(geometry) END AS envelope
      FROM osm_features JOIN extracts ON id = extract_id
    ), duplicates AS (
      SELECT extract_id, row_id FROM copies AS own WHERE EXISTS (
        SELECT FROM copies AS other
        WHERE other.osm_id = own.osm_id AND other.osm_type = own.osm_type
          AND other.extract_id <> own.extract_id
          AND CASE
            WHEN own.is_cut <> other.is_cut THEN own.is_cut
            WHEN own.is_cut THEN other.envelope ~ own.envelope
              AND (other.priority > own.priority OR NOT own.envelope ~ other.envelope)
            ELSE other.priority > own.priority
          END
      )
    ), marked AS (
      SELECT extract_id, ctid AS row_id FROM osm_features
      WHERE is_duplicate AND extract_id IN (SELECT id FROM extracts)
    ), changes AS (
      SELECT extract_id, row_id FROM duplicates FULL JOIN marked USING (extract_id, row_id)
      WHERE duplicates.row_id IS NULL OR marked.row_id IS NULL
    )
    UPDATE osm_features SET is_duplicate = NOT is_duplicate FROM changes
    WHERE osm_features.extract_id = changes.extract_id AND osm_features.ctid = row_id
  `.execute(transaction);
}
