import { z } from 'zod';

import { getErrorMessage, ImportError } from '../../infrastructure/import-error';
import { createFeatureSplitter } from './feature-splitter';
import { optionalText, parseOrThrow } from './field-schemas';
import { readText } from './read-text';

const metadataSchema = z.object({
  type: z.enum(['FeatureCollection', 'Feature']),
  attribution: optionalText,
  isSimplified: z.boolean().nullish(),
  toleranceM: z.number().nonnegative().nullish(),
});
export type GeoJsonMetadata = z.infer<typeof metadataSchema>;

function parseJson(text: string, position: string): unknown {
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new ImportError(`invalid JSON in ${position}: ${getErrorMessage(cause)}`, { cause });
  }
}

/**
 * Streams a FeatureCollection or a single Feature, buffering one feature at a time.
 * Metadata is returned at the end because JSON members may follow `features`.
 */
export async function readGeoJson(
  path: string,
  onFeature: (feature: unknown, position: string) => void,
): Promise<GeoJsonMetadata> {
  let featureCount = 0;
  const splitter = createFeatureSplitter((text) => {
    const position = `feature ${++featureCount}`;
    onFeature(parseJson(text, position), position);
  });
  for await (const chunk of readText(path)) splitter.write(chunk);

  const rootText = splitter.end();
  if (rootText === null) {
    throw new ImportError(
      `truncated JSON: a bracket or quote is still open after ${featureCount} complete features`,
    );
  }
  if (!rootText.trim()) throw new ImportError('the file is empty');
  const root = parseJson(rootText, 'the root value');
  const metadata = parseOrThrow(metadataSchema, root, 'not GeoJSON');
  if (metadata.type === 'Feature') onFeature(root, 'feature 1');
  return metadata;
}
