import { describe, expect, it, onTestFinished } from 'vitest';

import { startFileBackend } from '../../../../test/backend-fixture';
import { createContributors } from '../../../../test/contribution-client';
import { insertPlace } from '../../../../test/factories/place-factory';
import { runTransaction } from '../../infrastructure/database/transaction';
import { restoreContent } from './visibility.service';

const backend = await startFileBackend();
const { database, server, clock } = backend;
const [author, ...voters] = await createContributors(backend, 4);

async function createContent(targetType) {
  const { id: placeId } = await insertPlace(database);
  const response = await (targetType === 'photo'
    ? author.uploadPhoto({ placeId })
    : author.writeReview(placeId));
  return { ...response.json(), listUrl: `/places/${placeId}/${targetType}s` };
}

const castFlags = (users, targetType, id) =>
  Promise.all(users.map((user) => user.castVote(targetType, id, 'flag')));
const getStatusCode = async (url) => (await server.inject(url)).statusCode;

it('acceptance check 9: the third flag hides a photo from other users', async () => {
  const { id, url, thumbnailUrl, listUrl } = await createContent('photo');
  await castFlags([voters[0], voters[0], voters[1]], 'photo', id);
  expect(await voters[2].listItems(listUrl)).toMatchObject([{ id, flags: 2 }]);

  expect((await voters[2].castVote('photo', id, 'flag')).json().isHidden).toBe(true);

  expect(await voters[2].listItems(listUrl)).toEqual([]);
  expect([await getStatusCode(url), await getStatusCode(thumbnailUrl)]).toEqual([404, 404]);
});

it("signs a hidden photo's URLs for its author, for that photo and 30 minutes at most", async () => {
  const photos = [await createContent('photo'), await createContent('photo')];
  for (const { id } of photos) await castFlags(voters, 'photo', id);

  const [{ url, thumbnailUrl }] = await author.listItems('/me/photos');

  expect(await getStatusCode(url.replace(photos[1].id, photos[0].id))).toBe(404);
  expect(await getStatusCode(`${photos[1].url}?signature=x`)).toBe(404);
  onTestFinished(() => clock.setNow(null));
  clock.setNow(new Date(Date.now() + 14 * 60_000));
  expect([await getStatusCode(url), await getStatusCode(thumbnailUrl)]).toEqual([200, 200]);
  clock.setNow(new Date(Date.now() + 30 * 60_000));
  expect(await getStatusCode(url)).toBe(404);
});

describe.each(['photo', 'review'])('votes on a %s', (targetType) => {
  it('can be changed and withdrawn, but never cast by its author', async () => {
    const { id, listUrl } = await createContent(targetType);
    const [voter, otherVoter] = voters;
    const getVotes = async (user) => {
      const [{ helpful, flags, viewerVote }] = await user.listItems(listUrl);
      return [helpful, flags, viewerVote];
    };

    expect((await author.castVote(targetType, id, 'helpful')).statusCode).toBe(403);
    await voter.castVote(targetType, id, 'helpful');
    expect(await getVotes(voter)).toEqual([1, 0, 'helpful']);
    expect(await getVotes(otherVoter)).toEqual([1, 0, null]);
    await voter.castVote(targetType, id, 'flag');
    expect(await getVotes(voter)).toEqual([0, 1, 'flag']);
    await voter.sendRequest('DELETE', `/votes/${targetType}/${id}`);
    expect(await getVotes(voter)).toEqual([0, 0, null]);
  });

  it('hide it from every list and count, and its author sees why', async () => {
    const { id, placeId, listUrl } = await createContent(targetType);

    await castFlags(voters, targetType, id);

    expect((await server.inject(listUrl)).json().items).toEqual([]);
    expect((await server.inject('/review-queue')).body).not.toContain(id);
    expect((await server.inject(`/places/${placeId}`)).json()).toMatchObject({
      ratingAvg: null,
      ratingCount: 0,
      popularity: 0,
      thumbnailUrl: null,
    });
    expect((await author.listItems(`/me/${targetType}s`))[0]).toMatchObject({
      id,
      status: 'hidden',
      hiddenReason: 'flags',
    });
  });

  it('hide it again after a restoration only when they come from other users', async () => {
    const { id, listUrl } = await createContent(targetType);
    await castFlags(voters, targetType, id);
    await runTransaction(database, (transaction) =>
      restoreContent(transaction, { targetType, targetId: id }),
    );

    for (const voter of voters) await voter.sendRequest('DELETE', `/votes/${targetType}/${id}`);
    await castFlags(voters, targetType, id);
    expect(await author.listItems(listUrl)).toMatchObject([{ id, flags: 0 }]);

    await castFlags(await createContributors(backend, 3), targetType, id);
    expect(await author.listItems(listUrl)).toEqual([]);
  });
});

it('keeps a flagged review hidden when it is edited, and counts flags again on a new text', async () => {
  const { id, listUrl } = await createContent('review');
  const editText = async (text) =>
    (await author.sendRequest('PATCH', `/reviews/${id}`, { text })).json();
  await castFlags(voters, 'review', id);

  expect((await editText('Second text.')).status).toBe('hidden');
  await runTransaction(database, (transaction) =>
    restoreContent(transaction, { targetType: 'review', targetId: id }),
  );
  expect((await editText('Third text.')).status).toBe('visible');
  await castFlags(voters, 'review', id);

  expect(await author.listItems(listUrl)).toEqual([]);
});
