import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { sort } from 'd3-array';

import { tryMirrors } from '../../infrastructure/download/try-mirrors';
import type { DownloadContext, DownloadSource, Staging } from '../pipeline/download-source';
import { verifySourceFile } from '../pipeline/verify-source-file';
import { createPointFeature, writeFeatureCollection } from '../pipeline/write-geojson';
import { addArticleFields } from './add-article-fields';
import { fetchWikidataItems, type WikidataItem } from './fetch-wikidata-items';

export const WIKIDATA_PATH = 'places/wikidata.geojson';

const ATTRIBUTION = 'Wikidata, CC0';
const ESTIMATED_BYTE_COUNT = 80e6;
/** The articles that a first version needs, since their page views rank the best-known places. */
const FIRST_ARTICLE_COUNT = 2000;

async function writeItems(outputPath: string, items: readonly WikidataItem[]): Promise<number> {
  const features = items.map(({ record }) => createPointFeature(record));
  await writeFeatureCollection(outputPath, ATTRIBUTION, features);
  return verifySourceFile(outputPath);
}

async function downloadItems(
  context: DownloadContext,
  staging: Staging,
  articleCount: number,
): Promise<number> {
  const items = await tryMirrors(context.config.WIKIDATA_SPARQL_URL, (url) =>
    fetchWikidataItems({ client: context.wikimediaClient, url, staging }),
  );
  const rankedItems = sort(items, ({ record }) => -(record.sitelinkCount ?? 0)).slice(
    0,
    articleCount,
  );
  await addArticleFields(context, staging, rankedItems.slice(0, FIRST_ARTICLE_COUNT));
  if (rankedItems.length > FIRST_ARTICLE_COUNT) {
    // A stored file has more articles than this first version.
    if (!existsSync(join(context.dataDirectory, WIKIDATA_PATH))) {
      await writeItems(staging.outputPath, items);
      await staging.installPartialFile();
    }
    staging.reportNotice('The directory can be imported now. Articles and photos follow.');
    await addArticleFields(context, staging, rankedItems.slice(FIRST_ARTICLE_COUNT));
  }
  return writeItems(staging.outputPath, items);
}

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
        createFile: (staging) => downloadItems(context, staging, articleCount),
      },
    ],
  };
}
