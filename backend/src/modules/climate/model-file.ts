import { gunzipSync, gzipSync } from 'node:zlib';

import type { ClimateModel } from './evaluate-model';
import type { Layer } from './layer';

// The file is gzipped. It has one line of JSON, which is the model without its values, then each
// layer: the differences between successive nodes, as all their low bytes and all their high bytes.

const FORMAT_VERSION = 2;

/** Added to each difference, so that a small one of either sign has a high byte of 0. */
const DIFFERENCE_BIAS = 128;

/** In the order of the header. */
function listLayers({ relief, variables }: ClimateModel): Layer[] {
  return [relief, ...Object.values(variables)].flatMap((group) => Object.values(group).flat());
}

function encodeValues({ values, channelCount }: Layer): Uint8Array {
  const bytes = new Uint8Array(2 * values.length);
  values.forEach((value, index) => {
    const difference = value - (values[index - channelCount] ?? 0) + DIFFERENCE_BIAS;
    bytes[index] = difference;
    bytes[values.length + index] = difference >> 8;
  });
  return bytes;
}

function decodeValues(bytes: Uint8Array, channelCount: number): Int16Array {
  const values = new Int16Array(bytes.length / 2);
  for (let index = 0; index < values.length; index++) {
    const difference = (bytes[index] as number) | ((bytes[values.length + index] as number) << 8);
    const previous = index < channelCount ? 0 : (values[index - channelCount] as number);
    values[index] = previous + difference - DIFFERENCE_BIAS;
  }
  return values;
}

export function encodeClimateModel(model: ClimateModel): Buffer {
  const header = JSON.stringify({ version: FORMAT_VERSION, ...model }, (key, value: unknown) =>
    key === 'values' ? undefined : value,
  );
  const layers = listLayers(model).map(encodeValues);
  return gzipSync(Buffer.concat([Buffer.from(`${header}\n`), ...layers]));
}

export function decodeClimateModel(file: Uint8Array): ClimateModel {
  const bytes = gunzipSync(file);
  let offset = bytes.indexOf('\n') + 1;
  const header = JSON.parse(bytes.toString('utf8', 0, offset));
  const { version, ...model } = header as ClimateModel & { version: number };
  if (version !== FORMAT_VERSION) {
    throw new Error(
      `The climate model's format version (${version}) must be ${FORMAT_VERSION}. ` +
        'Run "npm run data:climate" again, with --relief.',
    );
  }
  for (const layer of listLayers(model)) {
    const byteCount = 2 * layer.channelCount * layer.grid.lon.count * layer.grid.lat.count;
    layer.values = decodeValues(bytes.subarray(offset, offset + byteCount), layer.channelCount);
    offset += byteCount;
  }
  return model;
}
