import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { describe, expect, it } from 'vitest';

import { importGeneratedRun } from '../../../../dev/server/forecast/generated-run';
import { startTestBackend } from '../../../../test/backend-fixture';
import {
  createBulletinFiles,
  formatAvalancheBulletin,
  formatVigilanceMap,
} from '../../../../test/factories/bulletin-factory';
import { createDataDirectory } from '../../../../test/factories/data-directory-factory';
import { insertPlace } from '../../../../test/factories/place-factory';
import { startFileServer } from '../../../../test/file-server';
import { encodeTrack } from '../../geography/track-codec';
import { updateBulletins } from '../../importers/bulletins/update-bulletins';
import { importDataDirectory } from '../../importers/import-data-directory';
import { createDownloadClient } from '../../infrastructure/download/download-client';
import { saveBoundaries } from '../towns/gazetteer.service';
import { saveTrail } from '../trails/trail-storage.service';
import { refreshPlaceAlerts } from './bulletins.service';

const [TODAY, TOMORROW] = ['2027-02-10', '2027-02-11'];
const ARAVIS = { lon: 6.4, lat: 45.9, departmentCode: '74' };

// prettier-ignore
const createBox = (west, east) => ({
  type: 'Polygon',
  coordinates: [[[west, 45.5], [east, 45.5], [east, 46.5], [west, 46.5], [west, 45.5]]],
});
const MASSIFS = JSON.stringify({
  type: 'FeatureCollection',
  features: [
    { type: 'Feature', properties: { code: 2, title: 'Aravis' }, geometry: createBox(6.3, 6.6) },
  ],
});
const BANDS = 'RISQUE1="1" EVOLURISQUE1="2" LOC1="&lt;1800" RISQUE2="4" LOC2="&gt;1800"';

async function startBackend(now = `${TODAY}T17:30Z`) {
  const backend = await startTestBackend();
  backend.clock.setNow(now);
  const readJson = async (url) => (await backend.server.inject(url)).json();
  return {
    ...backend,
    readJson,
    addPlace: (fields) => insertPlace(backend.database, { ...ARAVIS, ...fields }),
    async importFiles(files) {
      const entries = Object.entries(files).map(([name, content]) => [
        `bulletins/${name}`,
        content,
      ]);
      const directory = await createDataDirectory(Object.fromEntries(entries));
      await importDataDirectory({ ...backend, directories: [directory] });
    },
    async listLevels({ id }, kind) {
      const { bulletins } = await readJson(`/places/${id}/conditions`);
      return bulletins
        .filter((bulletin) => bulletin.kind === kind)
        .map(({ ratings }) => ratings.map(({ level }) => level).join());
    },
  };
}

describe('vigilance', () => {
  it('gives the level, validity and link of the department until it expires', async () => {
    const { addPlace, importFiles, readJson, clock } = await startBackend();
    const { id } = await addPlace({ category: 'castle' });
    await importFiles({ 'map.json': formatVigilanceMap(TODAY, [{ 74: [[4, 3]], 73: [[1, 4]] }]) });

    expect((await readJson(`/places/${id}/conditions`)).bulletins).toMatchObject([
      {
        zoneName: 'Haute-Savoie',
        endsAt: `${TODAY}T23:00:00.000Z`,
        url: 'https://vigilance.meteofrance.fr/fr',
        ratings: [{ level: 3, phenomenon: 'flood' }, { level: 1 }],
      },
    ]);
    clock.setNow(`${TODAY}T23:00Z`);
    expect(await readJson(`/places/${id}/conditions`)).toMatchObject({
      bulletins: [],
      coverage: [{ kind: 'vigilance', zoneName: 'Haute-Savoie' }],
    });
  });

  it('keeps the newest map, and warns of waves on the shore only', async () => {
    const { addPlace, importFiles, listLevels } = await startBackend();
    const beach = await addPlace({ lon: -1.559, lat: 43.485, departmentCode: '64' });
    const town = await addPlace({ lon: -0.37, lat: 43.3, departmentCode: '64' });
    await importFiles({
      'a.json': formatVigilanceMap(TODAY, [{ 64: [], 6410: [[9, 3]] }], `${TODAY}T15:00:00Z`),
      'b.json': formatVigilanceMap(TODAY, [{ 64: [[1, 4]] }]),
    });

    expect(await listLevels(beach, 'vigilance')).toEqual(['3,1']);
    expect(await listLevels(town, 'vigilance')).toEqual(['1']);
  });

  it('marks the card, and leaves the place out of recommendations and Plan B that day', async () => {
    const backend = await startBackend(`${TODAY}T08:00Z`);
    const { addPlace, importFiles, readJson, clock } = backend;
    const day = { minTemperatureC: 12, maxTemperatureC: 22, windKmh: 5, precipitationMm: 0 };
    const getDay = () => ({ ...day, cloudCover: 0.2 });
    await importGeneratedRun(backend, { firstDate: TODAY, dayCount: 4, getDay });
    const site = { category: 'museum', elevationM: 400 };
    const origin = await addPlace({ ...site, name: 'Musée A', departmentCode: '73' });
    await addPlace({ ...site, name: 'Musée B' });
    await importFiles({ 'map.json': formatVigilanceMap(TODAY, [{ 74: [[3, 3]], 73: [[3, 2]] }]) });
    const listNames = async (query) =>
      (await readJson(`/places?${query}`)).items.map(({ name }) => name).sort();
    const readPlanB = (date) => readJson(`/places/${origin.id}/plan-b?date=${date}`);

    const { items } = await readJson('/places');
    expect(items.flatMap(({ name, alerts }) => (alerts ? { name, alerts } : []))).toMatchObject([
      { name: 'Musée B', alerts: [{ kind: 'vigilance', level: 3, date: TODAY }] },
    ]);
    for (const filter of ['favorableWeather=true', `favorableDate=${TODAY}`]) {
      for (const scope of ['', '&q=musee', '&near=6.4,45.9&radiusKm=20', '&bbox=6,45,7,46']) {
        expect(await listNames(filter + scope), filter + scope).toEqual(['Musée A']);
      }
    }
    expect(await listNames(`favorableDate=${TODAY},${TOMORROW}`)).toHaveLength(2);
    expect(await readPlanB(TODAY)).toEqual({ similar: [], indoor: [] });
    expect((await readJson(`/places/${origin.id}/nearby`)).items).toEqual([]);
    expect((await readPlanB(TOMORROW)).indoor).toHaveLength(1);

    clock.setNow(`${TODAY}T23:01Z`);
    await refreshPlaceAlerts(backend);
    expect((await readJson(`/places/${origin.id}/nearby`)).items).toHaveLength(1);
    expect((await readJson('/places')).items.filter(({ alerts }) => alerts)).toEqual([]);
  });
});

describe('avalanche danger', () => {
  it('applies the band of each altitude, and spares valleys and towns', async () => {
    const { addPlace, importFiles, listLevels } = await startBackend();
    const [valley, lake, summit, museum] = await Promise.all([
      addPlace({ category: 'lake', elevationM: 450 }),
      addPlace({ category: 'lake', elevationM: 1200 }),
      addPlace({ category: 'panorama', elevationM: 2400 }),
      addPlace({ category: 'museum', elevationM: 1200 }),
    ]);
    await importFiles({
      'massifs.geojson': MASSIFS,
      'amended.xml': formatAvalancheBulletin(TODAY, BANDS, '17:15:00'),
      'first.xml': formatAvalancheBulletin(TODAY, 'RISQUE1="1"'),
    });

    const places = [valley, lake, summit, museum];
    const levels = await Promise.all(places.map((place) => listLevels(place, 'avalanche')));
    expect(levels).toEqual([[], ['2'], ['4'], []]);
  });

  it('rates a hike by every zone that it crosses, at its altitudes there', async () => {
    const { addPlace, importFiles, listLevels, readJson, database } = await startBackend();
    await saveBoundaries(database, [
      { kind: 'department', code: '73', name: 'Savoie', geometry: createBox(6, 6.2) },
      { kind: 'department', code: '74', name: 'Haute-Savoie', geometry: createBox(6.2, 7) },
    ]);
    const hike = await addPlace({ category: 'trail', lon: 6.1, departmentCode: '73' });
    const elevationsM = [500, 1000, 1500, 2000];
    const line = elevationsM.map((elevationM, index) => [6.1 + index * 0.11, 45.9, elevationM]);
    await saveTrail(database, hike.id, encodeTrack({ track: [line] }));
    await importFiles({
      'massifs.geojson': MASSIFS,
      'aravis.xml': formatAvalancheBulletin(TODAY, BANDS),
      'map.json': formatVigilanceMap(TODAY, [{ 73: [], 74: [[5, 2]] }]),
    });

    expect(await listLevels(hike, 'vigilance')).toEqual(['1', '2,1']);
    expect(await listLevels(hike, 'avalanche')).toEqual(['2,4']);
    expect((await readJson(`/places/${hike.id}`)).alerts).toMatchObject([
      { kind: 'avalanche', level: 4, date: TODAY },
      { date: TOMORROW, endsAt: `${TOMORROW}T17:00:00.000Z` },
    ]);
  });

  it('is not available with an empty level, and links to the publisher without outlines', async () => {
    const { addPlace, importFiles, readJson } = await startBackend();
    const { id } = await addPlace({ category: 'panorama', elevationM: 2400 });
    const readReport = () => readJson(`/places/${id}/conditions`);

    expect((await readReport()).coverage).toContainEqual({
      kind: 'avalanche',
      zoneName: null,
      url: 'https://meteofrance.com/meteo-montagne',
    });
    const bulletin = formatAvalancheBulletin(TODAY, 'RISQUE1="" RISQUEMAXI="-1"');
    await importFiles({ 'massifs.geojson': MASSIFS, 'aravis.xml': bulletin });
    expect(await readReport()).toMatchObject({
      bulletins: [],
      coverage: [{}, {}, { zoneName: 'Aravis' }],
    });
  });
});

describe('forest fire danger', () => {
  it.each([
    'date,num_dep,niveau_j1,niveau_j2,dep_nom\n2027-02-09T14:50:00Z,04,3,1,x\n2027-02-10T14:50:00Z,04,2,,x\n',
    '\uFEFFDate;Num_dep;nom_dep;niveau_j1;niveau_j2\r\n2027-02-10T14:50:00Z;4;x;2;\r\n\r\n2027-02-09T14:50:00Z;4;x;3;1\r\n',
  ])("takes today's level from yesterday's issue, outdoors only", async (csv) => {
    const { addPlace, importFiles, listLevels } = await startBackend();
    const gorge = await addPlace({ category: 'natural_site', departmentCode: '04' });
    const museum = await addPlace({ category: 'museum', departmentCode: '04' });
    await importFiles({ 'mdf.csv': csv });

    expect(await listLevels(gorge, 'fire')).toEqual(['3', '2']);
    expect(await listLevels(museum, 'fire')).toEqual([]);
  });
});

describe('files', () => {
  it('names a truncated file, and keeps the stored bulletins', async () => {
    const { addPlace, importFiles, listLevels } = await startBackend();
    const place = await addPlace({});
    await importFiles({ 'map.json': formatVigilanceMap(TODAY, [{ 74: [[1, 2]] }]) });

    await expect(
      importFiles({
        'a.json': formatVigilanceMap(TODAY, [{ 74: [] }], `${TODAY}T15:00:00Z`),
        'b.xml': formatAvalancheBulletin(TODAY, BANDS).slice(0, -40),
      }),
    ).rejects.toThrow(/bulletins\/b\.xml: truncated or invalid XML/);
    expect(await listLevels(place, 'vigilance')).toEqual(['2,1']);
  });

  it('downloads the newest of each bulletin, whichever other publisher fails', async () => {
    const backend = await startBackend();
    const place = await backend.addPlace({ category: 'panorama', elevationM: 2400 });
    await backend.importFiles({ 'massifs.geojson': MASSIFS });
    const { origin, files } = await startFileServer(createBulletinFiles(TODAY));
    files['/mdf_2027.csv.gz'] = '<html>Maintenance</html>';

    const failures = await updateBulletins(
      { ...backend, client: createDownloadClient({ retryCount: 0 }), reportProgress() {} },
      { METEO_FRANCE_FILES_URL: origin, FIRE_DANGER_BASE_URL: origin },
    );

    expect(failures).toEqual([expect.stringMatching(/^Forest fire danger .*invalid gzip/)]);
    expect(await backend.listLevels(place, 'vigilance')).toEqual(['2,1']);
    expect(await backend.listLevels(place, 'avalanche')).toEqual(['4']);
  });

  it.runIf(process.env.SAMPLE_FILES_DIR)("reads the publisher's own files", async () => {
    const { addPlace, importFiles, listLevels, clock } = await startBackend('2026-02-11T08:00Z');
    const readSample = (path) =>
      readFileSync(join(process.env.SAMPLE_FILES_DIR, 'bulletins', path));
    const site = { category: 'natural_site', elevationM: 2400 };
    const oisans = await addPlace({ ...site, lon: 6.25, lat: 44.95, departmentCode: '38' });
    const canigou = await addPlace({ ...site, lon: 2.45, lat: 42.52, departmentCode: '66' });
    await importFiles({
      'massifs.geojson': readSample('bra/liste-massifs.geojson'),
      'oisans.xml': readSample('bra/2026/02/10/xml/Oisans_20260210171500.xml'),
      'mdf.csv': readSample('meteo-des-forets/meteo-des-forets-2026-extrait.csv'),
      'map.json': readSample('vigilance/vigilance-encours-reduit.json'),
      'texts.json': readSample('vigilance/vigilance-textes-reduit.json'),
    });

    expect(await listLevels(oisans, 'avalanche')).toEqual(['4']);
    expect(await listLevels(canigou, 'fire')).not.toEqual([]);
    clock.setNow('2026-10-04T09:00Z');
    expect((await listLevels(canigou, 'vigilance'))[0]).toContain('3');
  });
});
