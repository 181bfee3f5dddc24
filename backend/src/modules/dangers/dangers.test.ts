import { randomUUID } from 'node:crypto';

import { getCoordinates } from '@vadrouille/domain/trails/track';
import { HOUR_MS } from '@vadrouille/domain/units/durations';
import { beforeEach, expect, it } from 'vitest';

import { seedDanger } from '../../../../dev/server/contributions/seed-danger';
import { seedTestLogins } from '../../../../dev/server/test-logins';
import { startFileBackend } from '../../../../test/backend-fixture';
import { createContributor } from '../../../../test/contribution-client';
import { insertPlace } from '../../../../test/factories/place-factory';
import { createLine, createTrackPoint } from '../../../../test/factories/trail-factory';
import { encodeTrack } from '../../geography/track-codec';
import { moveMergedContent } from '../../importers/publishing/move-merged-content';
import { readContentHash } from '../offline/region-places.repository';
import { withdrawAndRedirect } from '../places/imported-places.service';
import { saveTrail } from '../trails/trail-storage.service';
import { deleteEndedDangerPhotosJob } from './dangers.jobs';
import { readDangerIndex } from './dangers.service';

let checkResult;
const backend = await startFileBackend({
  submissionChecker: { checkContent: async () => checkResult },
});
const { server, database, clock } = backend;
const moderator = await createContributor(backend, { role: 'moderator' });

const getPosition = (eastM, northM) => getCoordinates(createTrackPoint([eastM, northM]));

/** Inserts a hike that runs 6 km north. */
async function insertHike(eastM) {
  const place = await insertPlace(database, { category: 'trail', ...getPosition(eastM, 0) });
  const line = createLine([
    [eastM, 0, 1000],
    [eastM, 6000, 1400],
  ]);
  await saveTrail(database, place.id, encodeTrack({ track: [line] }));
  return place;
}

let author, hike, startMs;
beforeEach(async () => {
  startMs = Date.now();
  clock.setNow(new Date(startMs));
  checkResult = { verdict: 'approve', reasons: [] };
  await database.deleteFrom('places').execute();
  author = await createContributor(backend);
  hike = await insertHike(0);
});

const getTime = (offsetMs) => new Date(startMs + offsetMs).toISOString();
const sendReport = (fields = {}, user = author) =>
  user.sendRequest('POST', '/dangers', {
    placeId: hike.id,
    type: 'rockfall',
    note: 'Loose blocks.',
    ...getPosition(0, 5000),
    ...fields,
  });
const createReport = async (fields?) => (await sendReport(fields)).json();
const uploadPhoto = async (user = author) => (await user.uploadPhoto()).json().id;
const listDangers = async ({ id } = hike) =>
  (await server.inject(`/places/${id}/dangers`)).json().items;
const getStatusCode = async (url) => (await server.inject(url)).statusCode;
const sendDecision = (action, { id }) =>
  moderator.sendRequest('POST', '/moderation/decisions', {
    targetType: 'danger',
    targetId: id,
    action,
    reason: 'Checked on site.',
  });

it('shows a report on every trail within 100 m and in its box, without its author', async () => {
  const [nearHike, farHike] = [await insertHike(95), await insertHike(-105)];
  const id = randomUUID();
  const fields = { id, photoId: await uploadPhoto() };
  const responses = await Promise.all([sendReport(fields), sendReport(fields)]);
  expect(responses.map(({ statusCode }) => statusCode)).toEqual([201, 201]);
  expect((await sendReport({ id }, moderator)).statusCode).toBe(409);

  const dangers = await listDangers();
  expect(dangers).toMatchObject([{ id, note: 'Loose blocks.', status: 'active', isOwn: false }]);
  expect(JSON.stringify(dangers)).not.toContain(author.id);
  expect(await getStatusCode(dangers[0].photo.url)).toBe(200);
  expect(await listDangers(nearHike)).toEqual(dangers);
  expect(await listDangers(farHike)).toEqual([]);
  expect(await author.listItems('/dangers?bbox=5.9,45,6.1,45.1')).toMatchObject([{ isOwn: true }]);
  expect(await author.listItems('/dangers?bbox=5.9,44.9,6.1,45')).toEqual([]);
  expect(await moderator.listItems('/moderation/dangers')).toMatchObject([
    { author: { id: author.id } },
  ]);
});

it('accepts a position within 2 km of the track, and rejects invalid fields', async () => {
  expect((await sendReport(getPosition(1990, 5000))).statusCode).toBe(201);
  for (const [fields, fieldName] of [
    [getPosition(2010, 5000), 'lat'],
    [{ note: 'a'.repeat(301) }, 'note'],
    [{ observedAt: 'yesterday' }, 'observedAt'],
    [{ observedAt: '0000-01-01T00:00:00+01:00' }, 'observedAt'],
    [{ photoId: await uploadPhoto(moderator) }, 'photoId'],
  ]) {
    expect((await createReport(fields)).error.fields).toHaveProperty([fieldName]);
  }
  expect(await listDangers()).toHaveLength(1);
});

it('expires a report 72 h after its observation, unless a moderator confirms it', async () => {
  const lateReport = await createReport({ observedAt: getTime(-73 * HOUR_MS) });
  const queuedReport = await createReport({ observedAt: getTime(-70 * HOUR_MS) });
  const confirmedReport = await createReport({ observedAt: getTime(500 * HOUR_MS) });
  expect(lateReport.status).toBe('expired');
  expect(confirmedReport.expiresAt).toBe(getTime(72 * HOUR_MS));
  await sendDecision('approve', confirmedReport);
  expect((await moderator.sendRequest('GET', '/moderation/counts')).json().dangerCount).toBe(1);

  clock.setNow(getTime(2 * HOUR_MS - 1));
  expect(await listDangers()).toHaveLength(2);
  clock.setNow(getTime(2 * HOUR_MS));
  expect(await listDangers()).toHaveLength(1);
  expect((await sendDecision('approve', queuedReport)).statusCode).toBe(409);
  clock.setNow(getTime(1000 * HOUR_MS));
  expect(await listDangers()).toMatchObject([{ id: confirmedReport.id, expiresAt: null }]);
});

it('lets only the author or a moderator resolve a report', async () => {
  const resolveReport = (user, { id }) => user.sendRequest('POST', `/dangers/${id}/resolve`);
  const [first, second] = [await createReport(), await createReport()];
  expect((await resolveReport(await createContributor(backend), first)).statusCode).toBe(403);
  expect((await resolveReport(author, first)).json().status).toBe('resolved');
  await resolveReport(moderator, second);
  expect(await listDangers()).toEqual([]);
});

it('deletes the photos of resolved and expired reports, and of no other', async () => {
  const resolvedReport = await createReport({ photoId: await uploadPhoto() });
  await createReport({ photoId: await uploadPhoto(), observedAt: getTime(-71 * HOUR_MS) });
  const activePhotoId = await uploadPhoto();
  await createReport({ photoId: activePhotoId });
  await author.sendRequest('POST', `/dangers/${resolvedReport.id}/resolve`);
  clock.setNow(getTime(24 * HOUR_MS));

  await deleteEndedDangerPhotosJob.run(backend, {}, 1);

  const photos = database.selectFrom('photos').select('id').where('userId', '=', author.id);
  expect(await photos.execute()).toEqual([{ id: activePhotoId }]);
});

it('publishes a flagged report without its note and photo until it is confirmed', async () => {
  checkResult = { verdict: 'review', reasons: ['check_failed'] };
  const photoId = await uploadPhoto();
  const report = await createReport({ photoId });
  expect(report.checkReasons).toEqual(['check_failed']);
  expect(await listDangers()).toMatchObject([{ note: '', photo: null }]);
  expect(await getStatusCode(`/photos/${photoId}/full.jpg`)).toBe(404);
  const [queued] = await moderator.listItems('/moderation/dangers');
  expect([queued.note, await getStatusCode(queued.photo.url)]).toEqual(['Loose blocks.', 200]);

  await sendDecision('approve', report);
  expect(await listDangers()).toMatchObject([{ note: 'Loose blocks.' }]);
  expect(await getStatusCode(`/photos/${photoId}/full.jpg`)).toBe(200);
  await sendDecision('reject', report);
  expect(await listDangers()).toEqual([]);
  expect(await getStatusCode(`/photos/${photoId}/full.jpg`)).toBe(404);
});

it('logs an edit, which invalidates the offline archives that contain the report', async () => {
  const report = await createReport();
  const editReport = (fields) =>
    moderator.sendRequest('PATCH', `/moderation/dangers/${report.id}`, fields);
  const readHash = () =>
    readContentHash(database, { placeIds: [], photoIds: [], dangerIds: [report.id] });
  const previousHash = await readHash();

  expect((await editReport(getPosition(3000, 0))).statusCode).toBe(422);
  expect((await editReport({ type: 'flooding' })).json().previousValues).toEqual({
    dangerType: 'rockfall',
  });
  expect(await readHash()).not.toBe(previousHash);
  expect((await readDangerIndex(backend, [hike.id])).dangers).toMatchObject([
    { type: 'flooding', note: 'Loose blocks.', placeIds: [hike.id] },
  ]);
});

it('keeps an active report through a merge, and anonymizes it on account deletion', async () => {
  const { id } = await createReport({ photoId: await uploadPhoto() });
  await createReport({ observedAt: getTime(-73 * HOUR_MS) });
  const successor = await insertHike(500);
  const redirects = [{ oldPlaceId: hike.id, placeId: successor.id }];
  await withdrawAndRedirect(database, { withdrawnIds: [], redirects }, moveMergedContent);

  expect((await author.sendRequest('DELETE', '/me')).statusCode).toBeLessThan(300);
  expect(await database.selectFrom('dangers').selectAll().execute()).toMatchObject([
    { id, placeId: successor.id, userId: null, note: '', photoId: null },
  ]);
});

it('seeds a sample danger again once it has expired', async () => {
  await seedTestLogins(database);
  for (const offsetH of [0, 1, 80]) {
    clock.setNow(getTime(offsetH * HOUR_MS));
    await seedDanger(backend);
    expect(await listDangers()).toHaveLength(1);
  }
});
