import { setImmediate } from 'node:timers/promises';

import { createGeography } from '../../geography/create-geography';
import { indexPlaceWords } from '../../modules/places/search-index.repository';
import { listBoundaries } from '../boundaries/boundaries.repository';
import { buildCatalogue } from '../catalogue/build-catalogue';
import type { CataloguePlace } from '../catalogue/catalogue-place';
import { assignElevations, updateCommunityElevations } from '../elevation/assign-elevations';
import { listGazetteerEntries } from '../gazetteer/gazetteer.repository';
import { listImportedPhotos } from '../photos/imported-photos.repository';
import type { ImportContext } from '../pipeline/import-context';
import { listSourceRecords } from '../sources/source-records.repository';
import { countReadRows } from './count-read-rows';
import { applyPlaceChanges, listHeldPlaces } from './imported-places.repository';
import { applyRedirects } from './place-redirects.repository';
import { planPlaceChanges } from './plan-place-changes';

async function mergeHeldRecords(context: ImportContext): Promise<CataloguePlace[]> {
  const { transaction, reportProgress, duringMerge } = context;
  const geography = createGeography({
    gazetteer: await listGazetteerEntries(transaction),
    departments: await listBoundaries(transaction, 'department'),
    regions: await listBoundaries(transaction, 'region'),
  });
  const photos = await listImportedPhotos(transaction);
  const storedRecords = await listSourceRecords(transaction);
  reportProgress(`Merging ${storedRecords.length} source records`);
  const records = storedRecords.map(({ record }) => record);
  const photographedSourceIds = new Set(photos.map((photo) => photo.sourceId));
  const [catalogue] = await Promise.all([
    // The merge blocks the event loop, so it starts once the first statement is sent.
    setImmediate().then(() => buildCatalogue(records, geography, photographedSourceIds)),
    ...duringMerge.map((runStatement) => runStatement()),
  ]);
  countReadRows(context, storedRecords, catalogue);
  await assignElevations(transaction, catalogue.places, geography);
  await updateCommunityElevations(transaction, geography);
  return catalogue.places;
}

/** Rebuilds the catalogue from every held source record, and writes the places that differ. */
export async function publishCatalogue(context: ImportContext): Promise<void> {
  const { transaction, readPaths, summary, reportProgress } = context;
  if (readPaths.size === 0) return;

  const places = await mergeHeldRecords(context);
  const changes = planPlaceChanges(places, await listHeldPlaces(transaction));
  const writtenPlaces = [...changes.added, ...changes.updated].map((write) => write.place);
  reportProgress(`Writing ${writtenPlaces.length} places`);
  await applyPlaceChanges(transaction, changes);
  await applyRedirects(transaction, changes.redirects);
  reportProgress('Updating the search index');
  await indexPlaceWords(transaction, writtenPlaces);

  summary.addedPlaceCount = changes.added.length;
  summary.updatedPlaceCount = changes.updated.length;
  summary.withdrawnPlaceCount = changes.withdrawnIds.length;
}
