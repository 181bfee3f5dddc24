import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it } from 'vitest';

import { drawLandscape } from '../../../../dev/server/contributions/draw-landscape';
import { startFileBackend } from '../../../../test/backend-fixture';
import {
  createContributor,
  createContributors,
  listPhotoFiles,
} from '../../../../test/contribution-client';
import { readZipEntries } from '../../../../test/read-zip-entries';
import { expireUnattachedPhotosJob } from '../photos/photo-deletion.service';

const backend = await startFileBackend();
const { server, clock, submissionChecker } = backend;
const THEMES = { themeFr: 'Ponts et viaducs', themeEn: 'Bridges' };

const getJson = async (url) => (await server.inject(url)).json();
const getErrorCode = async (request) => (await request).json().error?.code;

let year = 2030;
let challenge;
let moderator;
let users;
let file;

// Each test has June of its own year.
beforeEach(async () => {
  clock.setNow(`${++year}-06-10T10:00:00Z`);
  submissionChecker.setVerdict('approve', []);
  file = await drawLandscape(`entry ${year}`);
  challenge = await getJson('/challenges/current');
  moderator = await createContributor(backend, { role: 'moderator' });
  users = await createContributors(backend, 4);
});

const readChallenge = () => getJson(`/challenges/${challenge.id}`);
const sendEntry = (user, fields = {}) =>
  user.uploadPhoto({ challengeId: challenge.id, file, ...fields });
const sendEdit = (method, path, payload?) =>
  moderator.sendRequest(method, `/moderation/challenges${path}`, payload);
const castVotes = (voters, { id }, kind = 'helpful') =>
  Promise.all(voters.map((voter) => voter.castVote('photo', id, kind)));

async function createTwoEntries() {
  const earlierEntry = (await sendEntry(users[0])).json();
  clock.setNow(`${year}-06-11T10:00:00Z`);
  return [earlierEntry, (await sendEntry(users[1])).json()];
}

it('opens one seasonal challenge at midnight in Paris, however many requests race', async () => {
  expect(challenge).toMatchObject({
    status: 'open',
    theme: { fr: 'Villages perchés', en: 'Hilltop villages' },
    endsAt: `${year}-06-30T22:00:00.000Z`,
  });

  clock.setNow(challenge.endsAt);
  const replies = await Promise.all(users.map(() => getJson('/challenges/current')));

  expect(new Set(replies.map(({ id }) => id)).size).toBe(1);
  expect(replies[0]).toMatchObject({ month: `${year}-07`, status: 'open' });
  expect(await readChallenge()).toMatchObject({ status: 'closed', winningVoteCount: null });
});

describe('entries', () => {
  it('accepts one of 20 parallel entries, its retry, and another after its deletion', async () => {
    const responses = await Promise.all(Array.from({ length: 20 }, () => sendEntry(users[0])));

    const codes = responses.map((response) => response.json().error?.code);
    expect(codes.filter((code) => code === 'already_entered')).toHaveLength(19);
    const { items } = await getJson(`/challenges/${challenge.id}/entries`);
    expect(items).toMatchObject([{ challengeId: challenge.id, placeId: null }]);
    expect((await sendEntry(users[0], { id: items[0].id })).json()).toEqual(items[0]);
    await users[0].sendRequest('DELETE', `/photos/${items[0].id}`);
    expect((await sendEntry(users[0])).statusCode).toBe(201);
  }, 60_000);

  it('closes at exactly endsAt', async () => {
    clock.setNow(new Date(Date.parse(challenge.endsAt) - 1));
    const { id } = (await sendEntry(users[0])).json();
    await castVotes([users[2]], { id });
    expect(await readChallenge()).toMatchObject({ status: 'open', winner: null });

    clock.setNow(challenge.endsAt);
    expect(await getErrorCode(sendEntry(users[1]))).toBe('challenge_not_open');
    expect(await getErrorCode(sendEntry(users[1], { challengeId: randomUUID() }))).toBe(
      'not_found',
    );
    expect(await readChallenge()).toMatchObject({ status: 'closed', winner: { id } });
  });

  it('queues a flagged entry for moderation, then keeps it public without a place', async () => {
    submissionChecker.setVerdict('review', ['unsafe_photo']);
    const { id, url } = (await sendEntry(users[0])).json();
    expect((await server.inject(url)).statusCode).toBe(404);
    expect((await users[0].sendRequest('GET', '/challenges/current')).json()).toMatchObject({
      viewerEntry: { id, hiddenReason: 'check' },
    });
    expect(await moderator.listItems('/moderation/photos')).toContainEqual(
      expect.objectContaining({ id, place: null, purpose: 'challenge' }),
    );

    const decision = { targetType: 'photo', targetId: id, action: 'approve' };
    await moderator.sendRequest('POST', '/moderation/decisions', decision);
    clock.setNow(`${year}-06-25T10:00:00Z`);
    await expireUnattachedPhotosJob.run(backend, {});

    expect((await server.inject(url)).statusCode).toBe(200);
    expect((await users[0].submitPlace({ photoIds: [id] })).statusCode).toBe(422);
  });
});

describe('the winner', () => {
  it('has the most Helpful votes, and each entrant is notified once', async () => {
    const [, laterEntry] = await createTwoEntries();
    await castVotes([users[2]], laterEntry);

    clock.setNow(challenge.endsAt);
    await Promise.all(users.map(readChallenge));
    await backend.runPendingJobs();

    const { items } = await getJson('/challenges/past');
    expect(items[0]).toMatchObject({ winner: { id: laterEntry.id }, winningVoteCount: 1 });
    const inboxes = await Promise.all(users.map((user) => user.listItems('/me/notifications')));
    expect(inboxes).toMatchObject([
      [{ payload: { isWinner: false } }],
      [{ payload: { isWinner: true } }],
      [],
      [],
    ]);
  });

  it('is the earlier entry of a tie, since Helpful votes are final from endsAt', async () => {
    const [earlierEntry, laterEntry] = await createTwoEntries();
    await castVotes([users[2]], laterEntry);
    await castVotes([users[2]], earlierEntry);

    clock.setNow(challenge.endsAt);
    const codes = await Promise.all(
      [
        users[2].sendRequest('DELETE', `/votes/photo/${earlierEntry.id}`),
        users[2].castVote('photo', earlierEntry.id, 'flag'),
        users[3].castVote('photo', laterEntry.id, 'helpful'),
        users[3].castVote('photo', earlierEntry.id, 'flag'),
      ].map(getErrorCode),
    );

    expect(codes).toEqual([...Array(3).fill('challenge_closed'), undefined]);
    expect(await readChallenge()).toMatchObject({
      winner: { id: earlierEntry.id },
      winningVoteCount: 1,
    });
  });

  it('needs a vote', async () => {
    await createTwoEntries();
    clock.setNow(challenge.endsAt);

    expect(await readChallenge()).toMatchObject({
      winner: null,
      winningVoteCount: null,
      isResultPending: false,
    });
  });

  it.each([
    ['approve', 0],
    ['reject', 1],
  ])('awaits the decision on a flagged leader (%s)', async (action, winnerIndex) => {
    const entries = await createTwoEntries();
    for (const entry of entries) await castVotes([moderator], entry);
    await castVotes(users.slice(1), entries[0], 'flag');

    clock.setNow(challenge.endsAt);
    expect(await readChallenge()).toMatchObject({ winner: null, isResultPending: true });
    const decision = { targetType: 'photo', targetId: entries[0].id, action, reason: 'Checked.' };
    await moderator.sendRequest('POST', '/moderation/decisions', decision);

    expect(await readChallenge()).toMatchObject({
      winner: { id: entries[winnerIndex].id },
      isResultPending: false,
    });
  });

  it('does not await a flagged entry that cannot win', async () => {
    const [leader, runnerUp] = await createTwoEntries();
    for (const entry of [leader, runnerUp]) await castVotes([moderator], entry);
    await castVotes([users[0], users[2], users[3]], runnerUp, 'flag');

    clock.setNow(challenge.endsAt);

    expect(await readChallenge()).toMatchObject({ winner: { id: leader.id } });
  });

  it.each([true, false])(
    'is not replaced after deleting their account (result read: %s)',
    async (isRead) => {
      const [winner] = await createTwoEntries();
      await castVotes([users[2]], winner);
      clock.setNow(challenge.endsAt);
      if (isRead) await readChallenge();

      expect((await users[0].sendRequest('DELETE', '/me')).statusCode).toBe(200);
      await backend.runPendingJobs();

      expect(await readChallenge()).toMatchObject({ winner: null, winningVoteCount: 1 });
      expect(await listPhotoFiles(backend, winner.id)).toEqual([]);
    },
  );

  it('finds the entry and the win in their export', async () => {
    const { id } = (await sendEntry(users[0])).json();
    await castVotes([users[2]], { id });
    clock.setNow(`${year}-06-11T10:00:00Z`);
    await sendEdit('POST', `/${challenge.id}/close`);

    const files = await readZipEntries(
      (await users[0].sendRequest('GET', '/me/export')).rawPayload,
    );

    expect(Object.keys(files)).toContain(`photos/${id}.jpg`);
    expect(JSON.parse(files['data.json']).photos).toMatchObject([
      { challengeMonth: challenge.month, isWinner: true },
    ]);
  });
});

describe('the editor', () => {
  it('replaces the seasonal theme with a planned one', async () => {
    const input = { id: randomUUID(), month: `${year}-07`, ...THEMES };
    await sendEdit('POST', '', input);

    expect((await sendEdit('POST', '', input)).json()).toMatchObject({ status: 'upcoming' });
    expect(await getErrorCode(sendEdit('POST', '', { ...input, id: undefined }))).toBe(
      'month_taken',
    );
    expect(await getErrorCode(sendEntry(users[0], { challengeId: input.id }))).toBe(
      'challenge_not_open',
    );
    clock.setNow(challenge.endsAt);
    expect(await getJson('/challenges/current')).toMatchObject({ theme: { en: 'Bridges' } });
  });

  it('deletes a planned challenge, and no other', async () => {
    const { id } = (await sendEdit('POST', '', { month: `${year}-07`, ...THEMES })).json();

    expect((await users[0].sendRequest('DELETE', `/moderation/challenges/${id}`)).statusCode).toBe(
      403,
    );
    expect((await sendEdit('DELETE', `/${id}`)).statusCode).toBe(204);
    expect(await getErrorCode(sendEdit('DELETE', `/${challenge.id}`))).toBe('challenge_open');
    clock.setNow(challenge.endsAt);
    expect((await getJson('/challenges/current')).theme.en).not.toBe(THEMES.themeEn);
  });

  it("opens no challenge later than next month's", async () => {
    const { id } = (await sendEdit('POST', '', { month: `${year}-08`, ...THEMES })).json();
    await sendEdit('POST', `/${challenge.id}/close`);

    expect(await getErrorCode(sendEdit('POST', `/${id}/open`))).toBe('challenge_too_early');
  });

  it('opens one challenge at a time, and never reopens a closed one', async () => {
    const { id } = (await sendEdit('POST', '', { month: `${year}-07`, ...THEMES })).json();
    const path = `/${challenge.id}`;
    expect(await getErrorCode(sendEdit('POST', `/${id}/open`))).toBe('challenge_overlap');

    await sendEdit('POST', `${path}/close`);
    await sendEdit('POST', `/${id}/open`);

    expect(await getJson('/challenges/current')).toMatchObject({ id, status: 'open' });
    expect(await getErrorCode(sendEdit('POST', `${path}/open`))).toBe('challenge_closed');
    expect(await getErrorCode(sendEdit('PATCH', path, { endsAt: challenge.endsAt }))).toBe(
      'challenge_closed',
    );
    expect((await sendEdit('PATCH', path, { themeEn: 'Villages' })).json().theme).toEqual({
      fr: 'Villages perchés',
      en: 'Villages',
    });
  });

  it('starts the next challenge after an extended one, and rejects an end out of range', async () => {
    const setEnd = (endsAt) => sendEdit('PATCH', `/${challenge.id}`, { endsAt });
    const endsAt = `${year}-07-05T22:00:00.000Z`;
    expect((await setEnd(`${year}-06-09T00:00:00Z`)).statusCode).toBe(422);
    expect((await setEnd(`${year}-07-20T00:00:00Z`)).statusCode).toBe(422);
    await setEnd(endsAt);

    clock.setNow(`${year}-07-02T10:00:00Z`);
    expect(await getJson('/challenges/current')).toMatchObject({
      id: challenge.id,
      status: 'open',
    });
    clock.setNow(endsAt);
    expect(await getJson('/challenges/current')).toMatchObject({
      startsAt: endsAt,
      status: 'open',
    });
  });
});
