import type { GribGrid } from '@vadrouille/backend/importers/forecast/grib/parse-grid';
import type { GribProduct } from '@vadrouille/backend/importers/forecast/grib/parse-product';
import { HOUR_MS } from '@vadrouille/domain/units/durations';

const BIT_WIDTH = 16;
const MISSING = 0xff;
const HOUR_UNIT = 1;

/** Encodes a big-endian integer in sign-and-magnitude form. */
function encodeInteger(value: number, byteCount: number): number[] {
  const bytes = Buffer.alloc(byteCount);
  bytes.writeUIntBE(Math.abs(value) + (value < 0 ? 2 ** (byteCount * 8 - 1) : 0), 0, byteCount);
  return [...bytes];
}

function encodeDegrees(...angles: number[]): number[] {
  return angles.flatMap((degrees) => encodeInteger(Math.round(degrees * 1e6), 4));
}

function encodeTime(time: Date): number[] {
  const [year = 0, ...otherParts] = time.toISOString().split(/\D/, 6).map(Number);
  return [...encodeInteger(year, 2), ...otherParts];
}

function encodeSection(number: number, fields: (number | number[])[], data = Buffer.of()): Buffer {
  const bytes = fields.flat();
  const length = encodeInteger(5 + bytes.length + data.length, 4);
  return Buffer.concat([Buffer.from([...length, number, ...bytes]), data]);
}

function encodeIdentification({ center, referenceTime, productionStatus }: GribProduct): Buffer {
  const subcenterAndTableVersions = [0, 0, 28, 0];
  // The values 1 mean "start of forecast" and "forecast product".
  const timeAndStatus = [1, ...encodeTime(referenceTime), productionStatus, 1];
  return encodeSection(1, [encodeInteger(center, 2), subcenterAndTableVersions, timeAndStatus]);
}

/** Template 3.0. */
function encodeGrid(grid: GribGrid): Buffer {
  const { columnCount, rowCount, firstLon, firstLat, lonStep, latStep } = grid;
  const lastLon = firstLon + (columnCount - 1) * lonStep;
  const sphericalEarth = [6, ...Buffer.alloc(15, MISSING)];
  const basicAngle = [...Buffer.alloc(4), ...Buffer.alloc(4, MISSING)];
  const incrementFlags = 0x30;
  return encodeSection(3, [
    [0, ...encodeInteger(columnCount * rowCount, 4), ...Buffer.alloc(4)],
    sphericalEarth,
    encodeInteger(columnCount, 4),
    encodeInteger(rowCount, 4),
    basicAngle,
    encodeDegrees(firstLat, (firstLon + 360) % 360),
    incrementFlags,
    encodeDegrees(firstLat + (rowCount - 1) * latStep, (lastLon + 360) % 360),
    encodeDegrees(lonStep, Math.abs(latStep)),
    latStep > 0 ? 0x40 : 0,
  ]);
}

/** Template 4.0, or 4.8 for a statistic. */
function encodeProduct(product: GribProduct): Buffer {
  const { referenceTime, statistic, startHour, endHour } = product;
  const fields = [
    encodeInteger(statistic === null ? 0 : 8, 4),
    product.parameter.split('/').slice(1).map(Number),
    [2, 0, product.generatingProcess, 0, 0, 0],
    [HOUR_UNIT, ...encodeInteger(startHour, 4)],
    [product.surfaceType, 0, ...encodeInteger(product.level, 4)],
    [...Buffer.alloc(6, MISSING)],
  ];
  if (statistic === null) return encodeSection(4, fields);
  return encodeSection(4, [
    ...fields,
    encodeTime(new Date(referenceTime.getTime() + endHour * HOUR_MS)),
    [1, ...Buffer.alloc(4), statistic, 2],
    [HOUR_UNIT, ...encodeInteger(endHour - startHour, 4)],
    [MISSING, ...Buffer.alloc(4)],
  ]);
}

function encodeBitmap(values: Float32Array): Buffer {
  const bitmap = Buffer.alloc(Math.ceil(values.length / 8));
  values.forEach((value, index) => {
    if (!Number.isNaN(value)) bitmap[index >> 3]! |= 0x80 >> (index & 7);
  });
  return encodeSection(6, [0], bitmap);
}

/** Sections 5 to 7, with template 5.0. */
function encodeValues(values: Float32Array): Buffer[] {
  const unmasked = values.includes(NaN) ? values.filter((value) => !Number.isNaN(value)) : values;
  const min = unmasked.reduce((left, right) => Math.min(left, right));
  const max = unmasked.reduce((left, right) => Math.max(left, right));
  const binaryScale = max > min ? Math.ceil(Math.log2((max - min) / (2 ** BIT_WIDTH - 1))) : 0;
  const scale = 2 ** binaryScale;
  const integers = new Uint16Array(unmasked.map((value) => Math.round((value - min) / scale)));
  const referenceValue = Buffer.alloc(4);
  referenceValue.writeFloatBE(min);
  return [
    encodeSection(5, [
      [...encodeInteger(unmasked.length, 4), 0, 0],
      [...referenceValue, ...encodeInteger(binaryScale, 2), 0, 0, BIT_WIDTH, 0],
    ]),
    unmasked === values ? encodeSection(6, [MISSING]) : encodeBitmap(values),
    encodeSection(7, [], Buffer.from(integers.buffer).swap16()),
  ];
}

/** Encodes a GRIB2 message with simple packing. A NaN in `values` is a masked point. */
export function encodeMessage(product: GribProduct, grid: GribGrid, values: Float32Array): Buffer {
  const body = Buffer.concat([
    encodeIdentification(product),
    encodeGrid(grid),
    encodeProduct(product),
    ...encodeValues(values),
    Buffer.from('7777'),
  ]);
  const indicator = Buffer.alloc(16);
  indicator.write('GRIB');
  indicator.set([Number.parseInt(product.parameter, 10), 2], 6);
  indicator.writeBigUInt64BE(BigInt(indicator.length + body.length), 8);
  return Buffer.concat([indicator, body]);
}
