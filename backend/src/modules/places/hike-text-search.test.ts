import { expect, it } from 'vitest';

import { startFileBackend } from '../../../../test/backend-fixture';
import { insertPlace } from '../../../../test/factories/place-factory';
import { getNames } from '../../../../test/list-requests';

const { database, server } = await startFileBackend();

it('searches the names of hikes for a category word under a hike filter', async () => {
  const trail = JSON.stringify({
    difficulty: 'easy',
    distanceKm: 4,
    gainM: 50,
    durationMin: 70,
    figureSource: 'track',
    isLoop: true,
    isApproximate: false,
    isDemo: false,
  });
  await insertPlace(database, { name: 'Lac Vert', category: 'lake' });
  await insertPlace(database, { name: 'Tour du lac Vert', category: 'trail', trail });

  expect(await getNames(server, { q: 'lac' })).toEqual(['Lac Vert']);
  expect(await getNames(server, { q: 'lac', difficulty: 'easy' })).toEqual(['Tour du lac Vert']);
});
