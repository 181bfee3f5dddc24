import { createWriteStream } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';

import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import { cross, pairs, range } from 'd3-array';
import pMap from 'p-map';
import { ZipFile } from 'yazl';

import { readFranceOutline } from '../../geography/bundled-geography';
import { METROPOLITAN_BBOX } from '../../geography/is-in-france';
import { listRings } from '../../geography/list-rings';
import { createPolygonIndex } from '../../geography/polygon-index';
import { openZippedHgt } from '../../importers/elevation/open-hgt';
import { type AreaGeometry, areaGeometrySchema } from '../../importers/files/geometry-schemas';
import type { DownloadSource, PlannedFile } from '../pipeline/download-source';
import { planRemoteFile } from '../pipeline/plan-remote-file';
import { fetchRegionOutline, type Region } from './geofabrik';

/** `all` is the whole of France, since hikes are everywhere. */
export const ELEVATION_AREAS = ['all', 'region', 'none'] as const;
export type ElevationArea = (typeof ELEVATION_AREAS)[number];

const DIRECTORY = 'elevation/terrain-tiles';
const PLAN_CONCURRENCY = 4;
const MAX_TILE_BYTE_COUNT = 2 * 3601 ** 2;

const ATTRIBUTION = `Mapzen Terrain Tiles; SRTM and GMTED2010 data courtesy of the U.S. Geological Survey; ETOPO1: NOAA
Produced using Copernicus data and information funded by the European Union - EU-DEM layers
`;

const ATTRIBUTION_FILE: PlannedFile = {
  relativePath: `${DIRECTORY}/attribution.txt`,
  byteCount: 0,
  requestKey: 'attribution',
  validator: ATTRIBUTION,
  createFile: ({ outputPath }) => writeFile(outputPath, ATTRIBUTION),
};

/** Lists the south-west corners of the one-degree tiles that `geometry` may overlap. */
function listTileCorners(geometry: AreaGeometry): Coordinates[] {
  const [minLon, minLat, maxLon, maxLat] = METROPOLITAN_BBOX;
  const polygonIndex = createPolygonIndex([{ geometry }]);
  const edges = listRings(geometry).flatMap((ring) => pairs(ring));
  const overlapsDegree = (start: number, end: number, degree: number): boolean =>
    Math.min(start, end) < degree + 1 && Math.max(start, end) > degree;
  return cross(range(minLon, maxLon), range(minLat, maxLat), (lon, lat) => ({ lon, lat })).filter(
    ({ lon, lat }) =>
      polygonIndex.findContaining({ lon: lon + 0.5, lat: lat + 0.5 }) ??
      edges.some(
        ([start, end]) =>
          overlapsDegree(start[0], end[0], lon) && overlapsDegree(start[1], end[1], lat),
      ),
  );
}

function formatTileName({ lon, lat }: Coordinates): string {
  return `N${lat}${lon < 0 ? 'W' : 'E'}${String(Math.abs(lon)).padStart(3, '0')}`;
}

async function convertGzipToZip(inputPath: string, outputPath: string): Promise<void> {
  const samples = await promisify(gunzip)(await readFile(inputPath), {
    maxOutputLength: MAX_TILE_BYTE_COUNT,
  });
  const archive = new ZipFile();
  archive.addBuffer(samples, basename(outputPath, '.zip'));
  archive.end();
  await pipeline(archive.outputStream, createWriteStream(outputPath));
}

async function verifyTile(path: string): Promise<void> {
  await openZippedHgt(path);
}

function readCountryOutline(): AreaGeometry {
  const coordinates = readFranceOutline().flatMap(({ geometry }) => geometry.coordinates);
  return areaGeometrySchema.parse({ type: 'MultiPolygon', coordinates });
}

/** The Skadi tiles of Mapzen: HGT files of 1 arc second, in WGS 84 degrees. */
function createElevationSource(region?: Region): DownloadSource {
  return {
    name: 'Elevation',
    async planFiles(context) {
      const outline = region ? await fetchRegionOutline(context, region) : readCountryOutline();
      const tileNames = listTileCorners(outline).map(formatTileName);
      const planTile = (name: string): Promise<PlannedFile> =>
        planRemoteFile(context.client, {
          url: `${context.config.TERRAIN_BASE_URL}/${name.slice(0, 3)}/${name}.hgt.gz`,
          relativePath: `${DIRECTORY}/${name}.hgt.zip`,
          convertFile: convertGzipToZip,
          verifyFile: verifyTile,
        });
      const tiles = await pMap(tileNames, planTile, { concurrency: PLAN_CONCURRENCY });
      return [ATTRIBUTION_FILE, ...tiles];
    },
  };
}

export function listElevationSources(area: ElevationArea, region?: Region): DownloadSource[] {
  if (area === 'all') return [createElevationSource()];
  return area === 'region' && region ? [createElevationSource(region)] : [];
}
