import { fireEvent, screen } from 'expo-router/testing-library';

import { listWalks } from '@/services/walks/walksStore';

import { advanceTime } from '../../../test/advanceTime';
import { TEST_PLACE } from '../../../test/createPlaceRoutes';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { replyWithError } from '../../../test/stubHttp';

const CASTLE = {
  id: '7b0c1a52-6f0e-4c58-9d0a-3f4f3f1c2a11',
  name: 'Tour du Guet',
  category: 'castle',
  lon: 6.01,
  lat: 45,
};

function createLoop(distanceM, overrides) {
  const coordinates = [
    [6, 45],
    [6.02, 45],
    [6.01, 45.01],
    [6, 45],
  ];
  return {
    distanceM,
    durationS: 4800,
    gainM: 120,
    geometry: { type: 'LineString', coordinates },
    warnings: [],
    originGapM: 0,
    repeatedShare: 0,
    pathShare: 0.8,
    waymarkedShare: 0,
    places: [],
    ...overrides,
  };
}

async function openLoops(reply, hikes = []) {
  const routes = { '/loops': reply, '/places': { items: hikes, nextCursor: null } };
  const { requests } = await renderApp('/find-loop?from=6,45', { routes });
  await advanceTime(100);
  return () => requests.findLast(({ path }) => path === '/loops').params;
}

it('saves the chosen loop as a walk, after its warning', async () => {
  const demandingLoop = createLoop(5200, { places: [CASTLE], warnings: ['demanding_path'] });
  await openLoops({ items: [createLoop(4900), demandingLoop], isDemo: false });
  expect(screen.queryByText(/\(T3\)/)).toBeNull();
  fireEvent.press(screen.getByRole('radio', { name: /Via Tour du Guet/ }));
  expect(screen.getByText(/\(T3\)/)).toBeVisible();

  await advanceTime(500);
  await pressButton(/^Save the 5\.2\skm loop/);
  await advanceTime(100);
  expect(listWalks()).toMatchObject([{ origin: 'loop', name: '5.2\u00A0km loop · Tour du Guet' }]);
});

it('lists the catalogue loops nearest to the chosen length first', async () => {
  const hikes = [20, 6, 5].map((distanceKm, index) => ({
    ...TEST_PLACE,
    id: CASTLE.id.replace(/.$/, index),
    name: `Circuit ${distanceKm}`,
    category: 'trail',
    distanceKm: 0.4,
    weatherScore: 3,
    trail: {
      distanceKm,
      gainM: 100,
      durationMin: 90,
      difficulty: 'easy',
      isLoop: true,
      isDemo: false,
      isApproximate: false,
      figureSource: 'track',
    },
  }));
  await openLoops({ items: [createLoop(4900)], isDemo: false }, hikes);
  const texts = screen.getAllByText(/^Circuit|^Made for you/).map(({ props }) => props.children);
  expect(texts).toEqual(['Circuit 5', 'Circuit 6', 'Made for you']);
});

it('requests the chosen length or duration', async () => {
  const getLastParams = await openLoops({ items: [createLoop(4900)], isDemo: false });
  await pressButton('Longer');
  await advanceTime(500);
  expect(getLastParams()).toEqual({ from: '6,45', distanceKm: 8 });
  fireEvent.press(screen.getByText('Duration'));
  await advanceTime(500);
  expect(getLastParams()).toEqual({ from: '6,45', durationMin: 90 });
});

it.each([
  [{ items: [], isDemo: false }, /too few paths here/],
  [replyWithError(422, 'no_route', { from: 'out_of_coverage' }), /no paths for this area/],
])('explains why there is no loop (%#)', async (reply, expectedText) => {
  await openLoops(reply);
  expect(screen.getByText(expectedText)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Save the loop' })).toBeDisabled();
});
