import { expect, it } from 'vitest';

import { createGeoTiff } from '../../../../test/factories/elevation-factory';
import { createPlaceFiles, GAZETTEER, startImportFixture } from '../../../../test/import-fixture';
import { findPlaceElevation } from '../../modules/elevation/elevation.service';

const { database, importFiles, listPlaces } = await startImportFixture();

/** No cell is at sea level, as along a steep coast. */
const COARSE_FILE = createGeoTiff({ minLon: 8, maxLat: 43.5, step: 0.03, size: 100 }, () => 500);

it('sets sea beaches to sea level, and limits the estimates around them', async () => {
  const places = [
    ['Plage de Nonza', 'beach', 42.7914, 9.3452, 0, 0],
    ['Plage de Porto', 'beach', 42.2652, 8.6909, 0, 0],
    ['Plage de Bussaglia', 'beach', 42.2822, 8.6875, 0, 0],
    ['Baignade du Pont', 'beach', 42.2619, 8.7095, 1, 50],
    ['Tour de Farinole', 'monument', 42.7305, 9.3425, 1, 150],
    ['Piscines d’Aïtone', 'beach', 42.262, 8.825, 500, 500],
  ].map(([name, category, lat, lon, minM, maxM], index) => ({
    fields: { id: `guide:${index}`, name, category, lat, lon },
    minM,
    maxM,
  }));
  const placeFiles = createPlaceFiles(...places.map(({ fields }) => fields));
  await importFiles({ ...placeFiles, 'elevation/coarse.tif': COARSE_FILE });

  const rows = await listPlaces();
  for (const { fields, minM, maxM } of places) {
    const { elevationM } = rows.find(({ lon }) => lon === fields.lon);
    expect(elevationM, fields.name).toBeGreaterThanOrEqual(minM);
    expect(elevationM, fields.name).toBeLessThanOrEqual(maxM);
  }
});

it('gives the cliff height of a fine model to a viewpoint, not to the beach below', async () => {
  const cliff = createGeoTiff({ minLon: 9.33, maxLat: 42.8, step: 0.0005, size: 60 }, () => 160);
  await importFiles({ ...GAZETTEER, 'elevation/fine.tif': cliff });
  const findElevationM = async (category) =>
    (await findPlaceElevation(database, { category, lat: 42.7914, lon: 9.3452 })).elevationM;

  expect([await findElevationM('viewpoint'), await findElevationM('beach')]).toEqual([160, 0]);
});
