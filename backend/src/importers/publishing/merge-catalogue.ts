import { setImmediate } from 'node:timers/promises';

import type { Geography } from '../../geography/create-geography';
import { METROPOLITAN_BBOX } from '../../geography/is-in-france';
import { listAmenitiesInBox } from '../../modules/amenities/amenities.service';
import { indexOverridesBySourceId } from '../../modules/places/imported-places.service';
import type { CataloguePlace } from '../../modules/places/plan-place-changes';
import { loadGeography } from '../../modules/towns/gazetteer.service';
import { assignBathingFacts } from '../bathing/assign-bathing-facts';
import { readBathingSites } from '../bathing/bathing-sites.repository';
import { buildCatalogue } from '../catalogue/build-catalogue';
import { finishDescriptions } from '../catalogue/text/finish-descriptions';
import { correctElevations } from '../catalogue/corrections/apply-corrections';
import { loadCorrections } from '../corrections/import-corrections';
import { assignElevations } from '../elevation/assign-elevations';
import { listImportedPhotos } from '../photos/imported-photos.repository';
import type { ImportContext } from '../pipeline/import-context';
import { listSourceRecords } from '../sources/source-records.repository';
import { listContributedSourceIds } from './contributed-places.repository';
import { countReadRows } from './count-read-rows';

export interface MergedCatalogue {
  places: CataloguePlace[];
  geography: Geography;
}

/** Rebuilds the catalogue in memory from every stored source record. It writes no place. */
export async function mergeCatalogue(context: ImportContext): Promise<MergedCatalogue> {
  const { transaction, reportProgress, duringMerge } = context;
  const geography = await loadGeography(transaction);
  const photos = await listImportedPhotos(transaction);
  const storedRecords = await listSourceRecords(transaction);
  reportProgress(`Merging ${storedRecords.length} source records`);
  const records = storedRecords.map(({ record }) => record);
  const options = {
    photographedSourceIds: new Set(photos.map((photo) => photo.sourceId)),
    contributedSourceIds: new Set(await listContributedSourceIds(transaction)),
    corrections: await loadCorrections(context, records),
  };
  const [catalogue] = await Promise.all([
    // The merge blocks the event loop, so it starts once the first statement is sent.
    setImmediate().then(() => buildCatalogue(records, geography, options)),
    ...duringMerge.map((runStatement) => runStatement()),
  ]);
  countReadRows(context, storedRecords, catalogue);
  await assignElevations(transaction, catalogue.places, geography);
  correctElevations(catalogue.places, options.corrections);
  assignBathingFacts(catalogue.places, await readBathingSites(transaction));
  const amenities = await listAmenitiesInBox(transaction, METROPOLITAN_BBOX);
  const overridesBySourceId = await indexOverridesBySourceId(transaction);
  finishDescriptions(catalogue.places, { records, amenities, geography, overridesBySourceId });
  return { places: catalogue.places, geography };
}
