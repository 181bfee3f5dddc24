import { readdir, readFile } from 'node:fs/promises';

import { expect, it } from 'vitest';

import { writeFiles } from '../../../test/factories/data-directory-factory';
import { startFileServer } from '../../../test/file-server';
import { createPhotoFiles, GAZETTEER, startImportFixture } from '../../../test/import-fixture';
import { createPublisherData } from '../../../test/publishers/generated-data';
import { formatMerimeeCsv, startPublisherServer } from '../../../test/publishers/publisher-server';
import { createCommonsApi } from '../../../test/publishers/wikimedia-api';

const HTML_PAGE = '<!DOCTYPE html><html><body>Maintenance en cours</body></html>';
const EXTRACT_PATH = '/europe/france/bretagne-latest.osm.pbf';

const data = await createPublisherData();
const { importDirectory, listPlaces, getJson } = await startImportFixture();
const nextWeekClock = { getNow: () => new Date(Date.now() + 7 * 86_400_000) };

async function readDataFiles(directory) {
  const paths = (await readdir(directory, { recursive: true })).filter((path) =>
    /^\w.*\./.test(path),
  );
  return Promise.all(
    paths.sort().map(async (path) => [path, await readFile(`${directory}/${path}`, 'latin1')]),
  );
}

it('writes files that import with their credits, although one source fails', async () => {
  const { dataDirectory, downloadSources } = await startPublisherServer(data);
  const failures = await downloadSources(/./, { photoCount: 2, region: 'bretagne' });
  expect(failures).toEqual([expect.stringMatching(/^GeoNames: .* 404$/)]);

  await writeFiles(dataDirectory, GAZETTEER);
  const summary = await importDirectory(dataDirectory);
  expect(summary.unrecognizedFiles).toEqual([]);
  expect(summary.skippedRowCounts).toEqual({ private_house: 1 });
  const places = await listPlaces();
  expect(places.filter(({ category }) => category === 'trail')).toHaveLength(53);
  expect(Object.fromEntries(places.map((place) => [place.name, place]))).toMatchObject({
    'Château de Val': {
      descriptionFr: "Château de Val se visite toute l'année.",
      descriptionEn: 'It stands by a lake.',
      wikipediaEnUrl: 'https://en.wikipedia.org/wiki/Ch%C3%A2teau_de_Val',
      credits: [{ attribution: 'Wikidata, CC0; descriptions: Wikipedia, CC BY-SA 4.0' }],
    },
    Salers: {
      descriptionFr: expect.stringContaining("Salers se visite toute l'année."),
      labels: ['most_beautiful_village', 'classified_site'],
    },
    'Ancienne abbaye de Bonneval': { category: 'monument', lat: 44.55 },
    'Musée Fabre': { category: 'museum' },
    'Plage des Pêcheurs': { category: 'beach' },
    'Sentier du Causse 53': {
      trail: { difficulty: 'hard' },
      credits: [{ attribution: 'Test park, Licence Ouverte' }],
    },
    'La Cohue': { elevationM: 42 },
  });

  // The photo of the second most popular place forbids commercial use.
  const illustratedPlaces = places.filter(({ coverPhotoId }) => coverPhotoId);
  expect(illustratedPlaces).toMatchObject([
    { name: 'Cascade du Ray-Pic' },
    { name: 'Château de Val' },
  ]);
  expect((await getJson(`/places/${illustratedPlaces[1].id}/photos`)).items).toMatchObject([
    { credit: { author: 'A. Martin', license: 'CC BY-SA 4.0' } },
  ]);
  const credits = (await getJson('/catalogue')).attributions.join();
  for (const name of 'Wikipedia Mérimée Muséofile Santé IGN park OpenStreetMap Mapzen'.split(' ')) {
    expect(credits).toContain(name);
  }
});

it('downloads again only what has changed or expired, and keeps added photos', async () => {
  const { dataDirectory, downloadSources, files, requests } = await startPublisherServer(data);
  async function listRequestedPaths(options?) {
    requests.length = 0;
    expect(await downloadSources(/Muséofile|Mérimée|Wiki/, options)).toEqual([]);
    const downloads = requests.filter(({ method }) => method === 'GET');
    return [...new Set(downloads.map(({ url }) => url.split('?')[0]))];
  }
  await writeFiles(dataDirectory, await createPhotoFiles('test:lake'));
  await listRequestedPaths();

  files['/museofile.csv'] += 'M2|musée Ingres|44.017, 1.352\n';
  expect(await listRequestedPaths()).toEqual(['/museofile.csv']);
  const expiredPaths = await listRequestedPaths({ clock: nextWeekClock, photoCount: 1 });
  expect(expiredPaths).toEqual(['/sparql', '/fr/api.php', '/en/api.php', '/commons/api.php']);
  expect(await readdir(`${dataDirectory}/photos`)).toEqual([
    'a.jpg',
    'commons-Q1.jpg',
    'credits.json',
  ]);
  expect(await readFile(`${dataDirectory}/photos/credits.json`, 'utf8')).toContain('a.jpg');
});

it('resumes a file and a series of queries in the next run', async () => {
  const { dataDirectory, downloadSources, files, faults, requests } =
    await startPublisherServer(data);
  const content = Buffer.from(files['/museofile.csv']);
  const englishApi = files['/en/api.php'];
  files['/en/api.php'] = HTML_PAGE;
  // The first request is the plan's HEAD.
  faults.push(undefined, (_, response) => {
    response.writeHead(200, { 'content-length': content.length });
    response.write(content.subarray(0, 20), () => response.socket.end());
  });
  expect(await downloadSources(/Muséofile|Wikidata/)).toHaveLength(2);
  expect(await readDataFiles(dataDirectory)).toEqual([]);

  files['/en/api.php'] = englishApi;
  requests.length = 0;
  expect(await downloadSources(/Muséofile|Wikidata/)).toEqual([]);
  expect(requests.filter(({ url }) => !url.includes('prop=pageviews'))).toMatchObject([
    { method: 'HEAD' },
    { headers: { range: 'bytes=20-' } },
    { url: expect.stringContaining('/en/api.php') },
  ]);
  expect(await readFile(`${dataDirectory}/places/museofile.csv`)).toEqual(content);
  const { features } = JSON.parse(
    await readFile(`${dataDirectory}/places/wikidata.geojson`, 'utf8'),
  );
  expect(features.filter(({ properties }) => properties.monthlyPageviews)).toHaveLength(12);
});

it('decodes the characters that Windows-1252 adds to Latin-1', async () => {
  const bathingCsv = data.bathingCsv.replace('des Pêcheurs', 'de l\x92\x8cuf');
  const { dataDirectory, downloadSources } = await startPublisherServer({ ...data, bathingCsv });
  expect(await downloadSources(/Bathing/)).toEqual([]);
  expect(await readFile(`${dataDirectory}/places/bathing-sites.csv`, 'utf8')).toContain('de l’Œuf');
});

it('credits the required attribution, without hidden text', async () => {
  const metadata = [
    { Attribution: { value: '© A. Martin / <a href="/">Wikimedia Commons</a>' } },
    { Artist: { value: 'Unknown author<span style="display: none;">Unknown author</span>' } },
  ];
  const photos = metadata.map((extmetadata, index) => ({
    ...data.photos[index],
    license: 'CC0',
    extmetadata,
  }));
  const { dataDirectory, downloadSources } = await startPublisherServer({ ...data, photos });
  expect(await downloadSources(/Wiki/)).toEqual([]);
  expect(JSON.parse(await readFile(`${dataDirectory}/photos/credits.json`, 'utf8'))).toMatchObject([
    { author: '© A. Martin / Wikimedia Commons' },
    { author: 'Unknown author' },
  ]);
});

it.each([
  ['skips a thumbnail', 500, [], 2],
  ['stops requesting thumbnails', 429, [expect.stringContaining('status 429')], 1],
])('%s after status %i', async (_title, statusCode, expectedFailures, expectedRequestCount) => {
  const { downloadSources, files } = await startPublisherServer(data);
  const imageServer = await startFileServer(files);
  files['/commons/api.php'] = createCommonsApi(data.photos, imageServer.origin);
  imageServer.faults.push((_, response) => response.writeHead(statusCode).end());
  expect(await downloadSources(/Wiki/, { photoCount: 1 })).toEqual(expectedFailures);
  expect(imageServer.requests).toHaveLength(expectedRequestCount);
});

it('keeps the stored photos after a partial response', async () => {
  const { dataDirectory, downloadSources, files, origin } = await startPublisherServer(data);
  expect(await downloadSources(/Wiki/)).toEqual([]);
  const storedFiles = await readDataFiles(dataDirectory);

  files['/commons/api.php'] = createCommonsApi(data.photos.slice(0, 1), origin);
  const failures = await downloadSources(/Wiki/, { clock: nextWeekClock });
  expect(failures).toEqual([expect.stringContaining('1 usable photos, expected 3')]);
  expect(await readDataFiles(dataDirectory)).toEqual(storedFiles);
});

it.each([
  ['an HTML page', /Muséofile/, '/museofile.csv', HTML_PAGE, 'unknown columns'],
  ['an empty file', /Muséofile/, '/museofile.csv', '', 'is empty'],
  [
    'half of the rows',
    /Mérimée/,
    '/merimee.csv',
    formatMerimeeCsv([data.monuments[0]]),
    'stored one 2',
  ],
  ['another encoding', /Bathing/, '/sites.csv', data.bathingCsv, 'expected windows-1252'],
  [
    'a list of only closed sites',
    /Bathing/,
    '/sites.csv',
    Buffer.from(`Evolution;${data.bathingCsv.replace('\n', '\nSite supprimé;')}`, 'latin1'),
    'has 0 rows',
  ],
  ['a query timeout', /Wikidata/, '/sparql', '{"results": {TimeoutException', 'not complete JSON'],
  ['an empty result', /Wikidata/, '/sparql', '{"results": {"bindings": []}}', '1 or more items'],
  ['an API error', /Wiki/, '/commons/api.php', '{"error": {}}', 'query is missing'],
  ['an empty page', /Trails/, '/trek/', '{"count": 52, "next": "?", "results": []}', 'results'],
  ['a wrong checksum', /OpenStreetMap/, EXTRACT_PATH, 'corrupt', 'the MD5 is'],
])('keeps the stored files after %s', async (_title, sourcePattern, path, response, expected) => {
  const { dataDirectory, downloadSources, files } = await startPublisherServer(data);
  expect(await downloadSources(sourcePattern, { region: 'bretagne' })).toEqual([]);
  const storedFiles = await readDataFiles(dataDirectory);

  files[path] = response;
  const failures = await downloadSources(sourcePattern, {
    region: 'bretagne',
    clock: nextWeekClock,
  });
  expect(failures).toEqual([expect.stringContaining(expected)]);
  expect(await readDataFiles(dataDirectory)).toEqual(storedFiles);
});
