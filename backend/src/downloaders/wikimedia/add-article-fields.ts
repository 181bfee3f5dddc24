import type { Locale } from '@vadrouille/domain/i18n/locale';
import { sum } from 'd3-array';
import { z } from 'zod';

import { takeSentences } from '../../importers/catalogue/text/sentences';
import type { ParsedRecord } from '../../importers/sources/source-row';
import { getErrorMessage } from '../../infrastructure/import-error';
import { splitBatches } from '../../infrastructure/split-batches';
import type { DownloadContext, Staging } from '../pipeline/download-source';
import type { WikidataItem } from './fetch-wikidata-items';
import { queryPages, TITLE_BATCH_SIZE } from './query-pages';

const ATTRIBUTION_WITH_EXTRACT = 'Wikidata, CC0; descriptions: Wikipedia, CC BY-SA 4.0';
const EXTRACT_SENTENCE_COUNT = 3;

/** Without `exsentences`, which ends a sentence at any abbreviation. */
const EXTRACT_PARAMETERS = { prop: 'extracts', exintro: '1', explaintext: '1' };
const PAGEVIEW_PARAMETERS = { prop: 'pageviews', pvipdays: '30' };

const WIKIPEDIAS = {
  fr: { urlVariable: 'WIKIPEDIA_FR_API_URL', field: 'descriptionFr' },
  en: { urlVariable: 'WIKIPEDIA_EN_API_URL', field: 'descriptionEn' },
} as const;

const articleSchema = z.object({
  title: z.string(),
  extract: z.string().optional(),
  pageviews: z.record(z.string(), z.number().nullable()).optional(),
});

function getArticleTitle(articleUrl: string): string {
  return decodeURIComponent(articleUrl.replace(/^.*?\/wiki\//, '')).replaceAll('_', ' ');
}

/** Adds the opening sentences and page views of their articles to the records of `items`. */
export async function addArticleFields(
  { wikimediaClient, config }: DownloadContext,
  staging: Staging,
  items: readonly WikidataItem[],
): Promise<void> {
  async function* queryArticles(
    language: Locale,
    parameters: { prop: string },
  ): AsyncGenerator<[ParsedRecord, z.infer<typeof articleSchema>]> {
    const articles = items.flatMap(({ record, articleUrls: { [language]: url } }) =>
      url ? { record, title: getArticleTitle(url) } : [],
    );
    for (const [index, batch] of splitBatches(articles, TITLE_BATCH_SIZE).entries()) {
      staging.reportProgress(
        `${index * TITLE_BATCH_SIZE} of ${articles.length} ${parameters.prop} (${language})`,
      );
      const pagesByTitle = await queryPages(wikimediaClient, {
        apiUrl: config[WIKIPEDIAS[language].urlVariable],
        titles: batch.map(({ title }) => title),
        parameters,
        pageSchema: articleSchema,
        cacheDirectory: staging.directory,
      });
      for (const { record, title } of batch) yield [record, pagesByTitle.get(title) ?? { title }];
    }
  }

  for (const language of ['fr', 'en'] as const) {
    for await (const [record, { extract }] of queryArticles(language, EXTRACT_PARAMETERS)) {
      if (!extract) continue;
      record[WIKIPEDIAS[language].field] = takeSentences(extract, EXTRACT_SENTENCE_COUNT);
      record.attribution = ATTRIBUTION_WITH_EXTRACT;
    }
  }
  // Page views come from another service and only refine the ranking, so they are optional.
  try {
    for await (const [record, { pageviews }] of queryArticles('fr', PAGEVIEW_PARAMETERS)) {
      if (pageviews) record.monthlyPageviews = sum(Object.values(pageviews));
    }
  } catch (error) {
    staging.reportNotice(`Page views are incomplete: ${getErrorMessage(error)}`);
  }
}
