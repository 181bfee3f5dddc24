import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import type { PlaceSummary } from '@vadrouille/domain/places/place';

import type { Database } from '../../infrastructure/database/database';
import { listSummaryRows } from './nearby-mix.repository';
import { convertSummaryRow } from './place-page';

/** Lists the places of `placeIds` with their weather, in no particular order. */
export async function listPlaceSummaries(
  database: Database,
  placeIds: readonly string[],
  { today, origin }: { today: string; origin?: Coordinates },
): Promise<PlaceSummary[]> {
  const rows = await listSummaryRows(database, placeIds, { today, rowCount: placeIds.length });
  return rows.map((row) => convertSummaryRow(row, origin));
}
