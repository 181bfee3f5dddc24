import { writeFile } from 'node:fs/promises';

export interface Feature {
  geometry: unknown;
  properties: object;
}

export function createPointFeature<Place extends { lon?: number; lat?: number }>({
  lon,
  lat,
  ...properties
}: Place): Feature {
  const hasPosition = lon !== undefined && lat !== undefined;
  return { geometry: hasPosition ? { type: 'Point', coordinates: [lon, lat] } : null, properties };
}

export async function writeFeatureCollection(
  path: string,
  attribution: string,
  features: readonly Feature[],
  precision: { toleranceM?: number } = {},
): Promise<void> {
  const collection = {
    type: 'FeatureCollection',
    attribution,
    ...precision,
    features: features.map((feature) => ({ type: 'Feature', ...feature })),
  };
  await writeFile(path, JSON.stringify(collection));
}
