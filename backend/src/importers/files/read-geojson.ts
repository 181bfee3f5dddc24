import { JSONParser } from '@streamparser/json';
import { z } from 'zod';

import { ImportError } from '../pipeline/import-error';
import { optionalText, parseOrThrow } from './field-schemas';
import { readText } from './read-text';

const metadataSchema = z.object({
  type: z.enum(['FeatureCollection', 'Feature']),
  attribution: optionalText,
  isSimplified: z.boolean().nullish(),
});
export type GeoJsonMetadata = z.infer<typeof metadataSchema>;

const ROOT_MEMBERS = [...Object.keys(metadataSchema.shape), 'id', 'geometry', 'properties'];

/**
 * Streams a FeatureCollection or a lone Feature, holding one feature at a time.
 * Metadata is returned at the end because JSON members may follow `features`.
 */
export async function readGeoJson(
  path: string,
  onFeature: (feature: unknown, position: string) => void,
): Promise<GeoJsonMetadata> {
  const root: Record<string, unknown> = {};
  let featureCount = 0;
  const parser = new JSONParser({
    paths: ['$.features.*', ...ROOT_MEMBERS.map((member) => `$.${member}`)],
    keepStack: false,
  });
  parser.onValue = ({ key, value, stack }): void => {
    if (stack.length === 1) root[String(key)] = value;
    else onFeature(value, `feature ${++featureCount}`);
  };
  parser.onError = (cause): never => {
    if (cause instanceof ImportError) throw cause;
    throw new ImportError(`invalid JSON after ${featureCount} features: ${cause.message}`);
  };

  for await (const chunk of readText(path)) parser.write(chunk);
  if (!parser.isEnded) {
    throw new ImportError(`truncated JSON: unexpected end of file after ${featureCount} features`);
  }

  const metadata = parseOrThrow(metadataSchema, root, 'not GeoJSON');
  if (metadata.type === 'Feature') onFeature(root, 'feature 1');
  return metadata;
}
