import { startCoastRefresh } from '../modules/tiles/refresh-coast';
import { importAmenityFiles, refreshAmenities } from './amenities/import-amenities';
import { BATHING_FILE_PATTERN, importBathingFiles } from './bathing/import-bathing';
import { importBoundaries } from './boundaries/import-boundaries';
import { importCommunes } from './boundaries/import-communes';
import { BULLETIN_FILE_PATTERN, importBulletins } from './bulletins/import-bulletins';
import { importCorrections } from './corrections/import-corrections';
import { importElevation } from './elevation/import-elevation';
import { importForecast } from './forecast/import-forecast';
import { importGazetteer } from './gazetteer/import-gazetteer';
import { importOsmExtracts } from './osm/import-osm';
import { importPhotos } from './photos/import-photos';
import type { ImportContext, ImportStep } from './pipeline/import-context';
import { refreshRoutingGraph } from './routing/refresh-routing-graph';
import { importSourceFiles } from './sources/import-source-files';
import { scheduleWayMatching } from './ways/schedule-way-matching';

const SOURCE_FILE_PATTERN = new RegExp(
  String.raw`^(?!${BATHING_FILE_PATTERN.source})(places|trails)/.+\.((geo)?json|[ct]sv|gpx)(\.gz)?$`,
  'i',
);

async function refreshCoast(context: ImportContext): Promise<void> {
  const { transaction, readPaths, reportProgress, duringMerge } = context;
  if (![...readPaths.values()].some((path) => /^osm\//i.test(path))) return;
  const finish = await startCoastRefresh(transaction, () => reportProgress('Building the coast'));
  if (finish) duringMerge.push(finish);
}

/** The steps that read the files, in order. They share one transaction and lock no row of a user. */
export const IMPORT_STEPS: readonly ImportStep[] = [
  { filePattern: SOURCE_FILE_PATTERN, run: importSourceFiles },
  { filePattern: BATHING_FILE_PATTERN, run: importBathingFiles },
  {
    filePattern: /^boundaries\/(regions|departements|metropole)[^/]*\.(geo)?json(\.gz)?$/i,
    run: importBoundaries,
  },
  { filePattern: /^corrections\/.+\.[ct]sv$/i, run: importCorrections },
  { filePattern: /^osm\/.+\.pbf$/i, run: importOsmExtracts },
  // Early, so that the builder's memory is released before the catalogue's merge needs its own.
  { run: refreshRoutingGraph },
  { run: scheduleWayMatching },
  { filePattern: /^boundaries\/communes[^/]*\.(geo)?json(\.gz)?$/i, run: importCommunes },
  { filePattern: /^amenities\/.+\.((geo)?json|[ct]sv)(\.gz)?$/i, run: importAmenityFiles },
  { run: refreshAmenities },
  { filePattern: /^gazetteer\/.+\.(zip|txt|txt\.gz)$/i, run: importGazetteer },
  {
    filePattern: /^elevation(\/.+\.(tiff?|hgt|hgt\.zip)|(\/.+)?\/attribution\.txt)$/i,
    run: importElevation,
  },
  { run: refreshCoast },
  { filePattern: /^photos\/(credits\.json|.+\.(jpe?g|png|webp))$/i, run: importPhotos },
  { filePattern: /^forecast\/.+\.gri?b2?$/i, run: importForecast },
  { filePattern: BULLETIN_FILE_PATTERN, run: importBulletins },
];
