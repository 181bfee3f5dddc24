import type { PlaceConditions } from '@vadrouille/domain/api/conditions';
import type { PlaceEntry } from '@vadrouille/domain/offline/archive-format';
import type { TideQuery, TideReport } from '@vadrouille/domain/tides/tide';

import { getParisToday } from '@/services/getParisToday';

/** Null for an archive that predates bulletins. */
export function readSavedConditions({
  bulletinReport,
  tideModel,
  weatherFetchedAt,
}: PlaceEntry): (PlaceConditions & { savedAt: string }) | null {
  if (!bulletinReport) return null;
  return { ...bulletinReport, hasTides: Boolean(tideModel), savedAt: weatherFetchedAt };
}

export async function readSavedTides(
  { tideModel }: PlaceEntry,
  { from = getParisToday(), days }: TideQuery,
): Promise<TideReport | null> {
  if (!tideModel) return null;
  // The predictor and its constituent table are 100 kB, which only offline use needs.
  const { predictTides } = await import('@vadrouille/domain/tides/predict-tides');
  return predictTides(tideModel, from, days);
}
