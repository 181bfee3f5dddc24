import type { Contribution } from '@vadrouille/domain/contributions/contribution';
import { DANGER_TRAIL_RADIUS_M } from '@vadrouille/domain/dangers/limits';
import type { ModeratedDanger } from '@vadrouille/domain/dangers/moderated-danger';
import type { BoundingBox, Coordinates } from '@vadrouille/domain/geo/coordinates';
import { ALERT_RADIUS_M } from '@vadrouille/domain/notifications/alert-position';
import {
  type Insertable,
  type NotNull,
  type RawBuilder,
  type Selectable,
  type SelectQueryBuilder,
  sql,
  type Updateable,
} from 'kysely';

import {
  applyCreationRange,
  type CreationRange,
} from '../../infrastructure/database/creation-order';
import type { Database } from '../../infrastructure/database/database';
import type { Tables } from '../../infrastructure/database/tables';
import { buildActiveDangerCondition } from '../contributions/contributions.sql';
import { FOLLOW_REDIRECTS } from '../places/places.sql';
import { buildAuthorColumn } from '../users/users.sql';
import type { DangersTable } from './dangers.tables';

export interface DangerRow
  extends Selectable<DangersTable>, Pick<ModeratedDanger, 'place' | 'author'> {
  photo: Pick<Contribution, 'id' | 'status' | 'hiddenReason' | 'checkReasons'> | null;
}

export interface DangerFilter {
  /** Keeps the dangers reported on this place or close to its track. */
  placeId?: string;
  bbox?: BoundingBox;
}

type DangerSelection = SelectQueryBuilder<Tables, 'dangers' | 'places', DangerRow>;

const PLACE_COLUMN = sql<DangerRow['place']>`
  json_build_object('id', places.id, 'name', name, 'category', category, 'commune', commune,
    'isCommuneApproximate', is_commune_approximate)`;

const PHOTO_COLUMN = sql<DangerRow['photo']>`(
  SELECT json_build_object(
    'id', id, 'status', status, 'hiddenReason', hidden_reason, 'checkReasons', check_reasons
  ) FROM photos WHERE id = dangers.photo_id
)`;

function buildAreaCondition([minLon, minLat, maxLon, maxLat]: BoundingBox): RawBuilder<boolean> {
  return sql`(dangers.lon BETWEEN ${minLon} AND ${maxLon}
    AND dangers.lat BETWEEN ${minLat} AND ${maxLat})`;
}

/** Selects `(danger_id, place_id)` for each active danger and each place that shows it. */
function selectDangerPlaces(now?: Date): RawBuilder<unknown> {
  const isActive = buildActiveDangerCondition(now);
  return sql`
    SELECT id AS danger_id, place_id FROM dangers WHERE ${isActive} AND NOT is_on_route
    UNION SELECT id, trails.place_id FROM dangers
    JOIN trails ON ST_DWithin(location, line, ${sql.lit(DANGER_TRAIL_RADIUS_M)}, false)
    WHERE ${isActive}`;
}

function selectDangers(database: Database): DangerSelection {
  return database
    .selectFrom('dangers')
    .innerJoin('places', 'places.id', 'dangers.placeId')
    .selectAll('dangers')
    .select([
      PLACE_COLUMN.as('place'),
      PHOTO_COLUMN.as('photo'),
      buildAuthorColumn('dangers.userId'),
    ]);
}

function selectActiveDangers(database: Database, now: Date): DangerSelection {
  return selectDangers(database)
    .where(buildActiveDangerCondition(now))
    .where((builder) => builder.or({ 'places.status': 'published', 'dangers.isOnRoute': true }));
}

export function findDanger(database: Database, id: string): Promise<DangerRow | undefined> {
  return selectDangers(database).where('dangers.id', '=', id).executeTakeFirst();
}

export function lockDanger(transaction: Database, id: string): Promise<DangerRow | undefined> {
  return selectDangers(transaction)
    .where('dangers.id', '=', id)
    .forUpdate('dangers')
    .executeTakeFirst();
}

/** Lists newest first. */
export function listActiveDangers(
  database: Database,
  { placeId, bbox }: DangerFilter,
  range: CreationRange,
  now: Date,
): Promise<DangerRow[]> {
  let selection = selectActiveDangers(database, now);
  if (placeId) {
    selection = selection.where(sql<boolean>`dangers.id IN (
      SELECT danger_id FROM (${selectDangerPlaces(now)}) AS links WHERE place_id = ${placeId}
    )`);
  }
  if (bbox) selection = selection.where(buildAreaCondition(bbox));
  return applyCreationRange(selection, ['dangers.createdAt', 'dangers.id'], range).execute();
}

/** Lists the active dangers within `ALERT_RADIUS_M`, farthest first. */
export function listNearbyDangers(
  database: Database,
  { lon, lat }: Coordinates,
  now: Date,
): Promise<DangerRow[]> {
  const point = sql`ST_Point(${lon}, ${lat})::geography`;
  return selectActiveDangers(database, now)
    .where(sql<boolean>`ST_DWithin(dangers.location, ${point}, ${ALERT_RADIUS_M}, false)`)
    .orderBy(sql`dangers.location <-> ${point}`, 'desc')
    .execute();
}

export async function listActiveDangerIds(
  database: Database,
  ids: readonly string[],
  now: Date,
): Promise<string[]> {
  const rows = await selectActiveDangers(database, now)
    .clearSelect()
    .select('dangers.id')
    .where(sql<boolean>`dangers.id = ANY(${ids})`)
    .execute();
  return rows.map(({ id }) => id);
}

/** Lists the active dangers that `placeIds` show or `bbox` contains, with those of `placeIds`. */
export function listRegionDangers(
  database: Database,
  { placeIds, bbox }: { placeIds: readonly string[]; bbox?: BoundingBox },
  now: Date,
): Promise<(DangerRow & { placeIds: string[] })[]> {
  const links = sql<{ dangerId: string; placeIds: string[] }>`(
    SELECT danger_id, array_agg(place_id) AS place_ids FROM (${selectDangerPlaces(now)}) AS links
    WHERE place_id = ANY(${placeIds}) GROUP BY danger_id
  )`;
  return selectActiveDangers(database, now)
    .leftJoin(links.as('links'), 'links.dangerId', 'dangers.id')
    .select(sql<string[]>`coalesce(links.place_ids, '{}')`.as('placeIds'))
    .where(
      sql<boolean>`(links.danger_id IS NOT NULL OR ${bbox ? buildAreaCondition(bbox) : false})`,
    )
    .orderBy('dangers.createdAt', 'desc')
    .orderBy('dangers.id')
    .execute();
}

/** Lists the photos of ended dangers. A resolved one keeps its photo for a day, to be restorable. */
export async function listEndedDangerPhotoIds(database: Database, now: Date): Promise<string[]> {
  const rows = await database
    .selectFrom('dangers')
    .select('photoId')
    .where('photoId', 'is not', null)
    .where((builder) => builder.not(buildActiveDangerCondition(now)))
    .where(sql<boolean>`(resolved_at IS NULL OR resolved_at + interval '24 hours' <= ${now})`)
    .$narrowType<{ photoId: NotNull }>()
    .execute();
  return rows.map(({ photoId }) => photoId);
}

/** Returns false when a danger already has `values.id`. */
export async function insertDanger(
  database: Database,
  values: Insertable<DangersTable>,
): Promise<boolean> {
  const result = await database
    .insertInto('dangers')
    .values(values)
    .onConflict((conflict) => conflict.column('id').doNothing())
    .executeTakeFirstOrThrow();
  return result.numInsertedOrUpdatedRows === 1n;
}

export async function updateDanger(
  database: Database,
  id: string,
  values: Updateable<DangersTable>,
): Promise<void> {
  await database.updateTable('dangers').set(values).where('id', '=', id).execute();
}

/** Anonymizes the active dangers of `userId`, deletes the others, and counts the former. */
export async function anonymizeDangers(
  transaction: Database,
  userId: string,
  now: Date,
): Promise<number> {
  const { numUpdatedRows } = await transaction
    .updateTable('dangers')
    .set({ userId: null, note: '', noteCheckReasons: [], photoId: null })
    .where('userId', '=', userId)
    .where(buildActiveDangerCondition(now))
    .executeTakeFirstOrThrow();
  await transaction.deleteFrom('dangers').where('userId', '=', userId).execute();
  return Number(numUpdatedRows);
}

export async function redirectDangers(database: Database): Promise<void> {
  await sql`UPDATE dangers ${FOLLOW_REDIRECTS}`.execute(database);
}
