import { latSchema, lonSchema } from '@vadrouille/domain/geo/geo-query';
import { z } from 'zod';

/** Longitude, latitude, then an optional elevation in metres. */
const positionSchema = z.tuple([lonSchema, latSchema], z.number().nullable());

const lineSchema = z.array(positionSchema).min(2);
const ringsSchema = z
  .array(z.array(positionSchema.transform(([lon, lat]): [number, number] => [lon, lat])).min(4))
  .min(1);

export const lineGeometrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('LineString'), coordinates: lineSchema }),
  z.object({ type: z.literal('MultiLineString'), coordinates: z.array(lineSchema).min(1) }),
]);
export type LineGeometry = z.infer<typeof lineGeometrySchema>;

export const areaGeometrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Polygon'), coordinates: ringsSchema }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(ringsSchema).min(1) }),
]);
export type AreaGeometry = z.infer<typeof areaGeometrySchema>;

export const geometrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Point'), coordinates: positionSchema }),
  ...lineGeometrySchema.options,
  ...areaGeometrySchema.options,
]);
