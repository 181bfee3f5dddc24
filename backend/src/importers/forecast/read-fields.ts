import { open, stat } from 'node:fs/promises';

import type { ByteRange } from '../../infrastructure/download/download-client';
import { nameFileInErrors } from '../../infrastructure/import-error';
import type { DataFile } from '../pipeline/data-directory';
import type { GridCrop } from './crop-grid';
import { type FieldIdentity, identifyField, VARIABLE_RANGES } from './forecast-variables';
import { decodeValues, hasZeroMinimum } from './grib/decode-values';
import { type GribGrid, parseGrid } from './grib/parse-grid';
import { createMessageError, scanMessages } from './grib/scan-messages';

/** A message that the forecast uses. Its values stay on disk until `readFieldValues`. */
export interface Field extends FieldIdentity {
  grid: GribGrid;
  file: DataFile;
  range: ByteRange;
}

async function readFileRange(path: string, { offset, length }: ByteRange): Promise<Buffer> {
  const handle = await open(path);
  try {
    const { buffer, bytesRead } = await handle.read(Buffer.allocUnsafe(length), 0, length, offset);
    return buffer.subarray(0, bytesRead);
  } finally {
    await handle.close();
  }
}

/** Step 0 of an IFS run has extremes and gusts of 0, labelled with the interval of a later step. */
function isPlaceholder({ variable, product }: FieldIdentity, header: Buffer): boolean {
  const isExtreme = ['minTemperatureK', 'maxTemperatureK', 'gustKmh'].includes(variable);
  return isExtreme && product.startHour === 0 && hasZeroMinimum(header);
}

export function listFields(file: DataFile): Promise<Field[]> {
  return nameFileInErrors(file.relativePath, async () => {
    const { size } = await stat(file.path);
    return scanMessages(
      { byteCount: size, readRange: (range) => readFileRange(file.path, range) },
      (header, range) => {
        const identity = identifyField(header);
        if (!identity || isPlaceholder(identity, header)) return undefined;
        return { ...identity, grid: parseGrid(header), file, range };
      },
    );
  });
}

function convertPoints(points: Float32Array, field: Field, crop: GridCrop): Float32Array {
  const { variable, unitFactor } = field;
  const { pointIndexes } = crop;
  const [min, max] = VARIABLE_RANGES[variable];
  const values = new Float32Array(pointIndexes.length);
  for (let cell = 0; cell < values.length; cell++) {
    const value = points[pointIndexes[cell]!]! * unitFactor;
    if (value < min || value > max) {
      throw new Error(`${variable} (${value}) must be from ${min} to ${max}`);
    }
    values[cell] = value;
  }
  return values;
}

/** Returns one value per cell of `crop`, in the unit of the variable, with NaN where masked. */
export function readFieldValues(field: Field, crop: GridCrop): Promise<Float32Array> {
  return nameFileInErrors(field.file.relativePath, async () => {
    const message = await readFileRange(field.file.path, field.range);
    try {
      return convertPoints(decodeValues(message, crop.pointCount), field, crop);
    } catch (cause) {
      throw createMessageError(field.range, cause);
    }
  });
}
