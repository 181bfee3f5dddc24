import { HOUR_MS } from '@vadrouille/domain/units/durations';
import { beforeEach, describe, expect, it } from 'vitest';

import { startFileBackend } from '../../../../test/backend-fixture';
import { createContributor } from '../../../../test/contribution-client';
import { insertPlace } from '../../../../test/factories/place-factory';
import { deleteEndedDangerPhotosJob } from '../dangers/dangers.jobs';

const backend = await startFileBackend();
const { server, database, clock, submissionChecker } = backend;

let moderator;
let author;
let place;

beforeEach(async () => {
  submissionChecker.setVerdict('approve', []);
  moderator = await createContributor(backend, { role: 'moderator' });
  author = await createContributor(backend);
  place = await insertPlace(database);
});

async function sendDecision(action, targetType, { id: targetId }, user = moderator) {
  const decision = { action, targetType, targetId, reason: 'Off topic.' };
  return (await user.sendRequest('POST', '/moderation/decisions', decision)).json();
}

async function reportDanger(user) {
  const photoId = (await user.uploadPhoto()).json().id;
  const input = {
    placeId: place.id,
    lat: place.lat,
    lon: place.lon,
    type: 'rockfall',
    note: 'Blocs',
    photoId,
  };
  return (await user.sendRequest('POST', '/dangers', input)).json();
}

const listDecisions = ({ id }) => moderator.listItems(`/moderation/decisions?targetId=${id}`);
const advanceHours = (hourCount) =>
  clock.setNow(new Date(clock.getNow().getTime() + hourCount * HOUR_MS));

it('shows the thumbnail of a removed photo, and the text of a removed review', async () => {
  const photo = (await author.uploadPhoto({ placeId: place.id })).json();
  const review = (await author.writeReview(place.id)).json();
  await sendDecision('reject', 'photo', photo);
  await sendDecision('reject', 'review', review);

  const [{ thumbnailUrl }] = await listDecisions(photo);
  expect((await server.inject(photo.thumbnailUrl)).statusCode).toBe(404);
  expect((await server.inject(thumbnailUrl)).statusCode).toBe(200);
  expect(await listDecisions(review)).toMatchObject([{ text: review.text }]);
});

it("never signs another user's upload that took the id of a deleted photo", async () => {
  const photo = (await author.uploadPhoto({ placeId: place.id })).json();
  await sendDecision('reject', 'photo', photo);
  await author.sendRequest('DELETE', `/photos/${photo.id}`);
  await moderator.uploadPhoto({ id: photo.id });

  expect(await author.listItems('/me/moderation-decisions')).toMatchObject([
    { thumbnailUrl: null },
  ]);
});

describe("a moderator's own content", () => {
  it.each([
    ['photo', async () => (await moderator.uploadPhoto({ placeId: place.id })).json()],
    ['review', async () => (await moderator.writeReview(place.id)).json()],
    ['place', async () => (await moderator.submitPlace()).json()],
    ['danger', () => reportDanger(moderator)],
  ])(
    'needs another moderator, and is not in their counts (%s)',
    async (targetType, createTarget) => {
      const readCounts = async () =>
        (await moderator.sendRequest('GET', '/moderation/counts')).json();
      const counts = await readCounts();
      submissionChecker.setVerdict('review', ['profanity']);
      const target = await createTarget();
      await backend.runPendingJobs();
      const expectedError = { error: { code: 'self_approval' } };

      expect(await readCounts()).toEqual(counts);
      expect(await sendDecision('approve', targetType, target)).toMatchObject(expectedError);
      expect(await sendDecision('reject', targetType, target)).toMatchObject({ action: 'reject' });
      expect(await sendDecision('restore', targetType, target)).toMatchObject(expectedError);
      const other = await createContributor(backend, { role: 'moderator' });
      expect(await sendDecision('restore', targetType, target, other)).toMatchObject({
        action: 'restore',
      });
    },
  );

  it('does not publish a hidden danger note through an edit', async () => {
    submissionChecker.setVerdict('review', ['profanity']);
    const { id } = await reportDanger(moderator);

    const response = await moderator.sendRequest('PATCH', `/moderation/dangers/${id}`, {
      note: 'Blocs !',
    });

    expect(response.json().error.code).toBe('self_approval');
  });
});

describe('resolving a danger', () => {
  const resolveDanger = (user, { id }) => user.sendRequest('POST', `/dangers/${id}/resolve`);

  it('is logged once, notified to its author, and reversible with its photo', async () => {
    const danger = await reportDanger(author);
    await resolveDanger(moderator, danger);
    await resolveDanger(moderator, danger);

    expect(await listDecisions(danger)).toMatchObject([
      { action: 'resolve', moderator: { id: moderator.id } },
    ]);
    expect(await author.listItems('/me/notifications')).toMatchObject([
      { payload: { action: 'resolve' } },
    ]);
    advanceHours(2);
    await deleteEndedDangerPhotosJob.run(backend, {});
    await sendDecision('restore', 'danger', danger);
    expect(await author.listItems(`/places/${place.id}/dangers`)).toMatchObject([
      { id: danger.id, photo: danger.photo },
    ]);
  });

  it('is logged for moderators only when its author does it, and is final once it expires', async () => {
    const danger = await reportDanger(author);
    await resolveDanger(author, danger);

    expect(await listDecisions(danger)).toMatchObject([{ moderator: { id: author.id } }]);
    expect(await author.listItems('/me/notifications')).toEqual([]);
    expect(await author.listItems('/me/moderation-decisions')).toEqual([]);
    advanceHours(73);
    expect((await sendDecision('restore', 'danger', danger)).error.code).toBe('danger_expired');
  });
});
