import { act, screen } from 'expo-router/testing-library';

import {
  createFix,
  createTrailPlan,
  createTurn,
} from '../../../../test/factories/navigation-factory';
import { TRAILHEAD } from '../../../../test/factories/trail-factory';
import { createTrack } from '../../../../test/navigation-trip';
import { advanceTime } from '../../../test/advanceTime';
import { createFakeLocationProvider } from '../../../test/createFakeLocationProvider';
import { createPlaceRoutes, TEST_PLACE } from '../../../test/createPlaceRoutes';
import { phone } from '../../../test/phoneMock';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { replyWithError } from '../../../test/stubHttp';

const trail = {
  ...createTrailPlan(createTrack('0,0 400,0 400,2000')).trail,
  gainM: 540,
  ways: {
    lengthM: 2400,
    stretches: [{ startM: 400, endM: 2400, pathType: 'track', name: 'Chemin des Prés' }],
    turns: [createTurn([400, 0], 400, 'left', 'right')],
  },
};
const items = [
  { ...TRAILHEAD, id: 'a', kind: 'water', isDrinkable: true, trackDistanceKm: 0.9 },
  { ...TRAILHEAD, id: 'b', kind: 'hut', name: 'Refuge du Col', trackDistanceKm: 2.1 },
];

async function startTrail(amenitiesReply) {
  const place = { ...TEST_PLACE, ...TRAILHEAD, category: 'trail', trail };
  const locationProvider = createFakeLocationProvider({ coordinates: createFix([0, 0]) });
  await renderApp(`/place/${place.id}`, {
    routes: {
      ...createPlaceRoutes({ place }),
      [`/places/${place.id}/trail`]: trail,
      [`/places/${place.id}/trail/amenities`]: amenitiesReply,
    },
    services: { locationProvider },
  });
  await pressButton('Start trail');
  await advanceTime(1000);
  await pressButton('Start');
  return async (...eastsM) => {
    for (const eastM of eastsM) {
      await advanceTime(1000);
      await act(async () =>
        locationProvider.emitFix(createFix([eastM, 0], { timestampMs: Date.now() })),
      );
    }
  };
}

test('shows the next water and hut, then shows, speaks and vibrates a turn once', async () => {
  const walkThrough = await startTrail({ items, parking: null, station: null });
  await walkThrough(0, 50, 100);
  expect(screen.getByText(/^Drinking water in\s800\sm$/)).toBeVisible();
  expect(screen.getByText(/^Hut in\s2(\.0)?\skm$/)).toBeVisible();
  expect(screen.getByText(/^540\sm of climb in all$/)).toBeVisible();
  expect(screen.getByText('Turn left onto Chemin des Prés')).toBeVisible();
  expect(phone.vibrationCount).toBe(0);

  await walkThrough(170, 240, 300, 350, 370, 390);
  const turnTexts = phone.utterances.map(({ text }) => text).filter((text) => /turn/i.test(text));
  expect(turnTexts).toEqual(['In 50 metres, turn left onto Chemin des Prés.']);
  expect(phone.vibrationCount).toBe(1);
});

test('starts without the amenities when they cannot be loaded', async () => {
  const walkThrough = await startTrail(replyWithError(500, 'internal_error'));
  await walkThrough(0, 50, 100);
  expect(screen.getByText('Turn left onto Chemin des Prés')).toBeVisible();
  expect(screen.queryByText(/^Drinking water in/)).toBeNull();
});
