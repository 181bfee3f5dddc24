import { act, screen } from 'expo-router/testing-library';

import * as logFile from '@/services/files/logFile';
import { listWalks } from '@/services/walks/walksStore';
import { readWalk, saveWalk } from '@/services/walks/walkStorage';

import { createFix, createTrailPlan } from '../../../../test/factories/navigation-factory';
import { TRAILHEAD } from '../../../../test/factories/trail-factory';
import { createTrack } from '../../../../test/navigation-trip';
import { advanceTime } from '../../../test/advanceTime';
import { createFakeLocationProvider } from '../../../test/createFakeLocationProvider';
import { createPlaceRoutes, TEST_PLACE } from '../../../test/createPlaceRoutes';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';

const { trail } = createTrailPlan(createTrack('0,0 1000,0'));

async function launchApp(url, routes = {}, providerState = {}) {
  const locationProvider = createFakeLocationProvider(providerState);
  const view = await renderApp(url, { routes, services: { locationProvider } });
  /** Sends a fix every 50 m, at 1.25 m/s. */
  async function walkEast(fromM, toM) {
    for (let eastM = fromM; eastM <= toM; eastM += 50) {
      const fix = createFix([eastM, 0], { timestampMs: Date.UTC(2027, 5, 21, 7) + eastM * 800 });
      await act(async () => locationProvider.emitFix(fix));
    }
    await advanceTime(1000);
  }
  return { ...view, device: locationProvider.state, walkEast };
}

async function launchTrail(url = `/place/${TEST_PLACE.id}`, figures = {}) {
  const place = { ...TEST_PLACE, ...TRAILHEAD, category: 'trail', trail: { ...trail, ...figures } };
  return launchApp(url, {
    ...createPlaceRoutes({ place }),
    [`/places/${place.id}/trail`]: place.trail,
    [`/places/${place.id}/trail/amenities`]: { items: [], parking: null, station: null },
  });
}

async function pressButtons(...names) {
  for (const name of names) {
    await pressButton(name);
    await advanceTime(1000);
  }
}

afterEach(() => jest.restoreAllMocks());

test('records with a pause, survives a kill, and ends on the summary', async () => {
  const firstRun = await launchApp('/record');
  await pressButtons('Start recording');
  await firstRun.walkEast(0, 400);
  await pressButtons('Pause');
  expect(firstRun.device.watch).toBeNull();
  await firstRun.walkEast(450, 550);
  await pressButtons('Continue');
  await firstRun.walkEast(600, 800);
  expect(screen.getByLabelText(/^Distance, 0.6\skm/)).toBeVisible();
  firstRun.unmount();

  const secondRun = await launchApp('/plan');
  await pressButtons('Recording interrupted, Continue');
  expect(screen.getByLabelText(/^Distance, 0.6\skm/)).toBeVisible();
  await pressButtons('Continue');
  await secondRun.walkEast(900, 1300);
  await pressButtons('Finish', 'Save the walk');

  expect(screen).toHavePathname(`/walk-summary/${listWalks()[0].id}`);
  expect(screen.getByLabelText(/^Distance, 1.0\skm/)).toBeVisible();
  expect(screen.getByLabelText(/^Moving time, 13\smin/)).toBeVisible();
  expect(secondRun.device.watch).toBeNull();
  const walk = await readWalk(listWalks()[0].id);
  expect(walk.timesMs.map(({ length }) => length)).toEqual([9, 5, 9]);
  expect(await logFile.readLogFile(`${walk.id}.log`)).toBe('');
});

test('reports a failed write, and stores its fixes with the next one', async () => {
  const firstRun = await launchApp('/record');
  await pressButtons('Start recording');
  const append = jest.spyOn(logFile, 'appendToLogFile').mockRejectedValue(new Error('ENOSPC'));
  await firstRun.walkEast(0, 400);
  expect(screen.getByText(/^We couldn’t save your track/)).toBeVisible();
  append.mockRestore();
  await firstRun.walkEast(450, 500);
  firstRun.unmount();

  await launchApp('/record');
  await advanceTime(1000);
  expect(screen.getByLabelText(/^Distance, 0.5\skm/)).toBeVisible();
});

test('does not start without the permission', async () => {
  await launchApp('/record', {}, { promptResult: 'denied' });
  await pressButtons('Start recording');
  expect(screen.getByText(/^Recording needs your location/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Start recording' })).toBeVisible();
});

test('a guided hike is recorded, compared with its estimate and marked as done', async () => {
  const { walkEast, device } = await launchTrail();
  await pressButtons('Start trail', 'Start');
  await walkEast(0, 1000);
  expect(device.watch).toBeNull();
  await pressButtons('Done');

  expect(screen.getByLabelText(/^Distance, 1.0\skm, Estimate: 1.0\skm/)).toBeVisible();
  expect(listWalks()[0].outing.donePlaceIds).toEqual([TEST_PLACE.id]);
  expect(screen.getByRole('button', { name: 'Write a review' })).toBeVisible();
  await pressButtons(TEST_PLACE.name);
  expect(screen.getByText(/✓\sDone/)).toBeVisible();
});

test('pausing the recording keeps the guidance, and a hike given up is not done', async () => {
  const { walkEast, device } = await launchTrail();
  await pressButtons('Start trail', 'Start');
  await walkEast(0, 300);
  await pressButtons('Pause recording');
  expect(device.watch).not.toBeNull();
  await walkEast(350, 500);
  await pressButtons('End', 'End navigation');
  expect(listWalks()).toMatchObject([{ trail: { distanceKm: 0.3 }, outing: { donePlaceIds: [] } }]);
});

test('starting a trail first saves a recording that was left from another day', async () => {
  const firstRun = await launchApp('/record');
  await pressButtons('Start recording');
  await firstRun.walkEast(0, 400);
  firstRun.unmount();

  const { walkEast } = await launchTrail();
  jest.setSystemTime(Date.UTC(2027, 5, 22, 7));
  await pressButtons('Start trail', 'Start');
  await walkEast(0, 1000);
  await pressButtons('Done');
  expect(listWalks().map((walk) => walk.trail.distanceKm)).toEqual([1, 0.4]);
});

test('after three walks, a hike shows the own pace beside the formula', async () => {
  await launchTrail(undefined, { distanceKm: 4, gainM: 400, lossM: 400, durationMin: 108 });
  const track = createTrack('0,0 1000,0').map((points) =>
    points.map(([lon, lat]) => [lon, lat, 500]),
  );
  const outing = { startedAt: '2027-06-21T07:00:00.000Z', movingTimeS: 900 };
  for (let count = 0; count < 3; count++) {
    expect(screen.queryByText(/^At your pace/)).toBeNull();
    await act(() =>
      saveWalk({
        name: 'Walk',
        origin: 'recorded',
        track,
        outing: { ...outing, donePlaceIds: [], hasPlacesChecked: true },
      }),
    );
  }
  expect(screen.getByText(/^At your pace: 2\sh\s15\smin$/)).toBeVisible();
  expect(screen.getByText(/^1\sh\s48\smin$/)).toBeVisible();
});

test('guidance on a private walk resumes after a kill, and never sends its id or name', async () => {
  const firstRun = await launchApp('/plan');
  const { id } = await act(() =>
    saveWalk({ name: 'Secret', origin: 'drawn', track: createTrack('0,0 1000,0'), toleranceM: 1 }),
  );
  firstRun.unmount();
  const secondRun = await launchApp(`/walk/${id}`);
  await advanceTime(1000);
  await pressButtons('Start trail', 'Start');
  await secondRun.walkEast(0, 400);
  secondRun.unmount();

  const thirdRun = await launchApp('/navigation', {}, { permission: 'granted' });
  await advanceTime(1000);
  expect(screen.getByText('Recording interrupted')).toBeVisible();
  await pressButtons('Continue');
  await thirdRun.walkEast(400, 1000);
  await pressButtons('Done');

  expect(screen.getByLabelText(/^Distance, 1.0\skm, Estimate: 1.0\skm/)).toBeVisible();
  expect(listWalks().map(({ sourcePlaceId }) => sourcePlaceId)).toEqual([undefined, undefined]);
  const sentText = JSON.stringify([secondRun.requests, thirdRun.requests]);
  expect(sentText).toContain('/dangers');
  expect(sentText).not.toMatch(new RegExp(`${id}|Secret`));
});
