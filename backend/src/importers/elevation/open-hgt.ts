import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { crc32 } from 'node:zlib';

import yauzl from 'yauzl';

import { ImportError } from '../../infrastructure/import-error';
import type { ElevationRaster } from '../../modules/elevation/elevation-raster';

/** Samples per side of a tile of 3 and of 1 arc seconds. */
const SIDE_SAMPLE_COUNTS = [1201, 3601];

function getSideSampleCount(byteCount: number): number {
  const sampleCount = SIDE_SAMPLE_COUNTS.find((count) => 2 * count ** 2 === byteCount);
  if (sampleCount) return sampleCount;
  const expected = SIDE_SAMPLE_COUNTS.map((count) => 2 * count ** 2).join(' or ');
  throw new ImportError(`truncated or not an HGT tile: ${byteCount} bytes, expected ${expected}`);
}

/** A tile is one square degree of big-endian rows from north to south, named by its SW corner. */
function parseHgt(fileName: string, bytes: Buffer): ElevationRaster {
  const match = /^([NS])(\d{2})([EW])(\d{3})(?!\d)/.exec(basename(fileName).toUpperCase());
  if (!match) {
    throw new ImportError(
      `the name "${basename(fileName)}" must start with the south-west corner, as in N45E006.hgt`,
    );
  }
  const minLat = Number(match[2]) * (match[1] === 'S' ? -1 : 1);
  const minLon = Number(match[4]) * (match[3] === 'W' ? -1 : 1);
  const count = getSideSampleCount(bytes.length);
  const step = 1 / (count - 1);
  return {
    grid: { lon: { start: minLon, step, count }, lat: { start: minLat + 1, step: -step, count } },
    bbox: [minLon, minLat, minLon + 1, minLat + 1],
    async readRows(startRow, endRow): Promise<Float32Array> {
      const view = new DataView(bytes.buffer, bytes.byteOffset + 2 * startRow * count);
      const rows = new Float32Array((endRow - startRow) * count);
      for (let index = 0; index < rows.length; index++) rows[index] = view.getInt16(2 * index);
      return rows;
    },
  };
}

export async function openHgt(path: string): Promise<ElevationRaster> {
  getSideSampleCount((await stat(path)).size);
  return parseHgt(path, await readFile(path));
}

export async function openZippedHgt(path: string): Promise<ElevationRaster> {
  const archive = await yauzl.openPromise(path);
  let raster: ElevationRaster | undefined;
  for await (const entry of archive.eachEntry()) {
    if (!/(^|\/)[^./][^/]*\.hgt$/i.test(entry.fileName)) continue;
    if (raster) throw new ImportError('the archive contains several .hgt files; unzip it first');
    getSideSampleCount(entry.uncompressedSize);
    const bytes = await buffer(await archive.openReadStreamPromise(entry));
    if (crc32(bytes) !== entry.crc32) {
      throw new ImportError(`damaged archive: the CRC-32 of ${entry.fileName} does not match`);
    }
    raster = parseHgt(entry.fileName, bytes);
  }
  if (!raster) throw new ImportError('the archive contains no .hgt file');
  return raster;
}
