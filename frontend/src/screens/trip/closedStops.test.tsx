import { fireEvent, screen } from 'expo-router/testing-library';

import { createPlaceRoutes, TEST_PLACE } from '../../../test/createPlaceRoutes';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';

it('marks a closed place in the stop search, then on its stop', async () => {
  const place = { ...TEST_PLACE, name: 'Grotte de Lascaux', access: 'closed' as const };
  const trips = [{ id: 'caves', name: 'Caves', stops: [], doneItemKeys: [] }];
  await renderApp('/trip/caves', {
    routes: { ...createPlaceRoutes({ place }), '/places': { items: [place], nextCursor: null } },
    storage: { 'vadrouille.trips': JSON.stringify({ version: 1, state: { trips } }) },
  });
  await screen.findByText('Add stops');
  await pressButton('Add stops');
  fireEvent.changeText(screen.getByPlaceholderText('Search for a place'), 'lascaux');

  await screen.findByText(/^Closed to the public · /);
  await pressButton(/^Grotte de Lascaux/);
  await pressButton('Done');

  expect(await screen.findByText('Closed to the public')).toBeOnTheScreen();
});
