import { parseGrid } from './parse-grid';
import { MAX_BIT_WIDTH, readBits } from './read-bits';
import {
  assertSectionLength,
  findPackedData,
  findSection,
  type PackedData,
  readMessageLength,
  readSignedInteger,
} from './sections';
import { type CcsdsOptions, unpackCcsds } from './unpack-ccsds';

const PACKING_TEMPLATE = { simple: 0, ccsds: 42 };
const BITMAP_INDICATOR = { present: 0, absent: 255 };
const CCSDS_BLOCK_SIZES = [8, 16, 32, 64];
const CCSDS_PREPROCESSING_FLAG = 0b1000;
/** These flags describe the encoder's input buffer, and do not affect the stream. */
const CCSDS_BYTE_LAYOUT_FLAGS = 0b0110;

/** The number of 1 bits in each byte value. */
const SET_BIT_COUNTS = Uint8Array.from(
  { length: 256 },
  (_, byte) => byte.toString(2).replaceAll('0', '').length,
);

/** A value is `offset + integer * scale`. */
interface Packing {
  valueCount: number;
  bitWidth: number;
  offset: number;
  scale: number;
  ccsds?: CcsdsOptions;
}

function parseCcsdsOptions(section: Buffer, bitWidth: number): CcsdsOptions {
  assertSectionLength(section, 25);
  const flags = section.readUInt8(21);
  const blockSize = section.readUInt8(22);
  const referenceInterval = section.readUInt16BE(23);
  if (
    (flags & ~CCSDS_BYTE_LAYOUT_FLAGS) !== CCSDS_PREPROCESSING_FLAG ||
    !CCSDS_BLOCK_SIZES.includes(blockSize) ||
    referenceInterval === 0
  ) {
    throw new Error(
      `CCSDS options (flags ${flags}, block size ${blockSize}, reference interval ` +
        `${referenceInterval}) are not supported`,
    );
  }
  return { bitWidth, blockSize, referenceInterval };
}

function parsePacking(message: Buffer): Packing {
  const section = findSection(message, 5, 11);
  const template = section.readUInt16BE(9);
  if (!Object.values(PACKING_TEMPLATE).includes(template)) {
    throw new Error(`data representation template 5.${template} is not supported`);
  }
  assertSectionLength(section, 21);
  const bitWidth = section.readUInt8(19);
  if (bitWidth > MAX_BIT_WIDTH) {
    throw new Error(`bits per value (${bitWidth}) exceeds the limit of ${MAX_BIT_WIDTH}`);
  }
  // As in ecCodes, a constant field contains its value with no decimal scaling.
  const decimalScale = bitWidth === 0 ? 1 : 10 ** -readSignedInteger(section, 17, 2);
  const offset = section.readFloatBE(11) * decimalScale;
  const scale = 2 ** readSignedInteger(section, 15, 2) * decimalScale;
  if (!Number.isFinite(offset + scale)) {
    throw new Error(`reference value (${offset}) and scale (${scale}) must be finite`);
  }
  const isCcsds = template === PACKING_TEMPLATE.ccsds && bitWidth > 0;
  const ccsds = isCcsds ? parseCcsdsOptions(section, bitWidth) : undefined;
  return { valueCount: section.readUInt32BE(5), bitWidth, offset, scale, ccsds };
}

function findBitmap(message: Buffer, pointCount: number): Buffer | undefined {
  const section = findSection(message, 6, 6);
  if (section[5] === BITMAP_INDICATOR.absent) return undefined;
  if (section[5] !== BITMAP_INDICATOR.present) {
    throw new Error(`bitmap indicator ${section[5]} is not supported`);
  }
  assertSectionLength(section, 6 + Math.ceil(pointCount / 8));
  return section.subarray(6);
}

/** Returns how many of the first `pointCount` points have a value. */
function countValues(bitmap: Buffer | undefined, pointCount: number): number {
  if (!bitmap) return pointCount;
  const byteCount = pointCount >>> 3;
  let count = SET_BIT_COUNTS[(bitmap[byteCount] ?? 0) >>> (8 - (pointCount & 7))]!;
  for (let index = 0; index < byteCount; index++) count += SET_BIT_COUNTS[bitmap[index]!]!;
  return count;
}

function unpackIntegers(data: PackedData, packing: Packing, count: number): Int32Array {
  const { bitWidth, valueCount, ccsds } = packing;
  if (ccsds) return unpackCcsds(data, ccsds, count);
  if (valueCount * bitWidth > data.bitCount) {
    throw new Error(`section 7 is too short for ${valueCount} values of ${bitWidth} bits`);
  }
  const integers = new Int32Array(count);
  if (bitWidth === 0) return integers;
  for (let index = 0; index < count; index++) {
    integers[index] = readBits(data.view, index * bitWidth, bitWidth);
  }
  return integers;
}

/** Reuses the memory of `integers`. */
function scaleIntegers(integers: Int32Array, { offset, scale }: Packing): Float32Array {
  const values = new Float32Array(integers.buffer, 0, integers.length);
  for (let index = 0; index < values.length; index++) {
    values[index] = offset + integers[index]! * scale;
  }
  return values;
}

function applyBitmap(values: Float32Array, bitmap: Buffer, pointCount: number): Float32Array {
  const points = new Float32Array(pointCount);
  let valueIndex = 0;
  for (let index = 0; index < pointCount; index++) {
    const hasValue = bitmap[index >>> 3]! & (0x80 >>> (index & 7));
    points[index] = hasValue ? values[valueIndex++]! : NaN;
  }
  return points;
}

/**
 * Decodes a GRIB2 message to one value per grid point, in scanning order, with NaN for a masked
 * point. Decoding stops after `maxPointCount` points.
 */
export function decodeValues(message: Buffer, maxPointCount = Infinity): Float32Array {
  const length = readMessageLength(message);
  if (length !== message.length) {
    throw new Error(`truncated or damaged: ${message.length} bytes, expected ${length}`);
  }
  const { columnCount, rowCount } = parseGrid(message);
  const packing = parsePacking(message);
  const bitmap = findBitmap(message, columnCount * rowCount);
  const expectedCount = countValues(bitmap, columnCount * rowCount);
  if (packing.valueCount !== expectedCount) {
    throw new Error(`section 5 declares ${packing.valueCount} values, expected ${expectedCount}`);
  }
  const pointCount = Math.min(columnCount * rowCount, maxPointCount);
  const integers = unpackIntegers(
    findPackedData(message),
    packing,
    countValues(bitmap, pointCount),
  );
  const values = scaleIntegers(integers, packing);
  return bitmap ? applyBitmap(values, bitmap, pointCount) : values;
}

/** Tests from the first sections of a message whether its reference value, the minimum, is 0. */
export function hasZeroMinimum(header: Buffer): boolean {
  return parsePacking(header).offset === 0;
}
