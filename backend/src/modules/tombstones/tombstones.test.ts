import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { startFileBackend } from '../../../../test/backend-fixture';
import { createContributors } from '../../../../test/contribution-client';
import { insertPlace } from '../../../../test/factories/place-factory';

const backend = await startFileBackend();
const [author, otherUser] = await createContributors(backend, 2);
const { id: placeId } = await insertPlace(backend.database);
const { id: reviewId } = (await otherUser.writeReview(placeId)).json();

it.each([
  ['/reviews', (id) => author.writeReview(placeId, { id })],
  ['/photos', (id) => author.uploadPhoto({ id, placeId })],
  [
    '/replies',
    (id) => author.sendRequest('POST', `/reviews/${reviewId}/replies`, { id, text: 'Merci !' }),
  ],
  ['/me/submissions', (id) => author.submitPlace({ id })],
])('a repeated create does not undo DELETE %s/:id', async (collectionPath, createContribution) => {
  const id = randomUUID();
  await createContribution(id);
  expect((await author.sendRequest('DELETE', `${collectionPath}/${id}`)).statusCode).toBe(204);

  expect((await createContribution(id)).json().error.code).toBe('already_deleted');
  expect((await createContribution(randomUUID())).statusCode).toBe(201);
});
