import { isDeepStrictEqual } from 'node:util';

import type { Database } from '../../infrastructure/database/database';
import { findCoastalCorrection } from '../elevation/elevation.service';
import {
  listCoastDependentSites,
  listMarketRows,
  saveDerivedColumns,
} from './derived-columns.repository';
import { deriveMarketSchedule, listMarketWeekdays } from './market-schedule';

/** Recomputes the market days of `placeIds`, or of every place. Call it after a change of name. */
export async function refreshMarketSchedules(
  database: Database,
  placeIds?: readonly string[],
): Promise<void> {
  for (const row of await listMarketRows(database, placeIds)) {
    const columns = {
      marketWeekdays: listMarketWeekdays(row),
      marketSchedule: deriveMarketSchedule(row),
    };
    if (isDeepStrictEqual(row, { ...row, ...columns })) continue;
    await saveDerivedColumns(database, row.id, columns);
  }
}

/** Corrects the stored elevations that the coastline contradicts. */
export async function refreshCoastalElevations(database: Database): Promise<void> {
  for (const site of await listCoastDependentSites(database)) {
    const elevation = await findCoastalCorrection(database, site);
    if (elevation) await saveDerivedColumns(database, site.id, elevation);
  }
}
