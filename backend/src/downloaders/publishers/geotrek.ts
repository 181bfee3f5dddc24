import { normalizeSearchText } from '@vadrouille/domain/search/normalize-search-text';
import { z } from 'zod';

import type { DownloadClient } from '../../infrastructure/download/download-client';
import type { GeotrekFeed } from '../download-config';
import type { DownloadSource } from '../pipeline/download-source';
import { fetchResponse } from '../pipeline/fetch-response';
import { verifySourceFile } from '../pipeline/verify-source-file';
import { writeFeatureCollection } from '../pipeline/write-geojson';

const PAGE_SIZE = 50;
const ESTIMATED_BYTE_COUNT = 15e6;

/** Geotrek publishes the surveyed lines, whose points are far apart only on straight ways. */
export const GEOTREK_PRECISION = { toleranceM: 5 };

/** Each publisher names its own activities. Matches normalized text. */
const WALKING_PRACTICE = /\b(?:pieds?|pedestres?)\b|^sentiers? |^(?:trail|rando|randonnees?)$/;

/** The field of the API for each property of the national trail schema. */
const FIELDS_BY_PROPERTY = {
  id_local: 'id',
  nom_itineraire: 'name',
  presentation: 'ambiance',
  presentation_courte: 'description_teaser',
  duree: 'duration',
  denivele_positif: 'ascent',
  denivele_negatif: 'descent',
  altitude_min: 'min_elevation',
  altitude_max: 'max_elevation',
};

// The import validates the other fields, and skips an invalid trail.
const objectSchema = z.looseObject({ id: z.int() });
const pageSchema = z.object({ results: z.array(objectSchema).min(1) });
type ApiObject = z.infer<typeof objectSchema>;

/**
 * Pages are ordered by a name that is not unique, so they can repeat one row and omit another. The
 * unpaged list of ids reveals the omitted rows, which are fetched one by one.
 */
async function fetchAllPages(
  client: DownloadClient,
  url: string,
  filters: Record<string, string> = {},
): Promise<Map<unknown, ApiObject>> {
  const parameters = { format: 'json', language: 'fr', ...filters };
  const listedObjects = await fetchResponse(client, {
    url,
    parameters: { ...parameters, fields: 'id', no_page: 'true' },
    schema: z.array(objectSchema),
  });
  const objectsById = new Map<unknown, ApiObject>();
  for (let pageIndex = 0; pageIndex * PAGE_SIZE < listedObjects.length; pageIndex++) {
    const { results } = await fetchResponse(client, {
      url,
      parameters: { ...parameters, page: String(pageIndex + 1), page_size: String(PAGE_SIZE) },
      schema: pageSchema,
    });
    for (const object of results) objectsById.set(object.id, object);
  }
  for (const { id } of listedObjects.filter(({ id }) => !objectsById.has(id))) {
    const request = { url: `${url}${id}/`, parameters, schema: objectSchema };
    objectsById.set(id, await fetchResponse(client, request));
  }
  return objectsById;
}

/** Writes the walks of a feed in the national trail schema. */
async function writeTrails(client: DownloadClient, feed: GeotrekFeed, path: string): Promise<void> {
  const practices = await fetchAllPages(client, `${feed.apiUrl}/trek_practice/`);
  const walkingIds = [...practices.values()]
    .filter(({ name }) => WALKING_PRACTICE.test(normalizeSearchText(String(name))))
    .map(({ id }) => id);
  if (walkingIds.length === 0) throw new Error('trek_practice lists no walking activity');

  const difficulties = await fetchAllPages(client, `${feed.apiUrl}/trek_difficulty/`);
  const treks = await fetchAllPages(client, `${feed.apiUrl}/trek/`, {
    practices: walkingIds.join(),
    fields: [...Object.values(FIELDS_BY_PROPERTY), 'difficulty', 'geometry', 'published'].join(),
  });
  const features = [...treks.values()]
    .sort((left, right) => left.id - right.id)
    .filter((trek) => trek.published !== false)
    .map((trek) => ({
      geometry: trek.geometry,
      properties: {
        ...Object.fromEntries(
          Object.entries(FIELDS_BY_PROPERTY).map(([property, field]) => [property, trek[field]]),
        ),
        producteur: feed.publisher,
        pratique: 'pédestre',
        difficulte: difficulties.get(trek.difficulty)?.label,
      },
    }));
  await writeFeatureCollection(path, feed.license, features, GEOTREK_PRECISION);
}

export function createGeotrekSource(feed: GeotrekFeed): DownloadSource {
  return {
    name: `Trails of ${feed.publisher}`,
    planFiles: async ({ client }) => [
      {
        relativePath: `trails/geotrek-${feed.id}.geojson`,
        byteCount: ESTIMATED_BYTE_COUNT,
        isSizeEstimated: true,
        requestKey: `${new URL(feed.apiUrl).host} ${feed.publisher} ${feed.license}`,
        async createFile({ outputPath }): Promise<number> {
          await writeTrails(client, feed, outputPath);
          return verifySourceFile(outputPath);
        },
      },
    ],
  };
}
