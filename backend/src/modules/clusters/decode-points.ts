import type { PointSource } from '@vadrouille/domain/map/point-tree';

/** Byte offsets in a record of `readPoints`. */
const RECORD = { lon: 0, lat: 8, weatherScore: 16, id: 18, length: 34 } as const;

export function decodePoints(records: Buffer): PointSource {
  const view = new DataView(records.buffer, records.byteOffset, records.length);
  return {
    pointCount: records.length / RECORD.length,
    getPoint: (index) => ({
      lon: view.getFloat64(index * RECORD.length + RECORD.lon),
      lat: view.getFloat64(index * RECORD.length + RECORD.lat),
      weatherScore: view.getInt16(index * RECORD.length + RECORD.weatherScore),
    }),
    getId: (index) =>
      records
        .toString('hex', index * RECORD.length + RECORD.id, (index + 1) * RECORD.length)
        .replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-'),
  };
}
