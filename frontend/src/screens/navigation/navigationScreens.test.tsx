import { onlineManager } from '@tanstack/react-query';
import { GPS_TIMEOUT_MS } from '@vadrouille/domain/navigation/thresholds';
import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { Linking, Platform, Share } from 'react-native';

import {
  createFix,
  createRoute,
  createTrailPlan,
} from '../../../../test/factories/navigation-factory';
import { createTrackPoint, TRAILHEAD } from '../../../../test/factories/trail-factory';
import { advanceTime } from '../../../test/advanceTime';
import { createFakeLocationProvider } from '../../../test/createFakeLocationProvider';
import { createPlaceRoutes, TEST_PLACE } from '../../../test/createPlaceRoutes';
import { layOutMap } from '../../../test/layOutMap';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { replyWithError } from '../../../test/stubHttp';

let mockWakeLockCount = 0;
jest.mock('expo-keep-awake', () => ({
  useKeepAwake: () =>
    require('react').useEffect(() => {
      mockWakeLockCount++;
      return () => void mockWakeLockCount--;
    }, []),
}));

const OFFLINE_BANNER_TEXT = 'Offline. Your plans are still available.';
const LONG_WALK = createRoute([
  [0, 0],
  [0, 3000],
]);
const PLACE_PATH = `/place/${TEST_PLACE.id}`;
const DRIVE = {
  ...createRoute(
    [
      [0, 0],
      [0, 300],
      [-200, 300],
    ],
    'car',
  ),
  destinationGapM: 400,
};

async function openScreen(path, routes, place = TEST_PLACE) {
  const coordinates = createFix([0, 0], { altitudeM: 1204 });
  const locationProvider = createFakeLocationProvider({ coordinates });
  const view = await renderApp(path, {
    routes: { ...createPlaceRoutes({ place }), ...routes },
    services: { locationProvider },
  });
  async function moveThrough(...offsets) {
    for (const offset of offsets) {
      await advanceTime(1000);
      await act(async () =>
        locationProvider.emitFix(createFix(offset, { timestampMs: Date.now() })),
      );
    }
  }
  const getRouteParams = () => view.requests.findLast(({ path }) => path === '/route').params;
  return { moveThrough, getRouteParams };
}

test('a drive keeps the screen awake through GPS and network losses, then continues on foot', async () => {
  const walk = createRoute([
    [-200, 300],
    [-200, 700],
  ]);
  const { moveThrough, getRouteParams } = await openScreen(`${PLACE_PATH}/directions`, {
    '/route': ({ params }) =>
      params.mode === 'car' ? DRIVE : { ...walk, warnings: ['demanding_path'] },
  });
  expect(await screen.findByText(/400\sm left on foot/)).toBeVisible();
  expect(mockWakeLockCount).toBe(0);

  await pressButton('Start');
  expect(await screen.findByText('Looking for GPS…')).toBeVisible();
  await moveThrough([0, 0], [0, 100]);
  expect(screen.getByTestId('instruction')).toHaveTextContent(/200\smInstruction 1\./);
  expect(mockWakeLockCount).toBe(1);

  await advanceTime(GPS_TIMEOUT_MS);
  expect(screen.getByText('No GPS signal')).toBeVisible();

  act(() => onlineManager.setOnline(false));
  await moveThrough([200, 100], [200, 101], [200, 102]);
  expect(screen.getByTestId('instruction')).toHaveTextContent(/Off routeThe route is 200\sm west/);
  expect(screen.getByText(/^Offline/)).toHaveTextContent('Offline · guidance continues');

  await moveThrough([0, 150], [0, 300], [-100, 300], [-200, 300]);
  expect(screen.getByText('End of the route')).toBeVisible();
  expect(mockWakeLockCount).toBe(0);

  act(() => onlineManager.setOnline(true));
  await pressButton('Continue on foot');
  expect(await screen.findByText('Demanding path (T3)')).toBeVisible();
  expect(getRouteParams().mode).toBe('walk');
});

test('a drive warns of the tide, and does not continue on foot across water', async () => {
  const { moveThrough } = await openScreen(`${PLACE_PATH}/directions?mode=car`, {
    '/route': { ...DRIVE, warnings: ['tidal'], destinationObstacle: 'water' },
  });
  await screen.findByText('Instruction 1.');
  await pressButton('Start');
  await moveThrough([0, 0], [0, 150]);
  expect(screen.getByText('The sea covers this route at high tide')).toBeVisible();
  await moveThrough([0, 300], [-100, 300], [-200, 300]);
  expect(screen.getByTestId('instruction')).toHaveTextContent(/with water in between/);
  expect(screen.queryByText(/on foot/)).toBeNull();
});

test('a drive shows the next low water, and the bulletin of its destination', async () => {
  const formatTime = (offsetH) => new Date(Date.now() + offsetH * 3_600_000).toISOString();
  const station = { name: 'L’Herbaudière', distanceKm: 19, isAcrossInlet: false };
  const period = { startsAt: formatTime(-1), endsAt: formatTime(5) };
  const zone = { kind: 'vigilance', zoneName: 'Vendée', url: '', isDemo: false };
  const ratings = [{ ...period, level: 3, phenomenon: 'waves' }];
  const { moveThrough } = await openScreen(`${PLACE_PATH}/directions?mode=car`, {
    '/route': {
      ...DRIVE,
      warnings: ['tidal'],
      tidalPassage: { station, lowWaters: [-9, 3].map(formatTime) },
    },
    [`/places/${TEST_PLACE.id}/conditions`]: {
      bulletins: [{ ...zone, ...period, issuedAt: period.startsAt, ratings }],
      coverage: [zone],
      hasTides: false,
    },
  });
  expect(await screen.findByText(/^Next low water: .*\d\d:\d\d/)).toBeVisible();
  await pressButton('Start');
  await moveThrough([0, 0], [0, 150]);
  expect(screen.getByText(/^The sea covers the way: low water .*\(L’Herbaudière\)$/)).toBeVisible();
  expect(
    await screen.findByText(/^Orange warning: waves and coastal flooding, until/),
  ).toBeVisible();
});

test('a drive ends at the car park once it is chosen', async () => {
  const parking = { id: 'osm:way/1', kind: 'parking', lon: -2.775, lat: 47.63, distanceM: 230 };
  const { getRouteParams } = await openScreen(`${PLACE_PATH}/directions?mode=car`, {
    '/route': DRIVE,
    [`/places/${TEST_PLACE.id}/amenities`]: { items: [parking], nextCursor: null },
  });
  await screen.findByText('Instruction 1.');
  expect(getRouteParams().to).toMatch(/^-2\.7774/);

  fireEvent.press(await screen.findByRole('checkbox', { name: /^Drive to the car park, 230\sm/ }));
  await waitFor(() => expect(getRouteParams().to).toMatch(/^-2\.775/));
});

test('hides the offline banner on the navigation screen only', async () => {
  const { moveThrough } = await openScreen(`${PLACE_PATH}/directions?mode=walk`, {
    '/route': LONG_WALK,
  });
  await screen.findByText('Instruction 1.');
  await pressButton('Start');
  await moveThrough([0, 0]);

  act(() => onlineManager.setOnline(false));
  expect(screen.getByText('Offline · guidance continues')).toBeVisible();
  expect(screen.queryByText(OFFLINE_BANNER_TEXT)).toBeNull();

  act(() => router.push('/plan'));
  expect(await screen.findByText(OFFLINE_BANNER_TEXT)).toBeVisible();
});

test.each([
  ['2027-01-08T16:00:00Z', /^Arriving after sunset \(\d/],
  ['2027-01-08T03:00:00Z', /^Arriving in the dark/],
])(
  'a walk at %s has a notice that can be dismissed, and a map that can be recentered',
  async (time, expectedNotice) => {
    const { moveThrough } = await openScreen(`${PLACE_PATH}/directions?mode=walk`, {
      '/route': LONG_WALK,
    });
    jest.setSystemTime(new Date(time));
    await screen.findByText('Instruction 1.');
    await pressButton('Start');
    await moveThrough([0, 0]);

    await pressButton(expectedNotice);
    await moveThrough([0, 5]);
    expect(screen.queryByText(expectedNotice)).toBeNull();

    await layOutMap();
    act(() => screen.getByTestId('native-map').props.onRegionChangeStart({}, { isGesture: true }));
    await pressButton('Recentre');
    expect(screen.queryByText('Recentre')).toBeNull();
  },
);

test.each([
  ['no_route', { from: 'out_of_coverage' }, /doesn’t cover your starting point/],
  ['no_route', { to: 'out_of_coverage' }, /doesn’t reach this place/],
  ['route_too_long', {}, /too far to walk: over 100\skm/],
  ['route_unconnected', {}, /No path we know links/],
])('the error %s %j has its own message', async (code, fields, expectedMessage) => {
  await openScreen(`${PLACE_PATH}/directions?mode=walk`, {
    '/route': replyWithError(422, code, fields),
  });

  expect(await screen.findByText(expectedMessage)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
});

describe('on a hike with an approximate track', () => {
  const track = [[createTrackPoint([0, 500]), createTrackPoint([0, 2500])]];
  const { trail } = createTrailPlan(track);
  const hike = { ...TEST_PLACE, ...TRAILHEAD, category: 'trail', trail };
  const routes = { [`/places/${hike.id}/trail`]: trail, '/route': DRIVE };

  test('directions and map apps lead to the first point, and the track cannot be followed', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
    const { getRouteParams } = await openScreen(PLACE_PATH, routes, hike);
    await screen.findByRole('button', { name: 'Directions' });
    expect(screen.queryByRole('button', { name: 'Start trail' })).toBeNull();

    await pressButton('Directions');
    await screen.findByText('Instruction 1.');
    const [lon, lat] = trail.track.coordinates[0][0];
    expect(getRouteParams().to.split(',').map(Number)).toEqual([
      expect.closeTo(lon, 4),
      expect.closeTo(lat, 4),
    ]);

    await pressButton('Other app');
    expect(screen.queryByText('Waze')).toBeNull();
    await pressButton(Platform.select({ ios: 'Apple Maps', android: /^Another map app/ }));
    const point = `${lat.toFixed(6)},${lon.toFixed(6)}`;
    expect(decodeURIComponent(openUrl.mock.lastCall[0])).toBe(
      Platform.select({
        ios: `https://maps.apple.com/?daddr=${point}&dirflg=w`,
        android: `geo:${point}?q=${point}`,
      }),
    );
  });

  test('the emergency sheet shares the position, and reports a failed call', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No dialer'));
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
    await openScreen(PLACE_PATH, routes, hike);
    fireEvent.press(await screen.findByRole('button', { name: /^Emergency/ }));
    expect(await screen.findByText(/^1,204\sm$/)).toBeVisible();

    await pressButton('Share my position');
    expect(share.mock.lastCall[0].message).toContain(`Latitude ${TRAILHEAD.lat.toFixed(5)}°`);

    await pressButton('Call 112');
    expect(openUrl).toHaveBeenLastCalledWith('tel:112');
    expect(await screen.findByText(/Dial 112 on a phone/)).toBeVisible();
  });
});
