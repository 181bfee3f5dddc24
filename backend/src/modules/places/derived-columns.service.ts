import { isDeepStrictEqual } from 'node:util';

import type { Geography } from '../../geography/create-geography';
import type { Database } from '../../infrastructure/database/database';
import { findCoastalCorrection, resolvePlaceElevations } from '../elevation/elevation.service';
import {
  listCoastDependentSites,
  listCommunityPlaceIds,
  listPlaceSites,
  listScheduleRows,
  listStationChanges,
} from './derived-columns.repository';
import { deriveMarketSchedule, listMarketWeekdays } from './market-schedule';
import { deriveOpeningSchedule } from './opening-schedule';
import { writePlaceBatches } from './place-batches.service';
import { updatePlace, updatePlaces } from './place-editing.repository';

/** Recomputes the schedules of `placeIds`, or of every place. Call it after a change of name. */
export async function refreshSchedules(
  database: Database,
  placeIds?: readonly string[],
): Promise<void> {
  for (const row of await listScheduleRows(database, placeIds)) {
    const columns = {
      marketWeekdays: listMarketWeekdays(row),
      marketSchedule: deriveMarketSchedule(row),
      openingSchedule: deriveOpeningSchedule(row),
    };
    if (isDeepStrictEqual(row, { ...row, ...columns })) continue;
    await updatePlace(database, row.id, columns);
  }
}

/** Call it after inserting or moving the place. */
export async function refreshStationProximity(
  transaction: Database,
  placeId: string,
): Promise<void> {
  await updatePlaces(transaction, await listStationChanges(transaction, [placeId]));
}

/** Applies imported stations and positions to every place. */
export async function refreshAllStationProximities(database: Database): Promise<void> {
  const placeIds = (await listStationChanges(database)).map(({ id }) => id);
  await writePlaceBatches(database, placeIds, async (transaction, batchIds) => {
    await updatePlaces(transaction, await listStationChanges(transaction, batchIds));
  });
}

/** Corrects the stored elevations that the coastline contradicts. */
export async function refreshCoastalElevations(database: Database): Promise<void> {
  for (const site of await listCoastDependentSites(database)) {
    const elevation = await findCoastalCorrection(database, site);
    if (elevation) await updatePlace(database, site.id, elevation);
  }
}

/** Applies newly imported models and towns to the places that users submitted. */
export async function updateCommunityElevations(
  database: Database,
  { communes }: Geography,
): Promise<void> {
  const placeIds = await listCommunityPlaceIds(database);
  await writePlaceBatches(database, placeIds, async (transaction, batchIds) => {
    const storedSites = await listPlaceSites(transaction, batchIds);
    const sites = storedSites.map((site) => ({ ...site, elevationM: null }));
    const elevations = await resolvePlaceElevations(transaction, sites, communes.findLocalities);
    const rows = sites.map(({ id }, index) => ({ id, ...elevations[index] }));
    await updatePlaces(transaction, rows);
  });
}
