import { z } from 'zod';

import type { BoundingBox, Coordinates } from './coordinates';

const DECIMAL_PATTERN = String.raw`\s*[-+]?(?:\d+(?:\.\d*)?|\.\d+)(?:[eE][-+]?\d+)?\s*`;
const NUMBER_LIST_MAX_LENGTH = 200;

export const lonSchema = z.number().min(-180).max(180);
export const latSchema = z.number().min(-90).max(90);

/** `format` names the comma-separated numbers, as in "lon,lat". */
function createNumberListSchema(format: string): z.ZodType<unknown, string> {
  const pattern = new RegExp(`^${format.replace(/\w+/g, () => DECIMAL_PATTERN)}$`);
  return z
    .string()
    .max(NUMBER_LIST_MAX_LENGTH)
    .regex(pattern, `expected decimal degrees as "${format}"`)
    .transform((text) => text.split(',').map(Number));
}

/** Parses the query parameter `lon,lat`. */
export const pointQuerySchema = createNumberListSchema('lon,lat')
  .pipe(z.tuple([lonSchema, latSchema]))
  .transform(([lon, lat]): Coordinates => ({ lon, lat }));

/** Parses the query parameter `minLon,minLat,maxLon,maxLat`. */
export const boundingBoxQuerySchema = createNumberListSchema('minLon,minLat,maxLon,maxLat')
  .pipe(z.tuple([lonSchema, latSchema, lonSchema, latSchema]))
  .transform((bbox, context): BoundingBox => {
    const [minLon, minLat, maxLon, maxLat] = bbox;
    if (minLon >= maxLon) {
      context.addIssue(`bbox.minLon (${minLon}) must be less than bbox.maxLon (${maxLon})`);
    }
    if (minLat >= maxLat) {
      context.addIssue(`bbox.minLat (${minLat}) must be less than bbox.maxLat (${maxLat})`);
    }
    return bbox;
  });

export function formatPointQuery({ lon, lat }: Coordinates): string {
  return `${lon},${lat}`;
}
