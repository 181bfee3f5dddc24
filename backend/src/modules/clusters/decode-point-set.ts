import { createPointSet, type PointSet } from '@vadrouille/domain/map/point-set';

/** Byte offsets in a record of `readPointRecords`. */
const RECORD = { lon: 0, lat: 8, weatherScore: 16, id: 18, length: 34 } as const;

export function decodePointSet(records: Buffer): PointSet {
  const view = new DataView(records.buffer, records.byteOffset, records.length);
  return createPointSet(
    records.length / RECORD.length,
    (index) => ({
      lon: view.getFloat64(index * RECORD.length + RECORD.lon),
      lat: view.getFloat64(index * RECORD.length + RECORD.lat),
      weatherScore: view.getInt16(index * RECORD.length + RECORD.weatherScore),
    }),
    (index) =>
      records
        .toString('hex', index * RECORD.length + RECORD.id, (index + 1) * RECORD.length)
        .replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-'),
  );
}
