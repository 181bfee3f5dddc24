import { randomUUID } from 'node:crypto';

import { offsetCoordinates } from '@vadrouille/domain/geo/coordinates';
import { DAY_MS } from '@vadrouille/domain/units/durations';
import { afterEach, describe, expect, it } from 'vitest';

import { startFileBackend } from '../../../../test/backend-fixture';
import { createContributor, createContributors } from '../../../../test/contribution-client';
import { insertPlace } from '../../../../test/factories/place-factory';
import { deleteExpiredNotificationDataJob } from './notifications.jobs';

const backend = await startFileBackend();
const { database, clock, pushGateway } = backend;
const POSITION = { lon: 6.15, lat: 45.9 };

afterEach(async () => {
  clock.setNow(null);
  await database.deleteFrom('dangers').execute();
});

const listPayloads = async (user) =>
  (await user.listItems('/me/notifications')).map(({ payload }) => payload);
const listPositions = ({ id }) =>
  database.selectFrom('alertPositions').select(['lon', 'lat']).where('userId', '=', id).execute();
const saveSettings = (user, changes) =>
  user.sendRequest('PATCH', '/me/notification-settings', changes);
const createPayload = () => ({
  kind: 'challenge',
  subjectId: randomUUID(),
  theme: { fr: 'Lacs', en: 'Lakes' },
  isWinner: true,
});

async function createSubscriber(position = POSITION) {
  const user = await createContributor(backend);
  await saveSettings(user, { danger: true });
  expect((await user.sendRequest('POST', '/me/alert-position', position)).statusCode).toBe(204);
  return user;
}

async function reportDanger(author, eastM, northM = 0) {
  const position = offsetCoordinates(POSITION, eastM, northM);
  const place = await insertPlace(database, position);
  const report = { id: randomUUID(), placeId: place.id, type: 'rockfall', ...position };
  expect((await author.sendRequest('POST', '/dangers', report)).statusCode).toBe(201);
  return report;
}

describe('danger alerts', () => {
  it.each([
    [9900, 0, 1],
    [10_100, 0, 0],
    [0, 9900, 1],
    [0, 10_100, 0],
  ])('a danger %i m east and %i m north gives %i alert', async (eastM, northM, expectedCount) => {
    const user = await createSubscriber();

    await reportDanger(await createContributor(backend), eastM, northM);

    expect(await listPayloads(user)).toHaveLength(expectedCount);
  });

  it('alerts once for a retried report, and never its author', async () => {
    const [author, user] = [await createSubscriber(), await createSubscriber()];

    const report = await reportDanger(author, 1000);
    await Promise.all([1, 2, 3].map(() => author.sendRequest('POST', '/dangers', report)));

    expect(await listPayloads(user)).toMatchObject([
      { subjectId: report.id, dangerType: 'rockfall' },
    ]);
    expect(await listPayloads(author)).toEqual([]);
  });

  it('withdraws the alert of a resolved danger', async () => {
    const [author, user] = [await createContributor(backend), await createSubscriber()];
    const resolvedReport = await reportDanger(author, 1000);
    const activeReport = await reportDanger(author, 2000);

    await author.sendRequest('POST', `/dangers/${resolvedReport.id}/resolve`);

    expect(await listPayloads(user)).toMatchObject([{ subjectId: activeReport.id }]);
  });

  it('corrects the type of a sent alert, which stays read', async () => {
    const [author, user] = [await createContributor(backend), await createSubscriber()];
    const moderator = await createContributor(backend, { role: 'moderator' });
    const { id, placeId } = await reportDanger(author, 1000);
    const [alert] = await user.listItems('/me/notifications');
    await user.sendRequest('POST', '/me/notifications/read', { id: alert.id });
    await reportDanger(author, 2000);

    await moderator.sendRequest('PATCH', `/moderation/dangers/${id}`, { type: 'flooding' });

    expect(await user.listItems('/me/notifications')).toMatchObject([
      { isRead: false, payload: { dangerType: 'rockfall' } },
      { isRead: true, payload: { subjectId: id, placeId, dangerType: 'flooding' } },
    ]);
  });

  it('keeps no position and sends no alert by default, after an opt-out or after a sign-out', async () => {
    const defaultUser = await createContributor(backend);
    const [optedOutUser, signedOutUser] = [await createSubscriber(), await createSubscriber()];
    await defaultUser.sendRequest('POST', '/me/alert-position', POSITION);
    await saveSettings(optedOutUser, { danger: false });
    await signedOutUser.sendRequest('POST', '/auth/sign-out');

    await reportDanger(await createContributor(backend), 1000);

    const rows = await database.selectFrom('notifications').select('userId').execute();
    for (const user of [defaultUser, optedOutUser, signedOutUser]) {
      expect(await listPositions(user)).toEqual([]);
      expect(rows).not.toContainEqual({ userId: user.id });
    }
  });

  it('keeps only the latest position, rounded, for 24 hours', async () => {
    const user = await createSubscriber({ lon: 2.35, lat: 48.85 });
    await user.sendRequest('POST', '/me/alert-position', { lon: 6.15432, lat: 45.89876 });
    expect(await listPositions(user)).toEqual([POSITION]);

    clock.setNow(new Date(Date.now() + DAY_MS));
    await reportDanger(await createContributor(backend), 1000);
    expect(await listPayloads(user)).toEqual([]);

    await deleteExpiredNotificationDataJob.run(backend, {}, 1);
    expect(await listPositions(user)).toEqual([]);
  });
});

describe('the inbox', () => {
  it('gets a subject once, and skips deleted users and disabled kinds', async () => {
    const [user, mutedUser] = await createContributors(backend, 2);
    await saveSettings(mutedUser, { challenge: false });
    const payload = createPayload();

    await Promise.all(
      [1, 2].map(() => pushGateway.send([user.id, mutedUser.id, randomUUID()], payload)),
    );

    expect(await listPayloads(user)).toEqual([payload]);
    expect(await listPayloads(mutedUser)).toEqual([]);
  });

  it("marks only the caller's notifications as read, and none newer than createdUntil", async () => {
    const [user, otherUser] = await createContributors(backend, 2);
    for (let index = 0; index < 22; index++) {
      clock.setNow(new Date(Date.now() + index * 1000));
      await pushGateway.send([user.id, otherUser.id], createPayload());
    }
    const countUnread = async ({ sendRequest }) =>
      (await sendRequest('GET', '/me/notifications/unread')).json().unreadCount;
    const [, second] = await user.listItems('/me/notifications');

    await user.sendRequest('POST', '/me/notifications/read', { id: second.id });
    expect(await countUnread(user)).toBe(21);
    await user.sendRequest('POST', '/me/notifications/read', { createdUntil: second.createdAt });
    expect([await countUnread(user), await countUnread(otherUser)]).toEqual([1, 22]);
  });

  it("gets a submission's verdict, then the moderator's decision", async () => {
    const author = await createContributor(backend);
    const moderator = await createContributor(backend, { role: 'moderator' });
    backend.submissionChecker.setVerdict('review', ['profanity']);
    const { id, name: placeName } = (await author.submitPlace()).json();

    await backend.runPendingJobs();
    const decision = { targetType: 'place', targetId: id, action: 'approve' };
    await moderator.sendRequest('POST', '/moderation/decisions', decision);

    expect(await listPayloads(author)).toMatchObject([
      { kind: 'moderation', action: 'approve', placeName },
      { kind: 'submission', verdict: 'review', placeName, subjectId: id },
    ]);
  });
});
