import { readdir, readFile } from 'node:fs/promises';

import { expect, it } from 'vitest';

import { writeFiles } from '../../../test/factories/data-directory-factory';
import { createPlaceFiles, LAKE } from '../../../test/import-fixture';
import { createPublisherData } from '../../../test/publishers/generated-data';
import { startPublisherServer } from '../../../test/publishers/publisher-server';
import { createCommonsApi } from '../../../test/publishers/wikimedia-api';

const data = await createPublisherData();

async function readWikidataPlaces(dataDirectory) {
  const text = await readFile(`${dataDirectory}/places/wikidata.geojson`, 'utf8');
  return JSON.parse(text).features.map(({ properties }) => properties);
}

async function readCreditedFiles(dataDirectory) {
  const text = await readFile(`${dataDirectory}/photos/credits.json`, 'utf8');
  return JSON.parse(text).map(({ file }) => file);
}

it('retries truncated JSON and an API error that arrive with status 200', async () => {
  const { downloadSources, faults } = await startPublisherServer(data);
  faults.push(
    (_, response) => response.end('{"results": {"bindings": [{"item"'),
    (_, response) => response.end('{"error": {"code": "maxlag"}}'),
  );
  expect(await downloadSources(/Wikidata/, { retryCount: 2 })).toEqual([]);
});

it('uses the second query service when the first returns an error', async () => {
  const { downloadSources, faults, dataDirectory, origin } = await startPublisherServer(data);
  faults.push((_, response) => response.writeHead(403).end('Unauthorized User-Agent'));
  const variables = { WIKIDATA_SPARQL_URL: `${origin}/next,${origin}/sparql` };

  expect(await downloadSources(/Wikidata/, { variables })).toEqual([]);
  expect(await readWikidataPlaces(dataDirectory)).toHaveLength(data.items.length);
});

it('keeps the extracts, with a warning, when page views are unavailable', async () => {
  const { downloadSources, files, dataDirectory, messages } = await startPublisherServer(data);
  const frenchApi = files['/fr/api.php'];
  files['/fr/api.php'] = (parameters) =>
    parameters.get('prop').includes('pageviews')
      ? { error: { code: 'pvi-cached-error' } }
      : frenchApi(parameters);

  expect(await downloadSources(/Wikidata/)).toEqual([]);
  expect((await readWikidataPlaces(dataDirectory))[0].descriptionFr).toContain('se visite');
  expect(messages).toContainEqual(expect.stringContaining('Page views are incomplete'));
});

it('keeps three whole sentences of an article with abbreviations', async () => {
  const opening = 'Val est un oppidum. Il domine le lac. Il tombe en 51 av. J.-C. après un siège.';
  const [item, ...otherItems] = data.items;
  const items = [
    { ...item, fr: { ...item.fr, extract: `${opening} Il se visite.` } },
    ...otherItems,
  ];
  const { downloadSources, dataDirectory } = await startPublisherServer({ ...data, items });

  await downloadSources(/Wikidata/);
  expect((await readWikidataPlaces(dataDirectory))[0].descriptionFr).toBe(opening);
});

it('does not download a photo again after a failed run, even a week later', async () => {
  const { downloadSources, files, requests, dataDirectory } = await startPublisherServer(data);
  const lastPath = `/thumb/${data.photos.length - 1}.jpg`;
  const content = files[lastPath];
  files[lastPath] = (_, response) => void response.writeHead(429);
  expect(await downloadSources(/Wiki/)).toEqual([expect.stringContaining('status 429')]);
  expect(await readCreditedFiles(dataDirectory)).toEqual(['commons-Q1.jpg', 'commons-Q3.jpg']);

  files[lastPath] = content;
  requests.length = 0;
  const clock = { getNow: () => new Date(Date.now() + 7 * 86_400_000) };
  expect(await downloadSources(/Wiki/, { clock, photoCount: 50 })).toEqual([]);
  expect(requests.filter(({ url }) => url.startsWith('/thumb/'))).toMatchObject([
    { url: lastPath },
  ]);
  expect(await readdir(`${dataDirectory}/photos`)).toHaveLength(4);
});

it('fetches the photo that any place file names, and deletes one that Commons withdraws', async () => {
  const photos = [...data.items, { commonsFile: 'Lac.jpg' }].map(({ commonsFile }) => ({
    ...data.photos[0],
    commonsFile,
  }));
  const { downloadSources, dataDirectory, files, origin } = await startPublisherServer({
    ...data,
    photos,
  });
  await writeFiles(dataDirectory, createPlaceFiles({ ...LAKE, commonsFile: 'Lac.jpg' }));
  expect(await downloadSources(/Wiki/, { photoCount: Infinity })).toEqual([]);
  expect(await readCreditedFiles(dataDirectory)).toHaveLength(photos.length);

  files['/commons/api.php'] = createCommonsApi(photos.slice(0, -1), origin);
  expect(await downloadSources(/Wiki/, { photoCount: 50 })).toEqual([]);
  const expectedFiles = data.items.map(({ wikidata }) => `commons-${wikidata}.jpg`).sort();
  expect((await readCreditedFiles(dataDirectory)).sort()).toEqual(expectedFiles);
  expect(await readdir(`${dataDirectory}/photos`)).toEqual([...expectedFiles, 'credits.json']);
});

it('installs every place before it fetches the articles of the less known ones', async () => {
  const [item] = data.items;
  const minorItems = Array.from({ length: 2000 }, (_, index) => ({
    ...item,
    wikidata: `Q${1000 + index}`,
    sitelinkCount: index === 0 ? 1 : 2,
    fr:
      index === 0
        ? { url: 'https://fr.wikipedia.org/wiki/Dernier', extract: 'Une tour.' }
        : undefined,
    en: undefined,
  }));
  const items = [...data.items, ...minorItems];
  const { downloadSources, dataDirectory, files, messages } = await startPublisherServer({
    ...data,
    items,
  });
  const frenchApi = files['/fr/api.php'];
  files['/fr/api.php'] = (parameters) =>
    parameters.get('titles') === 'Dernier' ? {} : frenchApi(parameters);
  const countDescriptions = async () =>
    (await readWikidataPlaces(dataDirectory)).filter((place) => place.descriptionFr).length;

  expect(await downloadSources(/Wikidata/, { articleCount: Infinity })).toHaveLength(1);
  expect(messages).toContainEqual(expect.stringContaining('can be imported now'));
  expect(await readWikidataPlaces(dataDirectory)).toHaveLength(items.length);
  expect(await countDescriptions()).toBe(data.items.length);

  files['/fr/api.php'] = frenchApi;
  expect(await downloadSources(/Wikidata/, { articleCount: Infinity })).toEqual([]);
  expect(await countDescriptions()).toBe(data.items.length + 1);
}, 120_000);
