import type { Geography } from '../../geography/create-geography';
import type { Database } from '../../infrastructure/database/database';
import { listPinnedPlaceIds, listPlaceAreas } from './place-areas.repository';
import { addPlaceOverrides } from './imported-places.repository';
import { writePlaceBatches } from './place-batches.service';
import { updatePlace } from './place-editing.repository';
import { refreshSearchData } from './place-editing.service';

/** Applies newly imported outlines and towns to the places that a user or a moderator positioned. */
export async function updatePinnedAreas(database: Database, geography: Geography): Promise<void> {
  const placeIds = await listPinnedPlaceIds(database);
  await writePlaceBatches(database, placeIds, async (transaction, batchIds) => {
    for (const place of await listPlaceAreas(transaction, batchIds)) {
      const areas = geography.findAreas(place);
      const columns = Object.keys(areas) as (keyof typeof areas)[];
      if (columns.some((column) => place[column] !== areas[column])) {
        await updatePlace(transaction, place.id, areas);
        await refreshSearchData(transaction, place.id);
      }
      if (place.source === 'catalogue') await addPlaceOverrides(transaction, place.id, areas);
    }
  });
}
