import { expect, it, vi } from 'vitest';

import { startFileBackend } from '../../../test/backend-fixture';
import { insertPlace } from '../../../test/factories/place-factory';
import { findPlaceElevation } from '../modules/elevation/elevation.service';
import { startListening } from '../server';
import { readRegionalLakes, readRegionalLand } from './bundled-geography';

vi.mock('./bundled-geography', { spy: true });

const { server, database } = await startFileBackend();

it('reads no shoreline file once the server listens', async () => {
  const site = { category: 'beach', lon: -4.73, lat: 48.039 };
  const beach = await insertPlace(database, { ...site, elevationM: 0 });
  await insertPlace(database, {
    name: 'Musée du Raz',
    category: 'museum',
    lon: -4.725,
    lat: 48.039,
  });
  await startListening(server, { HOST: '127.0.0.1', PORT: 0 });
  expect(readRegionalLand).toHaveBeenCalledOnce();
  vi.clearAllMocks();

  const planB = (await server.inject(`/places/${beach.id}/plan-b?date=2027-07-14`)).json();
  const elevation = await findPlaceElevation(database, site);

  expect(planB.indoor).toMatchObject([{ name: 'Musée du Raz' }]);
  expect(elevation.elevationM).toBe(0);
  expect(readRegionalLand).not.toHaveBeenCalled();
  expect(readRegionalLakes).not.toHaveBeenCalled();
});
