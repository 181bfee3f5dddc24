import type { Database } from '../../infrastructure/database/database';
import { runTransaction } from '../../infrastructure/database/transaction';
import { splitBatches } from '../../infrastructure/split-batches';
import {
  deleteOtherRedirects,
  insertImportedPlaces,
  listStoredPlaces,
  saveRedirects,
  updateImportedPlaces,
  withdrawPlaces,
} from './imported-places.repository';
import { BATCH_PLACE_COUNT, writePlaceBatches } from './place-batches.service';
import { refreshPlaceStatistics } from './place-statistics.service';
import { refreshPlaceWeather } from './place-weather.service';
import {
  type CataloguePlace,
  type PlaceChanges,
  type PlaceWrite,
  planPlaceChanges,
} from './plan-place-changes';
import { flushSearchIndexes, indexPlaceWords } from './search-index.repository';

export { indexOverridesBySourceId } from './imported-places.repository';

interface PublicationOptions {
  /** Moves the rows of other modules that reference a merged place. */
  moveMergedContent: (transaction: Database) => Promise<void>;
  reportProgress: (message: string) => void;
}

/** A place and its weather commit together, since a list reads both. */
function writePlaces(
  database: Database,
  writes: readonly PlaceWrite[],
  saveWrites: (transaction: Database, batchWrites: PlaceWrite[]) => Promise<void>,
): Promise<void> {
  const writesById = new Map(writes.map((write) => [write.placeId, write]));
  return writePlaceBatches(database, [...writesById.keys()], async (transaction, batchIds) => {
    const batchWrites = batchIds.map((placeId) => writesById.get(placeId)!);
    await saveWrites(transaction, batchWrites);
    await refreshPlaceWeather(transaction, batchIds);
  });
}

/** A merged place is unpublished in the transaction that redirects its link and moves its content. */
export async function withdrawAndRedirect(
  database: Database,
  { withdrawnIds, redirects }: Pick<PlaceChanges, 'withdrawnIds' | 'redirects'>,
  moveContent: PublicationOptions['moveMergedContent'],
): Promise<void> {
  await deleteOtherRedirects(database, redirects);
  const withdrawnIdSet = new Set(withdrawnIds);
  const redirectsByOldId = new Map(redirects.map((redirect) => [redirect.oldPlaceId, redirect]));
  const placeIds = [...new Set([...withdrawnIds, ...redirectsByOldId.keys()])];
  for (const batchIds of splitBatches(placeIds, BATCH_PLACE_COUNT)) {
    const batchRedirects = batchIds.flatMap((placeId) => redirectsByOldId.get(placeId) ?? []);
    const batchWithdrawnIds = batchIds.filter((placeId) => withdrawnIdSet.has(placeId));
    const successorIds = batchRedirects.map(({ placeId }) => placeId);
    await runTransaction(database, async (transaction) => {
      const hasNewRedirect = await saveRedirects(transaction, batchRedirects);
      if (hasNewRedirect) await moveContent(transaction);
      else if (batchWithdrawnIds.length === 0) return;
      await refreshPlaceStatistics(transaction, [...batchIds, ...successorIds]);
      await withdrawPlaces(transaction, batchWithdrawnIds);
    });
  }
}

/** Writes the `places` that differ from the stored ones, and unpublishes the others. */
export async function publishCatalogue(
  database: Database,
  places: readonly CataloguePlace[],
  { moveMergedContent, reportProgress }: PublicationOptions,
): Promise<PlaceChanges> {
  const changes = planPlaceChanges(places, await listStoredPlaces(database));
  const writtenPlaces = [...changes.added, ...changes.updated].map((write) => write.place);
  // First, because an import that resumes after a crash does not write the same places again.
  reportProgress('Updating the search index');
  await indexPlaceWords(database, writtenPlaces);
  reportProgress(`Writing ${writtenPlaces.length} places`);
  await writePlaces(database, changes.added, insertImportedPlaces);
  await writePlaces(database, changes.updated, updateImportedPlaces);
  await withdrawAndRedirect(database, changes, moveMergedContent);
  await flushSearchIndexes(database);
  return changes;
}
