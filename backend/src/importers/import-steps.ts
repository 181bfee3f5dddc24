import { refreshCoast } from '../modules/tiles/refresh-coast';
import { refreshCatalogueWeather } from '../modules/weather/refresh-catalogue-weather';
import { importBoundaries } from './boundaries/import-boundaries';
import { importElevation } from './elevation/import-elevation';
import { importForecast } from './forecast/import-forecast';
import { importGazetteer } from './gazetteer/import-gazetteer';
import { importOsmExtracts } from './osm/import-osm';
import { attachPhotos, importPhotos } from './photos/import-photos';
import type { ImportStep } from './pipeline/import-context';
import { publishCatalogue } from './publishing/publish-catalogue';
import { refreshRoutingGraph } from './routing/refresh-routing-graph';
import { importSourceFiles } from './sources/import-source-files';
import { refreshTrails } from './trails/refresh-trails';

/** The steps of an import, in order. They share one transaction. */
export const IMPORT_STEPS: readonly ImportStep[] = [
  { filePattern: /^(places|trails)\/.+\.((geo)?json|[ct]sv|gpx)(\.gz)?$/i, run: importSourceFiles },
  {
    filePattern: /^boundaries\/(regions|departements|metropole)[^/]*\.(geo)?json(\.gz)?$/i,
    run: importBoundaries,
  },
  { filePattern: /^osm\/.+\.pbf$/i, run: importOsmExtracts },
  // Early, so that the builder's memory is released before the catalogue's merge needs its own.
  { run: refreshRoutingGraph },
  { filePattern: /^gazetteer\/.+\.(zip|txt|txt\.gz)$/i, run: importGazetteer },
  {
    filePattern: /^elevation(\/.+\.(tiff?|hgt|hgt\.zip)|(\/.+)?\/attribution\.txt)$/i,
    run: importElevation,
  },
  { run: refreshCoast },
  { filePattern: /^photos\/(credits\.json|.+\.(jpe?g|png|webp))$/i, run: importPhotos },
  { run: publishCatalogue },
  { run: refreshTrails },
  { run: attachPhotos },
  { filePattern: /^forecast\/.+\.gri?b2?$/i, run: importForecast },
  { run: refreshCatalogueWeather },
];
