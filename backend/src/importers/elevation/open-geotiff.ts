import { stat } from 'node:fs/promises';

import type { GeoTIFFImage } from 'geotiff';

import type { GridAxis, RasterGrid } from '../../geography/raster-grid';
import { getErrorMessage, ImportError } from '../../infrastructure/import-error';
import type { ElevationRaster } from '../../modules/elevation/elevation-raster';

/** EPSG codes of WGS 84, ETRS89 and RGF93 in degrees, which agree within a metre. */
const SUPPORTED_CRS_CODES = [4326, 4979, 4258, 4171, 9777, 9782];

/** Values of GeoTIFF keys. */
const MODEL_TYPE_GEOGRAPHIC = 2;
const RASTER_PIXEL_IS_POINT = 2;
const UNIT_METER = 9001;

const CONVERSION_HINT = 'convert it with "gdalwarp -t_srs EPSG:4326 -r bilinear in.tif out.tif"';

function assertSupportedImage(image: GeoTIFFImage): void {
  const keys = image.getGeoKeys();
  if (!keys) throw new ImportError('not a GeoTIFF: the image has no coordinate system');
  const isGeographic = keys.GTModelTypeGeoKey === MODEL_TYPE_GEOGRAPHIC;
  const code = isGeographic ? keys.GeographicTypeGeoKey : keys.ProjectedCSTypeGeoKey;
  if (!SUPPORTED_CRS_CODES.includes(code)) {
    const name = keys.GTCitationGeoKey ?? keys.PCSCitationGeoKey ?? keys.GeogCitationGeoKey;
    const label = [code && `EPSG:${code}`, name].filter(Boolean).join(', ') || 'unnamed';
    throw new ImportError(`unsupported coordinate system (${label}); ${CONVERSION_HINT}`);
  }
  if ((keys.VerticalUnitsGeoKey ?? UNIT_METER) !== UNIT_METER) {
    throw new ImportError(`the vertical unit (EPSG:${keys.VerticalUnitsGeoKey}) must be the metre`);
  }
  const [bandCount, bitCount] = [image.getSamplesPerPixel(), image.getBitsPerSample()];
  if (bandCount !== 1 || bitCount < 16) {
    throw new ImportError(
      `not an elevation model: ${bandCount} × ${bitCount} bits per pixel, expected one band of ` +
        'at least 16 bits',
    );
  }
}

/** The decoder reads zeros past the end of a file, which would be read as sea level. */
async function assertComplete(image: GeoTIFFImage, fileSize: number): Promise<void> {
  const kind = image.isTiled ? 'Tile' : 'Strip';
  const offsets = (await image.fileDirectory.loadValue(`${kind}Offsets`)) ?? [];
  const byteCounts = (await image.fileDirectory.loadValue(`${kind}ByteCounts`)) ?? [];
  for (let index = 0; index < offsets.length; index++) {
    const endOffset = Number(offsets[index]) + Number(byteCounts[index]);
    if (endOffset > fileSize) {
      throw new ImportError(`truncated GeoTIFF: ${fileSize} bytes, expected at least ${endOffset}`);
    }
  }
}

/** Returns the grid of the pixel centres. */
function readGrid(image: GeoTIFFImage): RasterGrid {
  const matrix = image.fileDirectory.getValue('ModelTransformation');
  if (matrix?.[1] || matrix?.[4]) throw new ImportError(`the grid is rotated; ${CONVERSION_HINT}`);
  // getResolution() negates the row step of a transformation matrix.
  const [lonStep = NaN, latStep = NaN] = matrix ? [matrix[0], matrix[5]] : image.getResolution();
  const [originLon = NaN, originLat = NaN] = image.getOrigin();
  const [originColumn = 0, originRow = 0] = image.fileDirectory.getValue('ModelTiepoint') ?? [];
  const centerOffset = image.getGeoKeys()?.GTRasterTypeGeoKey === RASTER_PIXEL_IS_POINT ? 0 : 0.5;
  const startLon = originLon + (centerOffset - originColumn) * lonStep;
  const startLat = originLat + (centerOffset - originRow) * latStep;
  return {
    lon: { start: startLon, step: lonStep, count: image.getWidth() },
    lat: { start: startLat, step: latStep, count: image.getHeight() },
  };
}

/** Reaches the outer edges of the pixels, so that adjacent files leave no gap. */
function computeExtent({ start, step, count }: GridAxis): [min: number, max: number] {
  const edges = [start - step / 2, start + (count - 0.5) * step];
  return [Math.min(...edges), Math.max(...edges)];
}

async function createRaster(image: GeoTIFFImage, fileSize: number): Promise<ElevationRaster> {
  await assertComplete(image, fileSize);
  assertSupportedImage(image);
  const grid = readGrid(image);
  const [[minLon, maxLon], [minLat, maxLat]] = [computeExtent(grid.lon), computeExtent(grid.lat)];
  const noData = Math.fround(image.getGDALNoData() ?? NaN);
  const metadata = await image.getGDALMetadata(0);
  const [scale, offset] = [Number(metadata?.SCALE ?? 1), Number(metadata?.OFFSET ?? 0)];
  return {
    grid,
    bbox: [minLon, minLat, maxLon, maxLat],
    async readRows(startRow, endRow): Promise<Float32Array> {
      const window = [0, startRow, grid.lon.count, endRow];
      const values = new Float32Array(await image.readRasters({ window, interleave: true }));
      return values.map((value) => (value === noData ? NaN : value * scale + offset));
    },
  };
}

/** Opens a single-band GeoTIFF in degrees. Rows are decoded on demand. */
export async function openGeoTiff(path: string): Promise<ElevationRaster> {
  const { fromFile } = await import('geotiff');
  const file = await fromFile(path).catch((cause: unknown) => {
    throw new ImportError(`not a TIFF file: ${getErrorMessage(cause)}`, { cause });
  });
  async function closeFile(): Promise<void> {
    await file.close();
  }
  try {
    return {
      ...(await createRaster(await file.getImage(), (await stat(path)).size)),
      close: closeFile,
    };
  } catch (cause) {
    await closeFile();
    if (cause instanceof ImportError) throw cause;
    throw new ImportError(`truncated or invalid GeoTIFF: ${getErrorMessage(cause)}`, { cause });
  }
}
