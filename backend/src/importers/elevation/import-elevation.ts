import { hash } from 'node:crypto';
import { dirname } from 'node:path';
import { text } from 'node:stream/consumers';

import { nameFileInErrors } from '../../infrastructure/import-error';
import type { ElevationRaster } from '../../modules/elevation/elevation-raster';
import { storeRaster } from '../../modules/elevation/store-raster.service';
import { readText } from '../files/read-text';
import type { DataFile } from '../pipeline/data-directory';
import { computeFileHash, importChangedFiles } from '../pipeline/import-changed-files';
import type { ImportContext } from '../pipeline/import-context';
import { openGeoTiff } from './open-geotiff';
import { openHgt, openZippedHgt } from './open-hgt';

/** Neither format names its publisher, so the default lists the usual ones. */
const DEFAULT_ATTRIBUTION =
  'NASA SRTM; IGN RGE ALTI, Licence Ouverte 2.0; Mapzen Terrain Tiles (USGS, NOAA, Copernicus)';

function isAttributionFile({ path }: DataFile): boolean {
  return /\.txt$/i.test(path);
}

async function readAttribution(file: DataFile | undefined): Promise<string> {
  if (!file) return DEFAULT_ATTRIBUTION;
  const content = await nameFileInErrors(file.relativePath, () => text(readText(file.path)));
  const lines = content.split(/[\r\n\0]/).map((line) => line.trim());
  return lines.filter(Boolean).join('\n') || DEFAULT_ATTRIBUTION;
}

function openRaster(path: string): Promise<ElevationRaster> {
  if (/\.zip$/i.test(path)) return openZippedHgt(path);
  return /\.hgt$/i.test(path) ? openHgt(path) : openGeoTiff(path);
}

/** Imports elevation models. An `attribution.txt` credits the models of its directory. */
export function importElevation(context: ImportContext, files: readonly DataFile[]): Promise<void> {
  const attributionFiles = new Map(
    files.filter(isAttributionFile).map((file) => [dirname(file.path), file]),
  );
  const findAttribution = ({ path }: DataFile): Promise<string> =>
    readAttribution(attributionFiles.get(dirname(path)));

  return importChangedFiles(
    context,
    files.filter((file) => !isAttributionFile(file)),
    (file) =>
      nameFileInErrors(file.relativePath, async () => {
        const raster = await openRaster(file.path);
        await storeRaster(context.transaction, file.path, raster).finally(raster.close);
        return { rowCount: raster.grid.lat.count, attribution: await findAttribution(file) };
      }),
    async (file) => hash('sha256', (await computeFileHash(file)) + (await findAttribution(file))),
  );
}
