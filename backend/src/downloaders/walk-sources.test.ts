import { readdir, readFile } from 'node:fs/promises';

import { expect, it } from 'vitest';

import { formatFeatures, writeFiles } from '../../../test/factories/data-directory-factory';
import { createLine } from '../../../test/factories/trail-factory';
import { GAZETTEER, startImportFixture } from '../../../test/import-fixture';
import { createPublisherData } from '../../../test/publishers/generated-data';
import { startPublisherServer } from '../../../test/publishers/publisher-server';

const data = await createPublisherData();
const { importDirectory, listPlaces } = await startImportFixture();

const createEastLine = (northM, fromM = 0, toM = 4000) =>
  createLine([
    [fromM, northM],
    [toM, northM],
  ]);

function createIgnRoute(index, properties = {}, lines = [createEastLine(1000 * index)]) {
  return {
    type: 'Feature',
    geometry: { type: 'MultiLineString', coordinates: lines },
    properties: {
      cleabs: `ITI_AUT_${index}`,
      nature: 'Itinéraire de randonnée pédestre',
      toponyme: `Balcon des Aravis ${index}`,
      ...properties,
    },
  };
}

/** The server returns fewer routes than a page asks for. */
function createWfsApi(routes, numberMatched = routes.length) {
  return (parameters) => {
    expect(Object.fromEntries(parameters)).toMatchObject({
      TYPENAMES: 'BDTOPO_V3:itineraire_autre',
      SORTBY: 'cleabs',
    });
    const startIndex = Number(parameters.get('STARTINDEX'));
    return { features: routes.slice(startIndex, startIndex + 2), numberMatched };
  };
}

async function importHikes(dataDirectory) {
  await writeFiles(dataDirectory, GAZETTEER);
  await importDirectory(dataDirectory);
  return (await listPlaces()).sort((left, right) => left.lat - right.lat);
}

it("pages through IGN's routes, and imports its walks as precise lines", async () => {
  const { dataDirectory, downloadSources, files } = await startPublisherServer(data);
  files['/wfs'] = createWfsApi([
    createIgnRoute(0, {}, [createEastLine(0, 4000, 2000), createEastLine(0, 0, 2000)]),
    createIgnRoute(1, { nature: 'Itinéraire cyclable' }),
    createIgnRoute(2, { etat_de_l_objet: 'En projet' }),
    createIgnRoute(3, {}, []),
    createIgnRoute(4, { nature: 'Sentier de découverte', toponyme: null }),
  ]);
  expect(await downloadSources(/Walks of IGN/)).toEqual([]);
  const trail = { distanceKm: 4, isApproximate: false };
  const credits = [{ attribution: 'IGN BD TOPO, Licence Ouverte 2.0' }];
  expect(await importHikes(dataDirectory)).toMatchObject([
    { name: 'Balcon des Aravis 0', trail, credits },
    { name: expect.stringMatching(/^Sentier de découverte/), trail, credits },
  ]);
});

it("keeps the stored walks when IGN's pages end early", async () => {
  const { dataDirectory, downloadSources, files } = await startPublisherServer(data);
  const routes = [0, 1, 2].map((index) => createIgnRoute(index));
  files['/wfs'] = createWfsApi(routes);
  await downloadSources(/Walks of IGN/);
  const readWalks = () => readFile(`${dataDirectory}/trails/ign-walks.geojson`, 'utf8');
  const storedWalks = await readWalks();

  files['/wfs'] = createWfsApi(routes, 5);
  const clock = { getNow: () => new Date(Date.now() + 7 * 86_400_000) };
  expect(await downloadSources(/Walks of IGN/, { clock })).toEqual([
    expect.stringContaining('returned 3 routes, expected 5'),
  ]);
  expect(await readWalks()).toBe(storedWalks);
});

it('downloads the newest export of each openly licensed dataset, despite a dead link', async () => {
  const { dataDirectory, downloadSources, files, origin } = await startPublisherServer(data);
  const createResource = (name, date = '2026-05-01') => ({
    url: `${origin}/${name}.json`,
    format: 'json',
    last_modified: date,
    schema: { name: 'PnX-SI/schema_randonnee' },
  });
  const datasets = [
    { id: 'dead', license: 'lov2', resources: [createResource('absent')] },
    { id: 'closed', license: 'notspecified', resources: [createResource('park')] },
    {
      id: 'park',
      license: 'odc-odbl',
      resources: [createResource('old', '2021'), createResource('park')],
    },
  ];
  files['/datasets/'] = (parameters) => {
    const page = Number(parameters.get('page'));
    return { data: [datasets[page - 1]], next_page: page < datasets.length ? 'next' : null };
  };
  files['/park.json'] = formatFeatures([
    {
      geometry: {
        type: 'LineString',
        coordinates: createLine(
          [
            [0, 0],
            [3000, 0],
          ],
          500,
        ),
      },
      properties: {
        id_local: 7,
        producteur: 'Parc',
        nom_itineraire: 'Les Izards',
        pratique: 'à pied',
      },
    },
  ]);
  expect(await downloadSources(/Geotrek exports/)).toEqual([
    expect.stringMatching(/^trails\/export-dead.geojson: .*404/),
  ]);
  expect(await readdir(`${dataDirectory}/trails`)).toEqual(['export-park.geojson']);
  expect(await importHikes(dataDirectory)).toMatchObject([
    {
      name: 'Les Izards',
      trail: { isApproximate: false },
      credits: [{ attribution: 'Parc, ODbL 1.0' }],
    },
  ]);
});

it('requests the elevation tiles of all France, without a region', async () => {
  const { downloadSources, faults, requests, messages } = await startPublisherServer(data);
  const sendMetadata = (_, response) => response.writeHead(200, { 'content-length': 1e7 }).end();
  faults.push(...Array(200).fill(sendMetadata));
  expect(await downloadSources(/Elevation/, { elevationArea: 'all', dryRun: true })).toEqual([]);
  const tileNames = requests.map(({ url }) => /(\w+)\.hgt/.exec(url)[1]);
  // Ouessant, Bonifacio, Dunkerque, Strasbourg and the Pyrenees; then London and Turin's plain.
  expect(tileNames).toEqual(
    expect.arrayContaining(['N48W006', 'N41E009', 'N51E002', 'N48E007', 'N42W001']),
  );
  expect(tileNames.filter((name) => ['N51W001', 'N45E008'].includes(name))).toEqual([]);
  expect(messages.at(-1)).toMatch(/^Total: .*GB/);
});
