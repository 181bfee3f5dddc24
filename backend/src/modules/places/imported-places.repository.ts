import { type Selectable, sql } from 'kysely';

import { insertRows, updateRows, upsertRows } from '../../infrastructure/database/bulk-write';
import type { Database } from '../../infrastructure/database/database';
import type { DescriptionParts } from './descriptions/description-parts';
import { deriveMarketSchedule } from './market-schedule';
import { deriveOpeningSchedule } from './opening-schedule';
import type { PlaceOverrides, PlacesTable } from './places.tables';
import {
  computeContentHash,
  type StoredPlace,
  type PlaceChanges,
  type PlaceWrite,
} from './plan-place-changes';
import { buildPlaceSearchVector } from './search-index.repository';

/**
 * Lists stored places by their priority in a merge: current ones first, then those that a moderator
 * has not rejected, then edited ones, then the oldest.
 */
export function listStoredPlaces(database: Database): Promise<StoredPlace[]> {
  return database
    .selectFrom('importedPlaces')
    .innerJoin('places', 'places.id', 'importedPlaces.placeId')
    .select(['placeId', 'sourceIds', 'contentHash', 'overrides'])
    .select(sql<boolean>`status_before_withdrawal IS NOT NULL`.as('isWithdrawn'))
    .orderBy('isWithdrawn')
    .orderBy(sql`status = 'rejected'`)
    .orderBy(sql`overrides IS NULL`)
    .orderBy('createdAt')
    .orderBy('popularity', 'desc')
    .orderBy('placeId')
    .execute();
}

function createPlaceRow({ placeId, place }: PlaceWrite): Partial<Selectable<PlacesTable>> {
  const {
    sourceIds,
    trackHash,
    parentSourceId,
    alternativeSourceId,
    descriptionParts,
    ...columns
  } = place;
  return Object.assign(columns, {
    id: placeId,
    trailStage: place.trailStage ?? null,
    wikipediaEnUrl: place.wikipediaEnUrl ?? null,
    bathingQuality: place.bathingQuality ?? null,
    bathingSeason: place.bathingSeason ?? null,
    marketSchedule: deriveMarketSchedule(place),
    openingSchedule: deriveOpeningSchedule(place),
    searchVector: buildPlaceSearchVector(place),
  });
}

async function restoreStatuses(database: Database, placeIds: readonly string[]): Promise<void> {
  await sql`
    UPDATE places SET status = status_before_withdrawal FROM imported_places
    WHERE place_id = id AND id = ANY(${placeIds}) AND status_before_withdrawal IS NOT NULL
  `.execute(database);
}

/** Unpublishes places. They are never deleted, so nothing that refers to them is lost. */
export async function withdrawPlaces(
  database: Database,
  placeIds: readonly string[],
): Promise<void> {
  await sql`
    WITH withdrawn AS (
      UPDATE imported_places SET status_before_withdrawal = status FROM places
      WHERE place_id = id AND id = ANY(${placeIds})
      RETURNING place_id
    )
    UPDATE places SET status = 'rejected' FROM withdrawn WHERE id = place_id
  `.execute(database);
}

async function saveImportStates(
  database: Database,
  writes: readonly PlaceWrite[],
  placeRows: readonly Partial<Selectable<PlacesTable>>[],
): Promise<void> {
  const rows = writes.map(({ placeId, place }, index) => ({
    placeId,
    contentHash: computeContentHash(place, placeRows[index]?.searchVector ?? undefined),
    sourceIds: place.sourceIds,
    trackHash: place.trackHash ?? null,
    descriptionParts: place.descriptionParts ?? null,
    statusBeforeWithdrawal: null,
  }));
  await upsertRows(database, 'importedPlaces', ['placeId'], rows);
}

export async function insertImportedPlaces(
  transaction: Database,
  writes: readonly PlaceWrite[],
): Promise<void> {
  const defaults = { status: 'published', source: 'catalogue' } as const;
  const rows = writes.map((write) => Object.assign(createPlaceRow(write), defaults));
  await insertRows(transaction, 'places', rows);
  await saveImportStates(transaction, writes, rows);
}

/** The places must be locked. Overrides are read again, since a moderator can edit during an import. */
export async function updateImportedPlaces(
  transaction: Database,
  plannedWrites: readonly PlaceWrite[],
): Promise<void> {
  const placeIds = plannedWrites.map(({ placeId }) => placeId);
  const storedRows = await transaction
    .selectFrom('importedPlaces')
    .select(['placeId', 'overrides'])
    .where('placeId', 'in', placeIds)
    .execute();
  const overridesById = new Map(storedRows.map((row) => [row.placeId, row.overrides]));
  const writes = plannedWrites.map(({ placeId, place }) => ({
    placeId,
    place: { ...place, ...overridesById.get(placeId) },
  }));
  const rows = writes.map(createPlaceRow);
  await updateRows(transaction, 'places', 'id', rows);
  await restoreStatuses(transaction, placeIds);
  await saveImportStates(transaction, writes, rows);
}

export async function addPlaceOverrides(
  database: Database,
  placeId: string,
  overrides: PlaceOverrides,
): Promise<void> {
  await sql`
    UPDATE imported_places SET overrides = coalesce(overrides, '{}') || ${JSON.stringify(overrides)}
    WHERE place_id = ${placeId}
  `.execute(database);
}

/** Maps each source id of an edited place to its overrides. */
export async function indexOverridesBySourceId(
  database: Database,
): Promise<Map<string, PlaceOverrides>> {
  const rows = await database
    .selectFrom('importedPlaces')
    .select(['sourceIds', 'overrides'])
    .where('overrides', 'is not', null)
    // The row of a current place comes last, and so replaces that of a place merged into it.
    .orderBy(sql`status_before_withdrawal IS NULL`)
    .execute();
  return new Map(
    rows.flatMap(({ sourceIds, overrides }) =>
      sourceIds.map((id) => [id, overrides ?? {}] as const),
    ),
  );
}

export function findDescriptionState(
  database: Database,
  placeId: string,
): Promise<
  { descriptionParts: DescriptionParts | null; overrides: PlaceOverrides | null } | undefined
> {
  return database
    .selectFrom('importedPlaces')
    .select(['descriptionParts', 'overrides'])
    .where('placeId', '=', placeId)
    .executeTakeFirst();
}

export async function saveDescriptionParts(
  database: Database,
  placeId: string,
  descriptionParts: DescriptionParts,
): Promise<void> {
  await database
    .updateTable('importedPlaces')
    .set({ descriptionParts })
    .where('placeId', '=', placeId)
    .execute();
}

export async function deleteOtherRedirects(
  database: Database,
  redirects: PlaceChanges['redirects'],
): Promise<void> {
  await database
    .deleteFrom('placeRedirects')
    .where('oldPlaceId', '<>', sql<string>`ALL(${redirects.map(({ oldPlaceId }) => oldPlaceId)})`)
    .execute();
}

/** Returns false when no redirect is new. */
export async function saveRedirects(
  database: Database,
  redirects: PlaceChanges['redirects'],
): Promise<boolean> {
  return (await upsertRows(database, 'placeRedirects', ['oldPlaceId'], redirects)) > 0;
}
