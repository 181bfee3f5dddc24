import { sort, sum } from 'd3-array';
import { z } from 'zod';

import { splitBatches } from '../../infrastructure/split-batches';
import type { DownloadContext, DownloadSource, Staging } from '../pipeline/download-source';
import { verifySourceFile } from '../pipeline/verify-source-file';
import { createPointFeature, writeFeatureCollection } from '../pipeline/write-geojson';
import { fetchWikidataItems, type WikidataItem } from './fetch-wikidata-items';
import { queryPages, TITLE_BATCH_SIZE } from './query-pages';

export const WIKIDATA_PATH = 'places/wikidata.geojson';

const ATTRIBUTION = 'Wikidata, CC0';
const ATTRIBUTION_WITH_EXTRACT = 'Wikidata, CC0; descriptions: Wikipedia, CC BY-SA 4.0';
const ESTIMATED_BYTE_COUNT = 40e6;

const EXTRACT_PARAMETERS = { prop: 'extracts', exintro: '1', explaintext: '1', exsentences: '3' };

/** The ranking uses the page views of the French article only. */
const WIKIPEDIAS = [
  {
    language: 'fr',
    urlVariable: 'WIKIPEDIA_FR_API_URL',
    field: 'descriptionFr',
    parameters: { ...EXTRACT_PARAMETERS, prop: 'extracts|pageviews', pvipdays: '30' },
  },
  {
    language: 'en',
    urlVariable: 'WIKIPEDIA_EN_API_URL',
    field: 'descriptionEn',
    parameters: EXTRACT_PARAMETERS,
  },
] as const;

const articleSchema = z.object({
  title: z.string(),
  extract: z.string().optional(),
  pageviews: z.record(z.string(), z.number().nullable()).optional(),
});

function getArticleTitle(articleUrl: string): string {
  return decodeURIComponent(articleUrl.replace(/^.*?\/wiki\//, '')).replaceAll('_', ' ');
}

/** Gives the records of `items` the opening sentences and page views of their articles. */
async function addArticleFields(
  { wikimediaClient, config }: DownloadContext,
  staging: Staging,
  items: readonly WikidataItem[],
): Promise<void> {
  for (const { language, urlVariable, field, parameters } of WIKIPEDIAS) {
    const articles = items.flatMap(({ record, articleUrls: { [language]: url } }) =>
      url ? { record, title: getArticleTitle(url) } : [],
    );
    for (const [index, batch] of splitBatches(articles, TITLE_BATCH_SIZE).entries()) {
      staging.reportProgress(
        `${index * TITLE_BATCH_SIZE} of ${articles.length} articles (${language})`,
      );
      const pagesByTitle = await queryPages(wikimediaClient, {
        apiUrl: config[urlVariable],
        titles: batch.map(({ title }) => title),
        parameters,
        pageSchema: articleSchema,
        cacheDirectory: staging.directory,
      });
      for (const { record, title } of batch) {
        const { extract, pageviews } = pagesByTitle.get(title) ?? {};
        if (pageviews) record.monthlyPageviews = sum(Object.values(pageviews));
        if (!extract) continue;
        record[field] = extract;
        record.attribution = ATTRIBUTION_WITH_EXTRACT;
      }
    }
  }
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
        async createFile(staging): Promise<number> {
          const items = await fetchWikidataItems(context, staging);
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
