import { readFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';

import { describe, expect, it } from 'vitest';
import { ZipFile } from 'yazl';

import {
  createDataDirectory,
  formatGeoNamesLine,
  formatPlaceGeoJson,
  writeFiles,
} from '../../../../test/factories/data-directory-factory';
import { createGeoTiff, createHgt } from '../../../../test/factories/elevation-factory';
import { insertPlace } from '../../../../test/factories/place-factory';
import { GAZETTEER, startImportFixture } from '../../../../test/import-fixture';
import { describeWithRealFiles } from '../../../../test/real-files';
import { encodeTrack } from '../../geography/track-codec';
import { createElevationSampler } from '../../modules/elevation/elevation-sampler';
import { findPlaceElevation } from '../../modules/elevation/elevation.service';
import { saveTrail } from '../../modules/trails/trail-storage.service';

const { database, importFiles, importDirectory, listPlaces, getJson } = await startImportFixture();
const sampler = createElevationSampler(database);

const FINE_AREA = { minLon: 6.2, maxLat: 45.2, step: 0.0005, size: 400 };
const COARSE_AREA = { minLon: 5, maxLat: 47, step: 0.03, size: 100 };
const COARSE_FILE = createGeoTiff(COARSE_AREA, () => 1700);

function getSlopeM(lon, lat) {
  return 1200 * (lon - 6) + 2400 * (lat - 45);
}

function expectElevations(...elevationsM) {
  return elevationsM.map((elevationM) => expect.closeTo(elevationM, 0.6));
}

function createZip(fileName, content) {
  const archive = new ZipFile();
  archive.addBuffer(content, fileName);
  archive.end();
  return buffer(archive.outputStream);
}

describe('sampling', () => {
  it('interpolates in the finest model, and falls back to a coarser one in a void', async () => {
    await importFiles({
      ...GAZETTEER,
      'elevation/attribution.txt': 'Test survey, CC0\r\n',
      'elevation/coarse.tif': COARSE_FILE,
      'elevation/N45E006.hgt': createHgt(6, 45, (lon, lat) =>
        lon > 6.9 ? -32768 : getSlopeM(lon, lat),
      ),
      'elevation/fine.tif': createGeoTiff(
        FINE_AREA,
        (lon, lat) => (lon > 6.38 ? 0 : getSlopeM(lon, lat) + 5),
        { GDAL_NODATA: '0\0' },
      ),
    });
    // 6.3282 and 6.3283 lie on either side of a block's edge.
    const points = [6.3282, 6.3283, 6.39, 6, 6.95, 1].map((lon) => ({ lon, lat: 45.1 }));

    expect(await sampler.samplePoints(points)).toEqual([
      ...expectElevations(638.84, 638.96, 708, 240, 1700),
      null,
    ]);
    expect(await sampler.samplePoints(points.slice(4), { maxResolutionM: 100 })).toEqual([
      null,
      null,
    ]);
    expect(await sampler.listCoverage({ maxResolutionM: 100 })).toEqual([
      [6.2, 45, 6.4, 45.2].map((degrees) => expect.closeTo(degrees, 6)),
      [6, 45, 7, 46],
    ]);
    expect([...(await sampler.sampleGrid([1, 6.3, 6.5], [45.5, 45.1]))]).toEqual([
      ...[NaN, ...expectElevations(1560, 1800)],
      ...[NaN, ...expectElevations(605, 840)],
    ]);
    expect((await getJson('/catalogue')).attributions).toContain('Test survey, CC0');
  });

  it('reads a zipped tile west of Greenwich, below sea level, and its replacement', async () => {
    const directory = await createDataDirectory(GAZETTEER);
    for (const elevationM of [-2, 30]) {
      const archive = await createZip(
        'n47w003.hgt',
        createHgt(-3, 47, () => elevationM),
      );
      await writeFiles(directory, { 'elevation/N47W003.SRTMGL3.hgt.zip': archive });
      await importDirectory(directory);
      expect(await sampler.samplePoints([{ lon: -2.5, lat: 47.5 }])).toEqual(
        expectElevations(elevationM),
      );
    }
    expect(await sampler.listCoverage()).toHaveLength(1);
  });

  const lambert93 = {
    GTModelTypeGeoKey: 1,
    ProjectedCSTypeGeoKey: 2154,
    GTCitationGeoKey: 'Lambert-93',
  };
  it.each([
    ['a.tif', createGeoTiff(COARSE_AREA, () => 1, lambert93), 'EPSG:2154, Lambert-93'],
    ['a.tif', COARSE_FILE.subarray(0, -100), 'truncated GeoTIFF'],
    ['a.tif', '<html>Not found</html>', 'not a TIFF file'],
    ['N45E006.hgt', Buffer.alloc(1000), 'truncated or not an HGT tile'],
    ['alps.hgt', Buffer.alloc(2 * 1201 ** 2), 'south-west corner'],
  ])('names the cause when %s is unusable (%#)', async (fileName, content, cause) => {
    const files = {
      ...GAZETTEER,
      'elevation/0.tif': COARSE_FILE,
      [`elevation/${fileName}`]: content,
    };
    await expect(importFiles(files)).rejects.toThrow(
      new RegExp(`^elevation/${fileName}: .*${cause}`),
    );
    expect(await sampler.listCoverage()).toEqual([]);
  });
});

describe('place altitudes', () => {
  const towns = [
    { id: 1, name: 'La Grave', lat: 45.046, lon: 6.306, communeCode: '05063', elevationM: 1491 },
    { id: 2, name: 'Bourdeau', lat: 45.72, lon: 5.85, communeCode: '73050', elevationM: 250 },
  ];
  const village = {
    id: 'wikidata:Q1',
    name: 'La Grave',
    category: 'village',
    lat: 45.052,
    lon: 6.306,
    elevationM: 3976,
  };
  const lake = {
    id: 'wikidata:Q2',
    name: 'Lac du Bourget',
    category: 'lake',
    lat: 45.73,
    lon: 5.87,
    elevationM: 2315,
  };
  const surveyedLake = { ...lake, id: 'osm:relation/1', wikidata: 'Q2', elevationM: 232 };

  async function importElevations(places, files = {}) {
    await importFiles({
      'gazetteer/FR.txt': towns.map(formatGeoNamesLine).join(''),
      'places/places.geojson': formatPlaceGeoJson(places),
      ...files,
    });
    return (await listPlaces()).map((place) => [place.elevationM, place.isElevationEstimated]);
  }

  it('sets Lac du Bourget to 232 m when another source has 2,315 m', async () => {
    expect(await importElevations([lake])).toEqual([[250, true]]);
    expect(await importElevations([lake, surveyedLake])).toEqual([[232, false]]);
  });

  it('gives La Grave the altitude of the town, not of the highest point of its commune', async () => {
    expect(await importElevations([village], { 'elevation/coarse.tif': COARSE_FILE })).toEqual([
      [1491, true],
    ]);
  });

  it('applies a later fine model to imported and submitted places', async () => {
    await importElevations([{ ...village, id: 'guide:1', elevationM: 1500 }]);
    await insertPlace(database, { lat: 45.01, lon: 6.3, source: 'community' });
    const files = { 'elevation/fine.tif': createGeoTiff(FINE_AREA, () => 1495) };
    expect(await importElevations([village], files)).toEqual([
      [1495, false],
      [1495, false],
    ]);
  });

  it('prefers the surveyed altitude of a summit or viewpoint up to 200 m above a fine model', async () => {
    const places = [
      ['Aiguille du Midi', 'natural_site', 1663],
      ['Belvédère du Chazelet', 'viewpoint', 1540],
      ['Col du Lautaret', 'natural_site', 1450],
      ['Lac Lérié', 'lake', 1663],
      ['Pic Gaspard', 'natural_site', 1720],
    ].map(([name, category, elevationM], index) => ({
      id: `guide:${index}`,
      name,
      category,
      elevationM,
      lat: 45.06 + 0.02 * index,
      lon: 6.3,
    }));
    await importElevations(places, { 'elevation/fine.tif': createGeoTiff(FINE_AREA, () => 1500) });
    const rows = (await listPlaces()).sort((left, right) => left.lat - right.lat);
    expect(rows).toMatchObject([
      { name: 'Aiguille du Midi', elevationM: 1663, isElevationEstimated: false },
      { name: 'Belvédère du Chazelet', elevationM: 1540, isElevationEstimated: false },
      { name: 'Col du Lautaret', elevationM: 1500, isElevationEstimated: true },
      { name: 'Lac Lérié', elevationM: 1500, isElevationEstimated: true },
      { name: 'Pic Gaspard', elevationM: 1500, isElevationEstimated: true },
    ]);
  });

  it('estimates a submitted hike from the start of its track, also after an import', async () => {
    const site = { category: 'trail', lat: 45.06, lon: 6.306 };
    const line = [
      [6.306, 45.06, 1580],
      [6.306, 45.07, 1800],
    ];
    const trackData = encodeTrack({ track: [line] });
    const { id } = await insertPlace(database, { ...site, source: 'community' });
    await saveTrail(database, id, trackData);
    const files = { 'elevation/coarse.tif': createGeoTiff(COARSE_AREA, () => 1700) };
    expect(await importElevations([village], files)).toContainEqual([1580, true]);
    const findElevationM = async (lat) =>
      (await findPlaceElevation(database, { ...site, lat, trackData })).elevationM;
    expect([await findElevationM(45.06), await findElevationM(45.07)]).toEqual([1580, 1700]);
  });

  it('estimates a submission from a town, flat ground or the coarse model', async () => {
    const terrain = createGeoTiff(COARSE_AREA, (lon) => (lon > 6 ? 1700 : lon > 5.5 ? 270 : 0));
    await importElevations([village], { 'elevation/coarse.tif': terrain });
    for (const [category, lat, lon, elevationM] of [
      ['museum', 45.048, 6.306, 1491],
      ['waterfall', 45.06, 6.306, 1700],
      ['castle', 45.72, 5.8, 250],
      ['beach', 45.72, 5.86, 250],
    ]) {
      expect(await findPlaceElevation(database, { category, lat, lon })).toEqual({
        elevationM,
        isElevationEstimated: true,
      });
    }
  });
});

describeWithRealFiles('OPEN_DATA_DIR', 'real elevation models', (directory) => {
  it('give the altitudes of Le Sappey and of Nice airport', async () => {
    const files = { ...GAZETTEER };
    for (const path of ['elevation/le-sappey-rgealti-5m.tif', 'elevation/N43E007.hgt.zip']) {
      files[path] = await readFile(`${directory}/${path}`);
    }
    await importFiles(files);
    const [villageM, airportM] = await sampler.samplePoints([
      { lat: 45.2606, lon: 5.7775 },
      { lat: 43.658, lon: 7.215 },
    ]);
    expect(Math.abs(villageM - 1000)).toBeLessThan(20);
    expect(Math.abs(airportM - 4)).toBeLessThan(8);
  });
});
