import { fireEvent, screen } from 'expo-router/testing-library';

import { createHours } from '../../../../test/factories/hour-factory';
import { createPlaceRoutes, TEST_PLACE } from '../../../test/createPlaceRoutes';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';

const START = { lon: TEST_PLACE.lon, lat: TEST_PLACE.lat };
const POINTS = [
  { ...START, distanceM: 0, elevationM: 1000 },
  { ...START, distanceM: 5000, elevationM: 1800 },
  { ...START, distanceM: 10_000, elevationM: 1000 },
];
const TRAIL = {
  placeId: TEST_PLACE.id,
  track: {
    type: 'LineString',
    coordinates: [
      [START.lon, START.lat],
      [START.lon, START.lat + 0.09],
    ],
  },
  profile: [],
  distanceKm: 10,
  gainM: 800,
  lossM: 800,
  durationMin: 240,
  maxElevationM: 1800,
  difficulty: 'hard',
  figureSource: 'publisher',
  isLoop: true,
  isApproximate: false,
  isDemo: false,
  ...Object.fromEntries(
    [
      'maxSlopePct',
      'avgSlopePct',
      'surface',
      'elevationSource',
      'minElevationM',
      'highestPoint',
      'lowestPoint',
    ].map((name) => [name, null]),
  ),
};

/** Only 14 July has hours, with a storm from 14:00. */
function replyWithHours({ params: { date } }) {
  const hours =
    date === '2027-07-14'
      ? createHours(undefined, (hour) => hour >= 14 && { stormRisk: 'high' })
      : [];
  return { date, forecast: null, points: POINTS.map((point) => ({ ...point, hours })) };
}

function openHikeAt(time, routes = {}, trail = TRAIL) {
  jest.useFakeTimers({ now: new Date(time) });
  const place = { ...TEST_PLACE, category: 'trail', trail };
  const trailPath = `/places/${place.id}/trail`;
  return renderApp(`/place/${place.id}`, {
    routes: {
      ...createPlaceRoutes({ place }),
      [trailPath]: trail,
      [`${trailPath}/weather/hours`]: replyWithHours,
      ...routes,
    },
  });
}

it('recommends a start, and shows what a later one would meet', async () => {
  await openHikeAt('2027-07-14T05:00Z');
  await pressButton(/^When to set off today, Leave by 09:00: storms from 14:00, sunset at 22:0\d$/);

  expect(await screen.findByText('Finish around 13:00, without breaks')).toBeOnTheScreen();
  expect(screen.getAllByTestId('passage')[2]).toHaveTextContent(/11:20.*Highest point/);
  expect(screen.getByText(/no rain or strong wind/)).toBeOnTheScreen();

  for (let pressCount = 0; pressCount < 4; pressCount++)
    await pressButton('Start 30 minutes later');
  expect(screen.getByText(/^With this start: storms from about 14:00, 7\.0 km/)).toBeOnTheScreen();
});

it('shares its day with the rest of the page', async () => {
  await openHikeAt('2027-07-14T05:00Z');
  await pressButton(/^When to set off today/);
  fireEvent.press(await screen.findByRole('radio', { name: /^Fri/ }));
  await pressButton('Close');

  expect(await screen.findByText('When to set off on Friday')).toBeOnTheScreen();
});

it('advises against a start that cannot avoid the storm', async () => {
  await openHikeAt('2027-07-14T10:00Z');
  expect(await screen.findByText(/^A risk of storms on the way/)).toBeOnTheScreen();
});

it('recommends no start on a day that the answer rules out', async () => {
  const period = { startsAt: '2027-07-14T04:00:00.000Z', endsAt: '2027-07-14T22:00:00.000Z' };
  const zone = { kind: 'avalanche', zoneName: 'Chartreuse', url: '' };
  const bulletin = { ...zone, ...period, issuedAt: period.startsAt, isDemo: false };
  const bulletins = [{ ...bulletin, ratings: [{ ...period, level: 4 }] }];
  await openHikeAt('2027-07-14T05:00Z', {
    [`/places/${TEST_PLACE.id}/conditions`]: { bulletins, coverage: [zone], hasTides: false },
  });
  await pressButton('When to set off today, Not advised: no start time to recommend');

  expect(await screen.findByText('Finish around 13:00, without breaks')).toBeOnTheScreen();
  expect(screen.queryByText(/^Leave|no rain or strong wind/)).toBeNull();
});

it('moves to tomorrow in the evening, and says when only daylight counts', async () => {
  await openHikeAt('2027-07-14T17:00Z');
  expect(await screen.findByText('When to set off on Thursday')).toBeOnTheScreen();
  expect(screen.getByText(/^Leave by 17:00: sunset at .*, no hourly forecast$/)).toBeOnTheScreen();
});

describe('a one-way hike', () => {
  const traverse = { ...TRAIL, shape: 'one_way', isLoop: false, isDurationPublished: false };

  it('says that a traverse is timed one way', async () => {
    await openHikeAt('2027-07-14T17:00Z', {}, traverse);
    expect(await screen.findByText(/^Leave by 17:00: .* \(one way only\)$/)).toBeOnTheScreen();
  });

  it('counts the descent of a climb, for which it is too late at 16:00', async () => {
    await openHikeAt('2027-07-15T14:00Z', {}, { ...traverse, lossM: 0 });
    expect(await screen.findByText(/ \(way back included\)$/)).toHaveTextContent(
      /^(Leave by 13:30|Too late to finish)/,
    );
  });
});
