import type { DownloadConfig } from './download-config';
import type { DownloadSource } from './pipeline/download-source';
import { REFUGES_SOURCE, STATIONS_SOURCE, WATER_AND_TOILETS_SOURCE } from './publishers/amenities';
import { BATHING_RESULTS_SOURCE, BATHING_SITES_SOURCE } from './publishers/bathing-sites';
import { BULLETIN_SOURCES } from './publishers/bulletins';
import { DATATOURISME_SOURCE } from './publishers/datatourisme';
import { listForecastSources } from './publishers/forecast-runs';
import { createOsmSource, type Region } from './publishers/geofabrik';
import { createGeotrekSource } from './publishers/geotrek';
import { IGN_WALKS_SOURCE } from './publishers/ign-walks';
import { MERIMEE_SOURCE } from './publishers/merimee';
import { type ElevationArea, listElevationSources } from './publishers/terrain-tiles';
import { TRAIL_EXPORTS_SOURCE } from './publishers/trail-exports';
import {
  BOUNDARIES_SOURCE,
  COMMUNES_SOURCE,
  GEONAMES_SOURCE,
  MUSEOFILE_SOURCE,
} from './publishers/verbatim-files';
import { createPhotoSource } from './wikimedia/photo-source';
import { createWikidataSource } from './wikimedia/wikidata-source';

export interface SourceSelection {
  articleCount: number;
  photoCount: number;
  region?: Region;
  hasForecast?: boolean;
  elevationArea?: ElevationArea;
}

/** The sources of a download, in order. The two of Wikimedia take hours, so they come last. */
export function listSources(
  config: DownloadConfig,
  { articleCount, photoCount, region, elevationArea = 'all', hasForecast }: SourceSelection,
): DownloadSource[] {
  return [
    BOUNDARIES_SOURCE,
    COMMUNES_SOURCE,
    GEONAMES_SOURCE,
    MUSEOFILE_SOURCE,
    MERIMEE_SOURCE,
    DATATOURISME_SOURCE,
    BATHING_SITES_SOURCE,
    IGN_WALKS_SOURCE,
    TRAIL_EXPORTS_SOURCE,
    BATHING_RESULTS_SOURCE,
    STATIONS_SOURCE,
    REFUGES_SOURCE,
    WATER_AND_TOILETS_SOURCE,
    ...config.GEOTREK_FEEDS.map(createGeotrekSource),
    ...BULLETIN_SOURCES,
    ...(hasForecast ? listForecastSources(config) : []),
    ...(region ? [createOsmSource(region)] : []),
    ...listElevationSources(elevationArea, region),
    createWikidataSource(articleCount),
    ...(photoCount > 0 ? [createPhotoSource(photoCount)] : []),
  ];
}
