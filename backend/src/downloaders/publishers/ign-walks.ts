import { simplifyTrack } from '@vadrouille/domain/trails/simplify-track';
import { z } from 'zod';

import { lineGeometrySchema } from '../../importers/files/geometry-schemas';
import { convertLineGeometry } from '../../importers/trails/track';
import { mergeUnorderedLines } from '../../modules/trails/gpx/merge-lines';
import { removeElevations } from '@vadrouille/domain/trails/create-trail-reply';
import type { DownloadContext, DownloadSource, Staging } from '../pipeline/download-source';
import { fetchResponse } from '../pipeline/fetch-response';
import { verifySourceFile } from '../pipeline/verify-source-file';
import { type Feature, writeFeatureCollection } from '../pipeline/write-geojson';

const ATTRIBUTION = 'IGN BD TOPO, Licence Ouverte 2.0';
const LAYER = 'BDTOPO_V3:itineraire_autre';
const PAGE_SIZE = 500;
const ESTIMATED_BYTE_COUNT = 400e6;

/** The stored lines stay within this distance of IGN's. */
const TOLERANCE_M = 2;

/** The layer also has cycle routes and bridleways. Matches `nature` and `nature_detaillee`. */
const WALKING_NATURE = /pédestre|sentier de découverte|parcours sportif/i;

const routeSchema = z.object({
  // An invalid line skips its route, and not its page.
  geometry: lineGeometrySchema.nullable().catch(null),
  properties: z.object({
    cleabs: z.string(),
    nature: z.string().nullable(),
    nature_detaillee: z.string().nullish(),
    toponyme: z.string().nullish(),
    etat_de_l_objet: z.string().nullish(),
  }),
});

const pageSchema = z.object({
  features: z.array(routeSchema),
  numberMatched: z.int().optional().catch(undefined),
});

function convertRoute({ geometry, properties }: z.infer<typeof routeSchema>): Feature | undefined {
  const { cleabs, nature, nature_detaillee: detailedNature, toponyme } = properties;
  const isOpen = (properties.etat_de_l_objet ?? 'En service') === 'En service';
  if (!geometry || !isOpen || !WALKING_NATURE.test(`${nature} ${detailedNature}`)) return undefined;
  const track = mergeUnorderedLines(removeElevations(convertLineGeometry(geometry)));
  return {
    geometry: { type: 'MultiLineString', coordinates: simplifyTrack(track, TOLERANCE_M) },
    properties: {
      id: `ign:${cleabs}`,
      // The import completes a generic name from the start and the sights of the walk.
      name: [toponyme, detailedNature, nature].find((text) => text && text !== 'None'),
      category: 'trail',
    },
  };
}

async function writeWalks({ client, config }: DownloadContext, staging: Staging): Promise<void> {
  const walks: Feature[] = [];
  for (let routeCount = 0; ;) {
    const { features, numberMatched } = await fetchResponse(client, {
      url: config.IGN_WFS_URL,
      parameters: {
        SERVICE: 'WFS',
        VERSION: '2.0.0',
        REQUEST: 'GetFeature',
        TYPENAMES: LAYER,
        OUTPUTFORMAT: 'application/json',
        // Without a unique order, pages can repeat one row and omit another.
        SORTBY: 'cleabs',
        COUNT: String(PAGE_SIZE),
        STARTINDEX: String(routeCount),
      },
      schema: pageSchema,
      cacheDirectory: staging.directory,
    });
    routeCount += features.length;
    walks.push(...features.flatMap((route) => convertRoute(route) ?? []));
    staging.reportProgress(`${routeCount} routes`);
    if (routeCount >= (numberMatched ?? Infinity)) break;
    if (features.length > 0) continue;
    if (numberMatched === undefined) break;
    throw new Error(`${LAYER} returned ${routeCount} routes, expected ${numberMatched}`);
  }
  await writeFeatureCollection(staging.outputPath, ATTRIBUTION, walks, { toleranceM: TOLERANCE_M });
}

/** The waymarked walks of BD TOPO, from the WFS of the Géoplateforme. */
export const IGN_WALKS_SOURCE: DownloadSource = {
  name: 'Walks of IGN',
  planFiles: async (context) => [
    {
      relativePath: 'trails/ign-walks.geojson',
      byteCount: ESTIMATED_BYTE_COUNT,
      isSizeEstimated: true,
      requestKey: `${new URL(context.config.IGN_WFS_URL).host} ${LAYER}`,
      async createFile(staging): Promise<number> {
        await writeWalks(context, staging);
        return verifySourceFile(staging.outputPath);
      },
    },
  ],
};
