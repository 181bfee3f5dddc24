import { offsetCoordinates } from '@vadrouille/domain/geo/coordinates';
import { DAY_MS, HOUR_MS } from '@vadrouille/domain/units/durations';
import { beforeEach, describe, expect, it } from 'vitest';

import { startFileBackend } from '../../../../test/backend-fixture';
import { createContributor } from '../../../../test/contribution-client';
import { insertPlace } from '../../../../test/factories/place-factory';
import { deleteExpiredNotificationDataJob } from '../notifications/notifications.jobs';
import { withdrawEndedAlertsJob } from './dangers.jobs';

const backend = await startFileBackend();
const { database, clock } = backend;
const POSITION = { lon: 5.5, lat: 45.2 };

let author, explorer, moderator, place;
beforeEach(async () => {
  clock.setNow(null);
  await database.deleteFrom('places').execute();
  place = await insertPlace(database, POSITION);
  author = await createContributor(backend);
  explorer = await createContributor(backend);
  moderator = await createContributor(backend, { role: 'moderator' });
  for (const user of [author, explorer]) {
    await user.sendRequest('PATCH', '/me/notification-settings', { danger: true });
  }
});

const getPosition = (northM) => offsetCoordinates(POSITION, 0, northM);
const sendReport = (fields = {}) =>
  author.sendRequest('POST', '/dangers', {
    placeId: place.id,
    type: 'rockfall',
    ...POSITION,
    ...fields,
  });
const createReport = async (fields?) => (await sendReport(fields)).json();
const sendPosition = (northM, user = explorer) =>
  user.sendRequest('POST', '/me/alert-position', getPosition(northM));
const listAlerts = async (user = explorer) =>
  (await user.listItems('/me/notifications'))
    .map(({ payload }) => payload)
    .filter(({ kind }) => kind === 'danger');
const confirmReport = ({ id }) =>
  moderator.sendRequest('POST', '/moderation/decisions', {
    targetType: 'danger',
    targetId: id,
    action: 'approve',
  });

async function runJobAfter(job, delayMs) {
  clock.setNow(new Date(Date.now() + delayMs));
  await job.run(backend, {});
  clock.setNow(null);
}

describe('an explorer who approaches a danger', () => {
  it('is alerted within 10 km, once, even after leaving and returning', async () => {
    const { id, expiresAt } = await createReport();
    await sendPosition(11_200);
    expect(await listAlerts()).toEqual([]);

    await Promise.all([sendPosition(8900), sendPosition(8900)]);
    for (const northM of [1000, 50_000, 0]) await sendPosition(northM);

    expect(await listAlerts()).toMatchObject([{ subjectId: id, placeName: place.name, expiresAt }]);
  });

  it('gets the alert of the nearest danger last, so that it shows first', async () => {
    const nearReport = await createReport(getPosition(1500));
    const farReport = await createReport();

    await sendPosition(5000);

    expect(await listAlerts()).toMatchObject([
      { subjectId: nearReport.id },
      { subjectId: farReport.id },
    ]);
  });

  it('is not alerted as its author, without an opt-in, or once it has ended', async () => {
    const { id } = await createReport();
    await createReport({ observedAt: new Date(Date.now() - 73 * HOUR_MS).toISOString() });
    for (const user of [author, moderator]) {
      await sendPosition(0, user);
      expect(await listAlerts(user)).toEqual([]);
    }

    await author.sendRequest('POST', `/dangers/${id}/resolve`);
    await sendPosition(0);
    expect(await listAlerts()).toEqual([]);
  });
});

describe('an alert', () => {
  it('is withdrawn when its danger expires, and lasts as long as a confirmed one', async () => {
    const [confirmedReport] = [await createReport(), await createReport()];
    await sendPosition(0);
    await confirmReport(confirmedReport);

    await runJobAfter(withdrawEndedAlertsJob, 71 * HOUR_MS);
    expect(await listAlerts()).toHaveLength(2);
    await runJobAfter(withdrawEndedAlertsJob, 73 * HOUR_MS);
    await runJobAfter(deleteExpiredNotificationDataJob, 100 * DAY_MS);

    expect(await listAlerts()).toMatchObject([{ subjectId: confirmedReport.id, expiresAt: null }]);
  });

  it('is withdrawn when the place of its danger is removed', async () => {
    await createReport();
    await sendPosition(0);
    await database.updateTable('places').set({ status: 'rejected' }).execute();

    await runJobAfter(withdrawEndedAlertsJob, 0);

    expect(await listAlerts()).toEqual([]);
  });
});

describe('a danger reported on a route', () => {
  const listAreaDangers = () => explorer.listItems('/dangers?bbox=5,45,6,46');
  const listPlaceDangers = () => explorer.listItems(`/places/${place.id}/dangers`);

  it('shows and alerts where it is, 40 km from the destination, whose page omits it', async () => {
    await sendPosition(45_000);
    const position = getPosition(40_000);
    expect((await sendReport(position)).statusCode).toBe(422);

    const { id } = await createReport({ ...position, isOnRoute: true });

    expect(await listPlaceDangers()).toEqual([]);
    expect(await listAlerts()).toMatchObject([{ subjectId: id, routePosition: position }]);
    expect((await listAlerts())[0].placeName).not.toBe(place.name);

    const movedPosition = getPosition(41_000);
    await moderator.sendRequest('PATCH', `/moderation/dangers/${id}`, movedPosition);
    await database.updateTable('places').set({ status: 'rejected' }).execute();
    expect(await listAreaDangers()).toMatchObject([{ id, isOnRoute: true, ...movedPosition }]);
    expect(await listAlerts()).toMatchObject([{ routePosition: movedPosition }]);
  });

  it('shows on the destination when it is within 2 km of it', async () => {
    await createReport({ ...getPosition(1500), isOnRoute: true });

    expect(await listPlaceDangers()).toMatchObject([{ isOnRoute: false }]);
  });

  it('must be in France', async () => {
    const response = await sendReport({ lon: 7.68, lat: 45.07, isOnRoute: true });

    expect(response.json().error.fields).toMatchObject({ lat: 'outside_france' });
  });
});
