import { sort } from 'd3-array';

import { tryMirrors } from '../../infrastructure/download/try-mirrors';
import type { DownloadSource } from '../pipeline/download-source';
import { verifySourceFile } from '../pipeline/verify-source-file';
import { createPointFeature, writeFeatureCollection } from '../pipeline/write-geojson';
import { addArticleFields } from './add-article-fields';
import { fetchWikidataItems } from './fetch-wikidata-items';

export const WIKIDATA_PATH = 'places/wikidata.geojson';

const ATTRIBUTION = 'Wikidata, CC0';
const ESTIMATED_BYTE_COUNT = 40e6;

/** The `articleCount` items with the most sitelinks are described by Wikipedia. */
export function createWikidataSource(articleCount: number): DownloadSource {
  return {
    name: 'Wikidata and Wikipedia',
    planFiles: async (context) => [
      {
        relativePath: WIKIDATA_PATH,
        byteCount: ESTIMATED_BYTE_COUNT,
        isSizeEstimated: true,
        requestKey: `articleCount=${articleCount}`,
        async createFile(staging): Promise<number> {
          const items = await tryMirrors(context.config.WIKIDATA_SPARQL_URL, (url) =>
            fetchWikidataItems({ client: context.wikimediaClient, url, staging }),
          );
          const rankedItems = sort(items, ({ record }) => -(record.sitelinkCount ?? 0));
          await addArticleFields(context, staging, rankedItems.slice(0, articleCount));
          const features = items.map(({ record }) => createPointFeature(record));
          await writeFeatureCollection(staging.outputPath, ATTRIBUTION, features);
          return verifySourceFile(staging.outputPath);
        },
      },
    ],
  };
}
