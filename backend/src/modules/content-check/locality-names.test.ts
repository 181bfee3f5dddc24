import { beforeEach, expect, it, vi } from 'vitest';

import { startFileBackend } from '../../../../test/backend-fixture';
import { createContributor } from '../../../../test/contribution-client';
import { insertPlace } from '../../../../test/factories/place-factory';
import { automaticChecker } from './automatic-checker';

const POSITION = { lat: 45.14, lon: 5.28 };

const backend = await startFileBackend();
beforeEach(() => {
  vi.spyOn(backend.submissionChecker, 'checkContent').mockImplementation(
    ({ photos: _photos, ...content }) => automaticChecker.checkContent(content),
  );
});
await backend.database
  .insertInto('gazetteerEntries')
  .values(
    ['Chatte', 'La Nègre'].map((name, index) => ({
      id: -1 - index,
      name,
      ...POSITION,
      featureCode: 'PPL',
      departmentCode: '38',
      population: 0,
      isBundled: false,
    })),
  )
  .execute();
const nearPlace = await insertPlace(backend.database, POSITION);
const farPlace = await insertPlace(backend.database, { lat: 47, lon: 2 });

it.each([
  ['Chatte est un joli village.', nearPlace, 'visible'],
  ['La Nègre vaut le détour.', nearPlace, 'visible'],
  ['La Nègre vaut le détour.', farPlace, 'hidden'],
  ['Sale Chatte', nearPlace, 'hidden'],
  ['Montre ta Chatte', nearPlace, 'hidden'],
  ['Nègre', nearPlace, 'hidden'],
])(
  'distinguishes the name of a nearby locality from profanity in %j',
  async (text, place, expectedStatus) => {
    const author = await createContributor(backend);
    expect((await author.writeReview(place.id, { text })).json().status).toBe(expectedStatus);
  },
);

it('publishes a village under its own name', async () => {
  const author = await createContributor(backend);
  await author.submitPlace({ name: 'Chatte', category: 'village', ...POSITION });
  await backend.runPendingJobs();
  expect(await author.listItems('/me/submissions')).toMatchObject([{ status: 'published' }]);
});
