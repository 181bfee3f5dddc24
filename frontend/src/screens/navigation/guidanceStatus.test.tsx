import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { MapMarker } from '@/components/map/MapMarker';
import { DangerPicker } from '@/features/dangers/DangerPicker';
import { getNavigationSession } from '@/features/navigation/session/navigationSession';

import {
  createFix,
  createRoutePlan,
  createTrailPlan,
} from '../../../../test/factories/navigation-factory';
import { createTrack, parseOffsets } from '../../../../test/navigation-trip';
import { advanceTime } from '../../../test/advanceTime';
import { createFakeLocationProvider } from '../../../test/createFakeLocationProvider';
import { layOutMap } from '../../../test/layOutMap';
import { phone } from '../../../test/phoneMock';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { createProfile } from '../../../test/storeSession';
import { failWithNetworkError } from '../../../test/stubHttp';

async function startGuidance(plan, path) {
  const locationProvider = createFakeLocationProvider();
  const { services, requests } = await renderApp('/plan', {
    user: createProfile(),
    routes: { 'POST /dangers': failWithNetworkError },
    services: { locationProvider },
  });
  await act(() => getNavigationSession(services).startNavigation(plan));
  if (path) act(() => router.push(path));
  async function moveThrough(offsets) {
    for (const offset of parseOffsets(offsets)) {
      await act(async () =>
        locationProvider.emitFix(createFix(offset, { timestampMs: Date.now() })),
      );
    }
  }
  return { moveThrough, requests };
}

test('the minimized bar shows leaving the route, and arrival at a place 54 m from it', async () => {
  const { route, destination } = createRoutePlan(parseOffsets('0,0 500,0'));
  const { lon, lat } = createFix([500, 54]);
  const { moveThrough } = await startGuidance({
    kind: 'route',
    route: { ...route, destinationGapM: 54 },
    destination: { ...destination, lon, lat },
  });

  await moveThrough('0,0');
  expect(screen.getByText('Lac Vert')).toBeVisible();
  await moveThrough('100,80 110,80 120,80');
  expect(screen.getByText('Off route · Lac Vert')).toBeVisible();
  await moveThrough('500,54');
  await pressButton(/^You have arrived · Lac Vert/);

  expect(await screen.findByTestId('instruction')).toHaveTextContent(/You have arrivedLac Vert/);
  expect(phone.utterances.at(-1).text).toBe('You have arrived at your destination.');
});

test('the arrows of a loop follow the direction walked, and turning back does not complete it', async () => {
  const plan = createTrailPlan(createTrack('0,0 2500,0 2500,2500 0,2500 0,0'));
  const { moveThrough } = await startGuidance(plan, '/navigation');
  await layOutMap();
  const listArrowHeadings = () =>
    screen
      .UNSAFE_getAllByType(MapMarker)
      .filter(({ props }) => props.label === undefined)
      .map(({ props }) => Math.round(props.heading) % 360);

  await moveThrough('0,0');
  expect(new Set(listArrowHeadings())).toEqual(new Set([90]));
  await moveThrough('0,50 0,100 0,150 0,200 0,250');
  expect(new Set(listArrowHeadings())).toEqual(new Set([0]));
  expect(screen.getByTestId('trip-summary')).toHaveTextContent(/9\.[78]\skm/);

  await moveThrough('0,200 0,150 0,100 0,50 0,0');
  expect(screen.getByTestId('instruction')).toHaveTextContent(
    /Back at the startYou have walked 2\d0\sm of its 10\skm/,
  );
});

test('a danger is reported where the user is, 20 km from the destination, and not off the route', async () => {
  const plan = createRoutePlan(parseOffsets('0,0 30000,0'), 'car');
  const { moveThrough, requests } = await startGuidance(plan, '/navigation');
  const { lon, lat } = createFix([10_000, 0]);
  await moveThrough('10000,0');
  await pressButton('Report a danger');
  fireEvent.press(await screen.findByRole('radio', { name: 'Flooding' }));
  await screen.findByText(/^This pin will be published/);

  fireEvent(screen.UNSAFE_getByType(DangerPicker), 'change', createFix([10_000, 5000]));
  expect(screen.getByText(/within 2\skm of your route/)).toBeVisible();
  fireEvent(screen.UNSAFE_getByType(DangerPicker), 'change', { lon, lat });
  await pressButton('Warn others');
  await advanceTime(500);

  const { body } = requests.find(({ method, path }) => method === 'POST' && path === '/dangers');
  expect(body).toMatchObject({ lon, lat, isOnRoute: true });
});
