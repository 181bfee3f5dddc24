import { findTile, getTileOrigin } from '@vadrouille/domain/tiles/tile';
import { DARK_LAND_RGB } from '@vadrouille/domain/map/dark-tile';
import { projectCoordinates } from '@vadrouille/domain/map/mercator';
import { sql } from 'kysely';
import sharp from 'sharp';
import { expect, test } from 'vitest';

import { encodeOsmPbf } from '../../importers/osm/pbf/encode-osm-pbf';
import { startFileBackend } from '../../../../test/backend-fixture';
import {
  createDataDirectory,
  formatFeatures,
  formatGeoNamesLine,
  formatPlaceGeoJson,
} from '../../../../test/factories/data-directory-factory';
import { createGeoTiff } from '../../../../test/factories/elevation-factory';
import { createGridWay, encodeGridExtract } from '../../../../test/factories/osm-factory';
import { GAZETTEER } from '../../../../test/import-fixture';
import { importDataDirectory } from '../../importers/import-data-directory';
import { COLORS, LAND_COVER_COLORS } from './style/palette';

const { server, database, objectStorage, clock } = await startFileBackend();

function getTileUrl(lon: number, lat: number, zoom: number, prefix = '/tiles') {
  const { z, x, y } = findTile({ lon, lat }, zoom);
  return `${prefix}/${z}/${x}/${y}.png`;
}

/** Returns the colours of the tile that contains a position, row by row. */
async function readTileColors(lon: number, lat: number, zoom: number) {
  const response = await server.inject(getTileUrl(lon, lat, zoom));
  expect(response.statusCode).toBe(200);
  const pixels = await sharp(response.rawPayload).removeAlpha().raw().toBuffer();
  return [...pixels.toString('hex').toUpperCase().matchAll(/.{6}/g)].map(([hex]) => `#${hex}`);
}

async function readColor(lon: number, lat: number, zoom: number) {
  const { x, y } = projectCoordinates({ lon, lat });
  const getPixelIndex = (fraction: number) => Math.floor(fraction * 2 ** zoom * 256) % 256;
  return (await readTileColors(lon, lat, zoom))[getPixelIndex(y) * 256 + getPixelIndex(x)];
}

function getRed(color: string) {
  return parseInt(color.slice(1, 3), 16);
}

async function importFiles(files) {
  const directory = await createDataDirectory({ ...GAZETTEER, ...files });
  await importDataDirectory({ database, objectStorage, directories: [directory] });
  clock.setNow(new Date(clock.getNow().getTime() + 2000));
}

test('an empty database gives land, sea, lakes, neighbours and town names', async () => {
  expect(await readColor(1, 45.2, 5)).toBe(COLORS.land);
  expect(await readColor(7.5, 42.6, 5)).toBe(COLORS.water);
  expect(await readColor(11, 49.7, 5)).not.toBeOneOf([COLORS.land, COLORS.water]);
  expect(await readColor(6.55, 46.45, 12)).toBe(COLORS.water);
  const bourgesColors = await readTileColors(2.4, 47.08, 12);
  expect(bourgesColors.filter((color) => getRed(color) < 80).length).toBeGreaterThan(50);
});

test('the dark scheme gives the same tile with dark land', async () => {
  const url = getTileUrl(2.4, 47.08, 12);
  const landIndex = (await readTileColors(2.4, 47.08, 12)).indexOf(COLORS.land);
  const headers = { 'if-none-match': (await server.inject(url)).headers.etag };
  const { rawPayload } = await server.inject({ url: `${url}?scheme=dark`, headers });
  const pixels = await sharp(rawPayload).removeAlpha().raw().toBuffer();
  expect([...pixels.subarray(3 * landIndex, 3 * landIndex + 3)]).toEqual(DARK_LAND_RGB);
});

test('the high-density variant has 512 pixels, and a matching ETag gives 304', async () => {
  const url = getTileUrl(2, 47, 5, '/tiles/2x');
  const { rawPayload, headers } = await server.inject(url);
  expect(await sharp(rawPayload).metadata()).toMatchObject({
    format: 'png',
    width: 512,
    height: 512,
  });
  const response = await server.inject({ url, headers: { 'if-none-match': headers.etag } });
  expect([response.statusCode, response.body]).toEqual([304, '']);
});

test.each(['3/0/0', '17/0/0', '4/16/0', '4/0/16', '4/-1/0', '4/1e0/0', `4/${'9'.repeat(30)}/0`])(
  'tile %s gives 422',
  async (tilePath) => {
    expect((await server.inject(`/tiles/${tilePath}.png`)).statusCode).toBe(422);
  },
);

test('an import replaces cached tiles, with its land cover and its coast', async () => {
  expect(await readColor(-2.757, 47.663, 14)).toBe(COLORS.land);
  const { headers } = await server.inject(getTileUrl(-2.757, 47.663, 14));
  // An island 1 km off the shore of the Landes, which its extract does not contain.
  const island = encodeOsmPbf({
    nodes: [
      { id: 1, lon: -1.345, lat: 44.1 },
      { id: 2, lon: -1.34, lat: 44.1 },
      { id: 3, lon: -1.34, lat: 44.105 },
    ],
    ways: [{ id: 1, nodeIds: [1, 2, 3, 1], tags: { natural: 'coastline' } }],
  });
  const ways = [
    createGridWay(2, '0,0 6,0 6,6 0,6 0,0', { landuse: 'forest' }),
    // A clockwise coastline encloses sea.
    createGridWay(3, '0,90 0,96 6,96', { natural: 'coastline' }),
    createGridWay(4, '6,96 6,90 0,90', { natural: 'coastline' }),
  ];
  await importFiles({
    'osm/test.osm.pbf': encodeGridExtract({ ways }),
    'osm/island.osm.pbf': island,
  });

  expect(await readColor(-2.757, 47.663, 14)).toBe(LAND_COVER_COLORS.forest);
  expect((await server.inject(getTileUrl(-2.757, 47.663, 14))).headers.etag).not.toBe(headers.etag);
  expect(await readColor(-2.757, 47.753, 14)).toBe(COLORS.water);
  expect(await readColor(-2.75, 47.753, 14)).toBe(COLORS.land);
  expect(await readColor(-1.341, 44.101, 14)).toBe(COLORS.land);
  expect(await readColor(-1.346, 44.104, 14)).toBe(COLORS.water);
  expect(await readColor(-1.3225, 44.095, 14)).toBe(COLORS.land);
});

test('a slope is shaded when it faces away from the light, and has contours', async () => {
  const grid = { minLon: 3, maxLat: 45.03, step: 0.0003, size: 100 };
  const ridge = createGeoTiff(grid, (lon) => 1500 - 30_000 * Math.abs(lon - 3.015));
  await importFiles({ 'elevation/ridge.tif': ridge });

  expect(getRed(await readColor(3.008, 45.015, 11))).toBeGreaterThanOrEqual(getRed(COLORS.land));
  expect(getRed(await readColor(3.022, 45.015, 11))).toBeLessThan(getRed(COLORS.land) - 20);
  // The tile spans 165 m of height, with a contour every 10 m.
  const reds = (await readTileColors(3.008, 45.015, 16)).map(getRed);
  const minima = reds.filter(
    (red, index) => red < reds[index - 1] && red <= reds[index + 1] && red < 241,
  );
  expect(Math.round(minima.length / 256)).toBeOneOf([16, 17]);
});

test('a name beside the edge of a metatile is drawn whole on its own side', async () => {
  const { lon, lat } = getTileOrigin({ z: 14, x: 8300.02, y: 5801.5 });
  const tags = { place: 'village', name: 'Châteauneuf' };
  const referenceLon = lon + 0.032;
  const nodes = [
    { id: 11, lon, lat, tags },
    { id: 12, lon: referenceLon, lat, tags },
  ];
  await importFiles({ 'osm/villages.osm.pbf': encodeGridExtract({ nodes }) });
  async function measureTextWidth(tileLon: number) {
    const colors = await readTileColors(tileLon, lat, 14);
    const columns = colors.flatMap((color, index) => (getRed(color) < 150 ? [index % 256] : []));
    return columns.length && Math.max(...columns) - Math.min(...columns);
  }

  const expectedWidth = await measureTextWidth(referenceLon);
  expect(expectedWidth).toBeGreaterThan(60);
  expect(Math.abs((await measureTextWidth(lon)) - expectedWidth)).toBeLessThan(2);
  expect(await measureTextWidth(lon - 0.01)).toBe(0);
});

test('outside an extract, an import draws walks, summits, huts and hamlets', async () => {
  // Each is at the centre of a tile of its own.
  const [walk, summit, hut, hamlet] = [0, 2, 4, 6].map((index) =>
    getTileOrigin({ z: 14, x: 8350.5 + index, y: 5900.5 }),
  );
  async function countInkPixels({ lon, lat }) {
    return (await readTileColors(lon, lat, 14)).filter((color) => color !== COLORS.land).length;
  }
  const line = [-0.008, 0.008].map((shift) => [walk.lon + shift, walk.lat]);
  expect(await countInkPixels(walk)).toBe(0);

  await importFiles({
    'trails/walks.geojson': formatFeatures(
      [
        {
          properties: { id: 'test:walk', name: 'Sentier des Crêtes', category: 'trail' },
          geometry: { type: 'LineString', coordinates: line },
        },
      ],
      { attribution: 'Test, CC0', toleranceM: 5 },
    ),
    'places/summits.geojson': formatPlaceGeoJson([
      {
        id: 'test:summit',
        name: 'Mont Chauve',
        category: 'natural_site',
        elevationM: 1200,
        ...summit,
      },
    ]),
    'amenities/huts.geojson': formatPlaceGeoJson([{ id: 'test:hut', kind: 'hut', ...hut }]),
    'gazetteer/FR.txt':
      formatGeoNamesLine() +
      formatGeoNamesLine({ id: 2, name: 'Les Granges', population: 0, ...hamlet }),
  });

  for (const position of [walk, summit, hut, hamlet]) {
    expect(await countInkPixels(position)).toBeGreaterThan(50);
  }
});

test('rendering recovers after its database connection is dropped', async () => {
  await readColor(-4, 46, 10);
  const { rows } = await sql`
    SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
    WHERE datname = current_database() AND application_name = 'vadrouille-tiles'
  `.execute(database);
  expect(rows).not.toEqual([]);
  expect(await readColor(-6, 46.5, 6)).toBe(COLORS.water);
});
