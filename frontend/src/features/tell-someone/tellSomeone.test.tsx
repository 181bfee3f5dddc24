import { createWalkTrail } from '@vadrouille/domain/walks/summarize-walk';
import { fireEvent, screen } from 'expo-router/testing-library';
import { Share } from 'react-native';

import { createPlaceRoutes, TEST_PLACE } from '../../../test/createPlaceRoutes';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';

/** 5 km and 1,000 m up: 2 h 40 min there, and 1 h 50 min back. */
const CLIMB = {
  ...createWalkTrail(TEST_PLACE.id, {
    track: [Array.from({ length: 91 }, (_, index) => [6, 45 + index / 2000, 1000 + index])],
  }),
  distanceKm: 5,
  gainM: 1000,
  lossM: 0,
  durationMin: 160,
};

async function openSheet(trail = CLIMB) {
  jest.useFakeTimers({ now: new Date('2027-07-14T07:50+02:00') });
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  const place = { ...TEST_PLACE, name: 'Lacs & cols', category: 'trail', trail };
  const routes = { ...createPlaceRoutes({ place }), [`/places/${place.id}/trail`]: trail };
  await renderApp(`/place/${place.id}`, { routes });
  await pressButton(/^Tell someone/);
}

async function sendMessage() {
  await pressButton('Send the message');
  return Share.share.mock.lastCall[0].message.replaceAll('\u00A0', ' ');
}

it('sends the hike, its start, the adjusted return and what to do after it', async () => {
  await openSheet();
  expect(screen.getByText('Back by 14:00')).toBeVisible();
  await pressButton('Be back 30 minutes later');

  const message = await sendMessage();
  expect(message).toContain('Lacs & cols (10.0 km, there and back)');
  expect(message).toMatch(
    /Leaving .*14 July at 08:00 from Vannes · Morbihan \(45.00000, 6.00000\)/,
  );
  expect(message).toMatch(/Expected back: .*14 July at 14:30 \(French time\)/);
  expect(message).toMatch(/heard from me by .* at 15:30, call me.*112/);
  expect(message).toContain(`https://api.test/place/${TEST_PLACE.id}`);
});

it('gives the finish of a hike that is walked one way', async () => {
  await openSheet();
  fireEvent.press(screen.getByRole('switch', { name: 'I come back the same way' }));
  const message = await sendMessage();
  expect(message).toMatch(/Expected back: .* at 11:30/);
  expect(message).toContain('Finishing at 45.04500, 6.00000');
});

it('asks for a later return when the climb is unknown', async () => {
  await openSheet({ ...CLIMB, gainM: null, lossM: null, durationMin: null });
  expect(screen.getByText(/Set a later return/)).toBeVisible();
});
