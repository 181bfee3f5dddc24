import { randomUUID } from 'node:crypto';

import { describe, expect, it, vi } from 'vitest';

import { startFileBackend } from '../../../../test/backend-fixture';
import { createContributors } from '../../../../test/contribution-client';
import { insertPlace } from '../../../../test/factories/place-factory';

const backend = await startFileBackend();
const [author, otherUser] = await createContributors(backend, 2);
const { id: placeId, lat, lon } = await insertPlace(backend.database);
const { id: reviewId } = (await otherUser.writeReview(placeId)).json();

describe.each([
  ['/reviews', (id) => author.writeReview(placeId, { id })],
  ['/photos', (id) => author.uploadPhoto({ id, placeId })],
  [
    '/replies',
    (id) => author.sendRequest('POST', `/reviews/${reviewId}/replies`, { id, text: 'Merci !' }),
  ],
  ['/me/submissions', (id) => author.submitPlace({ id })],
])('DELETE %s/:id', (collectionPath, createContribution) => {
  const deleteContribution = async (user, id) =>
    (await user.sendRequest('DELETE', `${collectionPath}/${id}`)).statusCode;

  it('is not undone by a repeated create', async () => {
    const id = randomUUID();
    await createContribution(id);
    expect(await deleteContribution(author, id)).toBe(204);
    expect((await createContribution(id)).json().error.code).toBe('already_deleted');
  });

  it('cancels a create that arrives later, when it comes from the same user', async () => {
    const [id, otherId] = [randomUUID(), randomUUID()];
    expect(await deleteContribution(author, id)).toBe(404);
    expect(await deleteContribution(otherUser, otherId)).toBe(404);

    expect((await createContribution(id)).json().error.code).toBe('already_deleted');
    expect((await createContribution(otherId)).statusCode).toBe(201);
  });
});

it('cancels a create whose check is in progress', async () => {
  const id = randomUUID();
  vi.spyOn(backend.submissionChecker, 'checkContent').mockImplementationOnce(async () => {
    await author.sendRequest('DELETE', `/photos/${id}`);
    return { verdict: 'approve', reasons: [] };
  });
  expect((await author.uploadPhoto({ id, placeId })).json().error.code).toBe('already_deleted');
});

it('cancels a danger report that its author resolved before it arrived', async () => {
  const report = { id: randomUUID(), placeId, type: 'rockfall', lat, lon };
  await author.sendRequest('POST', `/dangers/${report.id}/resolve`, {});
  const response = await author.sendRequest('POST', '/dangers', report);
  expect(response.json().error.code).toBe('already_deleted');
});
