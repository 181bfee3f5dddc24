import { groupBy } from '@vadrouille/domain/collections/group-by';
import type { PlaceCategory } from '@vadrouille/domain/places/category';
import { z } from 'zod';

import { isInFrance } from '../../geography/is-in-france';
import type { ParsedRecord } from '../../importers/sources/source-row';
import type { DownloadClient } from '../../infrastructure/download/download-client';
import { splitBatches } from '../../infrastructure/split-batches';
import type { Staging } from '../pipeline/download-source';
import { fetchResponse } from '../pipeline/fetch-response';
import { LABELS_BY_ID } from './wikidata-classes';
import { buildDetailQuery, listIdQueries } from './wikidata-queries';

/** Keeps the URL of a detail query under 8 kB. */
const ITEM_BATCH_SIZE = 300;

export interface WikidataItem {
  record: ParsedRecord;
  articleUrls: { fr?: string; en?: string };
}

interface QueryService {
  client: DownloadClient;
  url: string;
  staging: Staging;
}

const rowSchema = z.record(z.string(), z.object({ value: z.string() }));
type Row = z.infer<typeof rowSchema>;

function getLastSegment(uri = ''): string {
  return uri.slice(uri.lastIndexOf('/') + 1);
}

function getItemId(row: Row): string {
  return getLastSegment(row.item?.value);
}

async function runQuery(
  { client, url, staging }: QueryService,
  query: string,
  minItemCount: number,
): Promise<Row[]> {
  const bindings = z
    .array(rowSchema.refine((row) => /^Q\d+$/.test(getItemId(row)), 'expected an item id'))
    .refine(
      (rows) => new Set(rows.map(getItemId)).size >= minItemCount,
      `expected ${minItemCount} or more items`,
    );
  const { results } = await fetchResponse(client, {
    url,
    parameters: { query },
    mediaType: 'application/sparql-results+json',
    schema: z.object({ results: z.object({ bindings }) }),
    cacheDirectory: staging.directory,
  });
  return results.bindings;
}

/** An item has one row per combination of its values, in no stable order. */
function convertRows(id: string, category: PlaceCategory, rows: Row[]): WikidataItem | undefined {
  const listValues = (variable: string): string[] =>
    [...new Set(rows.flatMap((row) => row[variable]?.value ?? []))].sort();
  const findValue = (variable: string): string | undefined => listValues(variable)[0];

  const position = listValues('point')
    .map((text) => /^Point\((\S+) (\S+)\)$/i.exec(text))
    .flatMap((match) => (match ? { lon: Number(match[1]), lat: Number(match[2]) } : []))
    .find(isInFrance);
  // `mul` is the default label, which applies to every language that has none of its own.
  const name = findValue('labelFr') ?? findValue('labelMul') ?? findValue('labelEn');
  if (!position || !name) return undefined;

  const articleUrls = { fr: findValue('articleFr'), en: findValue('articleEn') };
  const record = {
    id: `wikidata:${id}`,
    name,
    category,
    ...position,
    descriptionFr: findValue('descriptionFr'),
    descriptionEn: findValue('descriptionEn'),
    elevationM: Number(findValue('elevation')) || undefined,
    wikipedia: articleUrls.fr ?? articleUrls.en,
    wikipediaEn: articleUrls.en,
    sitelinkCount: Number(findValue('sitelinks') ?? 0),
    labels: listValues('designation').flatMap((uri) => LABELS_BY_ID[getLastSegment(uri)] ?? []),
    commonsFile: decodeURIComponent(getLastSegment(findValue('image'))) || undefined,
  };
  return { record, articleUrls };
}

/** Fetches the items of every class that lie in metropolitan France, sorted by id. */
export async function fetchWikidataItems(service: QueryService): Promise<WikidataItem[]> {
  const { staging } = service;
  const categoriesById = new Map<string, PlaceCategory>();
  const idQueries = listIdQueries();
  for (const [index, { category, query }] of idQueries.entries()) {
    staging.reportProgress(`${index} of ${idQueries.length} classes`);
    for (const id of (await runQuery(service, query, 1)).map(getItemId)) {
      if (!categoriesById.has(id)) categoriesById.set(id, category);
    }
  }

  const items: WikidataItem[] = [];
  const batches = splitBatches([...categoriesById.keys()].sort(), ITEM_BATCH_SIZE);
  for (const [index, ids] of batches.entries()) {
    staging.reportProgress(`${index * ITEM_BATCH_SIZE} of ${categoriesById.size} items`);
    const rows = await runQuery(service, buildDetailQuery(ids), ids.length);
    const rowsById = groupBy(rows, getItemId);
    for (const id of ids) {
      const item = convertRows(id, categoriesById.get(id) as PlaceCategory, rowsById.get(id) ?? []);
      if (item) items.push(item);
    }
  }
  return items;
}
