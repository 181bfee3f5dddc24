import { hash } from 'node:crypto';

import type { Amenity, AmenityKind } from '@vadrouille/domain/amenities/amenity';
import type { BoundingBox } from '@vadrouille/domain/geo/coordinates';
import { cross, range } from 'd3-array';
import { z } from 'zod';

import { isInFrance, METROPOLITAN_BBOX } from '../../geography/is-in-france';
import { convertOsmAmenity, findAmenityKind } from '../../importers/amenities/convert-osm-amenity';
import { parseAmenityFile } from '../../importers/amenities/parse-amenity-file';
import { OSM_ATTRIBUTION } from '../../importers/osm/import-osm';
import type { DownloadSource, PlannedFile, Staging } from '../pipeline/download-source';
import { fetchResponse } from '../pipeline/fetch-response';
import { planRemoteFile } from '../pipeline/plan-remote-file';
import { createPointFeature, writeFeatureCollection } from '../pipeline/write-geojson';

async function verifyAmenityFile(path: string): Promise<number> {
  return (await parseAmenityFile(path)).amenities.length;
}

interface AmenityRequest {
  url: string;
  relativePath: string;
  attribution: string;
  fetchAmenities: (staging: Staging) => Promise<Amenity[]>;
}

function planAmenityFile({
  url,
  relativePath,
  attribution,
  fetchAmenities,
}: AmenityRequest): PlannedFile {
  return {
    relativePath,
    requestKey: hash('sha256', url),
    async createFile(staging) {
      const features = (await fetchAmenities(staging)).map(({ websiteUrl, ...amenity }) =>
        createPointFeature({ ...amenity, website: websiteUrl }),
      );
      await writeFeatureCollection(staging.outputPath, attribution, features);
      return verifyAmenityFile(staging.outputPath);
    },
  };
}

export const STATIONS_SOURCE: DownloadSource = {
  name: 'SNCF stations',
  planFiles: async ({ client, config }) => [
    await planRemoteFile(client, {
      url: `${config.SNCF_API_URL}/catalog/datasets/gares-de-voyageurs/exports/csv?use_labels=true`,
      relativePath: 'amenities/stations.csv',
      verifyFile: verifyAmenityFile,
    }),
  ],
};

const REFUGE_KINDS = new Map<string, AmenityKind>([
  ['cabane non gardée', 'shelter'],
  ['refuge gardé', 'hut'],
  ["gîte d'étape", 'hut'],
  ["point d'eau", 'water'],
]);
const UNUSABLE_STATE = /ferm|détruit|tari/i;

const optionalNumber = z.coerce.number().optional().catch(undefined);

const refugeSchema = z.object({
  geometry: z.object({ coordinates: z.tuple([z.number(), z.number()], z.unknown()) }),
  properties: z.object({
    id: z.union([z.number(), z.string()]),
    nom: z.string().nullish(),
    lien: z.string().nullish(),
    type: z.object({ valeur: z.string() }),
    coord: z.object({ alt: optionalNumber }).nullish(),
    places: z.object({ valeur: optionalNumber }).nullish(),
    etat: z.object({ valeur: z.string().nullish() }).nullish(),
  }),
});

/** The site does not state whether water is drinkable. It writes 0 for an unknown number. */
function convertRefuge({ geometry, properties }: z.infer<typeof refugeSchema>): Amenity[] {
  const kind = REFUGE_KINDS.get(properties.type.valeur);
  const [lon, lat] = geometry.coordinates;
  if (!kind || UNUSABLE_STATE.test(properties.etat?.valeur ?? '') || !isInFrance({ lon, lat }))
    return [];
  return [
    {
      id: `refuges-info:${properties.id}`,
      kind,
      lon,
      lat,
      name: properties.nom ?? undefined,
      capacity: properties.places?.valeur || undefined,
      elevationM: properties.coord?.alt || undefined,
      websiteUrl: properties.lien ?? undefined,
    },
  ];
}

export const REFUGES_SOURCE: DownloadSource = {
  name: 'refuges.info',
  async planFiles({ client, config }) {
    const url = `${config.REFUGES_INFO_API_URL}/bbox`;
    async function fetchAmenities(): Promise<Amenity[]> {
      const { features } = await fetchResponse(client, {
        url,
        parameters: { bbox: METROPOLITAN_BBOX.join(), nb_points: 'all', format: 'geojson' },
        schema: z.object({ features: z.array(refugeSchema) }),
      });
      return features.flatMap(convertRefuge);
    }
    const attribution = '© refuges.info contributors, CC BY-SA 2.0';
    return [
      planAmenityFile({
        url,
        relativePath: 'amenities/refuges-info.geojson',
        attribution,
        fetchAmenities,
      }),
    ];
  },
};

/** The server sends nothing while it searches, so a query must end before the client's idle timeout. */
const OVERPASS_TIMEOUT_S = 25;
const OVERPASS_SELECTORS = [
  'amenity=toilets',
  'amenity=drinking_water',
  'amenity=water_point',
  'man_made=water_tap',
  'drinking_water=yes',
];

const positionSchema = z.object({ lon: z.number(), lat: z.number() });
const overpassSchema = z.object({
  // The server reports a timeout with status 200, beside the elements that it found so far.
  remark: z.never('the result is incomplete').optional(),
  elements: z.array(
    positionSchema.partial().extend({
      type: z.enum(['node', 'way', 'relation']),
      id: z.int(),
      center: positionSchema.optional(),
      tags: z.record(z.string(), z.string()),
    }),
  ),
});

/** Lists the squares of one degree that overlap France. */
function listFranceSquares(): BoundingBox[] {
  const [minLon, minLat, maxLon, maxLat] = METROPOLITAN_BBOX;
  const offsets = range(0, 1.01, 0.05);
  return cross(range(minLon, maxLon), range(minLat, maxLat))
    .filter(([lon, lat]) =>
      cross(offsets, offsets).some(([x, y]) => isInFrance({ lon: lon + x, lat: lat + y })),
    )
    .map(([lon, lat]) => [lon, lat, lon + 1, lat + 1]);
}

function buildOverpassQuery([west, south, east, north]: BoundingBox): string {
  const statements = OVERPASS_SELECTORS.map((selector) => `nw[${selector}];`).join('');
  const bbox = [south, west, north, east].join();
  return `[out:json][timeout:${OVERPASS_TIMEOUT_S}][bbox:${bbox}];(${statements});out center;`;
}

export const WATER_AND_TOILETS_SOURCE: DownloadSource = {
  name: 'Water and toilets',
  async planFiles({ client, config }) {
    const url = `${config.OVERPASS_API_URL}/interpreter`;
    async function fetchAmenities({ directory, reportProgress }: Staging): Promise<Amenity[]> {
      const squares = listFranceSquares();
      // A building on the edge of a square is in two replies.
      const amenitiesById = new Map<string, Amenity>();
      for (const [index, square] of squares.entries()) {
        reportProgress(`${index} of ${squares.length} areas`);
        const { elements } = await fetchResponse(client, {
          url,
          parameters: { data: buildOverpassQuery(square) },
          schema: overpassSchema,
          cacheDirectory: directory,
        });
        for (const { type, id, center, tags: tagValues, ...position } of elements) {
          const { lon, lat } = center ?? position;
          const tags = new Map(Object.entries(tagValues));
          const kind = findAmenityKind(tags);
          if ((kind !== 'water' && kind !== 'toilets') || lon === undefined || lat === undefined)
            continue;
          const amenity = convertOsmAmenity({ type, id, tags }, kind, [lon, lat]);
          if (amenity) amenitiesById.set(amenity.id, amenity);
        }
      }
      return [...amenitiesById.values()];
    }
    const relativePath = 'amenities/osm-water-toilets.geojson';
    return [planAmenityFile({ url, relativePath, attribution: OSM_ATTRIBUTION, fetchAmenities })];
  },
};
