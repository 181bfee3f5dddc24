import { z } from 'zod';

import { parseOrThrow } from '../../importers/files/field-schemas';
import { type AreaGeometry, areaGeometrySchema } from '../../importers/files/geometry-schemas';
import { hashFile } from '../../infrastructure/files';
import type { DownloadContext, DownloadSource } from '../pipeline/download-source';
import { fetchResponse } from '../pipeline/fetch-response';
import { planRemoteFile } from '../pipeline/plan-remote-file';

/** Geofabrik divides France into the regions that existed until 2015. */
export const REGIONS = [
  'all',
  'alsace',
  'aquitaine',
  'auvergne',
  'basse-normandie',
  'bourgogne',
  'bretagne',
  'centre',
  'champagne-ardenne',
  'corse',
  'franche-comte',
  'haute-normandie',
  'ile-de-france',
  'languedoc-roussillon',
  'limousin',
  'lorraine',
  'midi-pyrenees',
  'nord-pas-de-calais',
  'pays-de-la-loire',
  'picardie',
  'poitou-charentes',
  'provence-alpes-cote-d-azur',
  'rhone-alpes',
] as const;
export type Region = (typeof REGIONS)[number];

const indexSchema = z.object({
  features: z.array(z.object({ properties: z.object({ id: z.string() }), geometry: z.unknown() })),
});

function getExtractId(region: Region): string {
  return region === 'all' ? 'france' : region;
}

export async function fetchRegionOutline(
  { client, config }: DownloadContext,
  region: Region,
): Promise<AreaGeometry> {
  const { features } = await fetchResponse(client, {
    url: `${config.GEOFABRIK_BASE_URL}/index-v1.json`,
    schema: indexSchema,
  });
  const id = getExtractId(region);
  const feature = features.find(({ properties }) => properties.id === id);
  return parseOrThrow(areaGeometrySchema, feature?.geometry, `outline of ${id} in index-v1.json`);
}

async function verifyChecksum(path: string, expectedMd5: string): Promise<void> {
  const md5 = await hashFile('md5', path);
  if (md5 !== expectedMd5) throw new Error(`the MD5 is ${md5}, expected ${expectedMd5}`);
}

export function createOsmSource(region: Region): DownloadSource {
  const fileName = `${getExtractId(region)}-latest.osm.pbf`;
  const parentPath = region === 'all' ? 'europe' : 'europe/france';
  return {
    name: 'OpenStreetMap',
    async planFiles({ client, config }) {
      // "latest" redirects to a dated file, and its own checksum may be that of another date.
      const latestUrl = `${config.GEOFABRIK_BASE_URL}/${parentPath}/${fileName}`;
      const { url } = await client.fetchMetadata(latestUrl);
      const [md5] = /^[0-9a-f]{32}\b/.exec(await client.fetchText(`${url}.md5`)) ?? [];
      if (!md5) throw new Error(`${fileName}.md5 contains no checksum`);
      const file = await planRemoteFile(client, {
        url,
        relativePath: `osm/${fileName}`,
        verifyFile: (path) => verifyChecksum(path, md5),
      });
      return [file];
    },
  };
}
