import { onlineManager } from '@tanstack/react-query';
import { PLACE_ENDPOINTS } from '@vadrouille/domain/api/places';
import { File } from 'expo-file-system';
import { screen, waitFor } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';

import { regionsStore } from '@/services/regions/regionsStore';
import { readWalkReply } from '@/services/walks/walkReplies';
import { saveWalk } from '@/services/walks/walkStorage';

import { createDanger } from '../../../test/createDanger';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { storeRegion } from '../../../test/storeRegion';
import { failWithNetworkError } from '../../../test/stubHttp';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));

const OTHER_DANGER_ID = '00000000-0000-4000-8000-0000000000d2';
const OFFLINE_ROUTES = { '/dangers': failWithNetworkError, '/health': failWithNetworkError };

function storeWalk(lon = 6.13) {
  const points = Array.from({ length: 21 }, (_, index) => [lon, 45.89 + index / 2000, 500]);
  return saveWalk({
    name: 'Lacs & cols',
    origin: 'file',
    track: [points],
    timesMs: [points.map((_point, index) => index * 60_000)],
    waypoints: [{ lon, lat: 45.89, name: 'Source' }],
  });
}

async function openWalk(id, options) {
  const view = await renderApp(`/walk/${id}`, options);
  await screen.findByRole('button', { name: /GPX/ });
  return view;
}

it('shows the dangers within 100 m of a private walk, also offline afterwards', async () => {
  const { id } = await storeWalk();
  const items = [
    createDanger({ lon: 6.131, lat: 45.895 }),
    createDanger({ id: OTHER_DANGER_ID, type: 'flooding', lon: 6.132, lat: 45.895 }),
  ];
  const view = await openWalk(id, { routes: { '/dangers': { items, nextCursor: null } } });
  expect(await screen.findByRole('button', { name: /^Rockfall at km\s0\.6/ })).toBeVisible();
  expect(screen.queryByText(/Flooding/)).toBeNull();
  expect(JSON.stringify(view.requests)).not.toContain(id);

  view.unmount();
  onlineManager.setOnline(false);
  await openWalk(id, { routes: OFFLINE_ROUTES });
  expect(await screen.findByRole('button', { name: /^Rockfall/ })).toBeVisible();
  expect(screen.getByText(/last checked/i)).toBeVisible();
});

it('does not take the dangers of a region elsewhere for a check of the walk', async () => {
  const { id } = await storeWalk(5);
  await storeRegion();
  onlineManager.setOnline(false);
  await openWalk(id, { routes: OFFLINE_ROUTES });
  expect(await screen.findByText(/^Danger reports could/)).toBeVisible();
});

it('requests the same offline area for two walks 100 m apart', async () => {
  const boxes = [];
  for (const lon of [6.13, 6.1313]) {
    const view = await openWalk((await storeWalk(lon)).id);
    await pressButton(/offline/i);
    boxes.push(regionsStore.getState().downloads[0].bbox);
    view.unmount();
    await regionsStore.commit(() => ({ regions: [], downloads: [] }));
  }
  expect(boxes[0]).toEqual(boxes[1]);
});

it('exports the stored track with its times and waypoints', async () => {
  await openWalk((await storeWalk()).id);
  await pressButton(/GPX/);
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const gpx = await new File(shareAsync.mock.lastCall[0]).text();
  expect(gpx.match(/<time>/g)).toHaveLength(21);
  expect(gpx).toContain('<name>Source</name></wpt>');
});

it('tells someone about a walk without a link to it', async () => {
  const { id } = await storeWalk();
  onlineManager.setOnline(false);
  await openWalk(id, { routes: OFFLINE_ROUTES });
  await pressButton(/^Tell someone/);
  expect(screen.getByText(/going hiking: Lacs & cols/)).not.toHaveTextContent(new RegExp(id));
});

it('asks for Plan B with the start of the walk', async () => {
  const walk = await storeWalk();
  const api = { sendRequest: jest.fn(async () => ({ similar: [], indoor: [] })) };
  await readWalkReply(api, walk, PLACE_ENDPOINTS.getPlanB, { query: { date: '2027-07-14' } });
  expect(api.sendRequest.mock.lastCall).toMatchObject([
    { path: '/tracks/plan-b' },
    { query: { date: '2027-07-14', near: expect.stringMatching(/^6\.13/), difficulty: 'easy' } },
  ]);
});
