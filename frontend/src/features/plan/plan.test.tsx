import { fireEvent, screen } from 'expo-router/testing-library';

import { createPlaceRoutes, TEST_PLACE } from '../../../test/createPlaceRoutes';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { setDeviceLanguage } from '../../../test/setDeviceLanguage';

/** Version 1 of both storage entries. Every later release must open them: do not edit. */
const STORED_PLACE_V1 = {
  id: '00000000-0000-4000-8000-000000000009',
  name: 'Boucle des crêtes',
  category: 'trail',
  lat: 45.9,
  lon: 6.2,
  commune: 'Talloires',
  department: null,
  thumbnailUrl: null,
};
const STORED_CHECKLIST_V1 = {
  id: 'c1',
  title: 'Boucle des crêtes',
  place: STORED_PLACE_V1,
  items: [
    { id: 'i1', templateKey: 'poles', done: true },
    { id: 'i2', templateKey: 'water', done: false },
    { id: 'i3', text: 'Carte IGN', done: false },
  ],
};
const storage = {
  'vadrouille.checklists': JSON.stringify({
    version: 1,
    state: { checklists: [STORED_CHECKLIST_V1] },
  }),
  'vadrouille.favorites': JSON.stringify({ version: 1, state: { places: [STORED_PLACE_V1] } }),
};

function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

function expectItems(expectedNames) {
  const checkboxes = screen.getAllByRole('checkbox');
  expect(checkboxes).toHaveLength(expectedNames.length);
  checkboxes.forEach((checkbox, index) =>
    expect(checkbox).toHaveAccessibleName(expectedNames[index]),
  );
}

it('creates the checklist of a place, whose unedited items follow the language', async () => {
  setDeviceLanguage('fr');
  const app = await renderApp(`/place/${TEST_PLACE.id}`, { routes: createPlaceRoutes() });
  await screen.findByText(TEST_PLACE.descriptionFr);
  await pressButton('Préparer');
  await pressButton('Voir la liste');
  expect(app.getPathname()).toBe('/plan');
  expectItems(['Crème solaire', 'Serviette', 'Eau', 'Chapeau']);

  fireEvent.press(screen.getByRole('checkbox', { name: 'Eau' }));
  await pressButton('Modifier l’élément : Chapeau');
  enterText('Nom de l’élément', 'Casquette');
  await pressButton('Enregistrer');
  app.unmount();

  setDeviceLanguage('en');
  await renderApp('/plan');
  expectItems(['Sunscreen', 'Towel', 'Water', 'Casquette']);
  expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName('Water');
});

it('undoes an item deletion, and confirms a reset and a checklist deletion', async () => {
  await renderApp('/plan', { storage });
  await pressButton('Edit item: Water');
  await pressButton('Delete item');
  expectItems(['Poles', 'Carte IGN']);
  await pressButton('Undo');
  expectItems(['Poles', 'Water', 'Carte IGN']);

  await pressButton('Reset checklist: Boucle des crêtes');
  expect(screen.getByText('1 of 3 packed')).toBeOnTheScreen();
  await pressButton('Reset');
  expect(screen.getByText('0 of 3 packed')).toBeOnTheScreen();

  await pressButton('Edit checklist: Boucle des crêtes');
  await pressButton('Delete checklist');
  await pressButton('Delete');
  expect(screen.getByText('No checklists yet')).toBeOnTheScreen();
});

it('validates typed text, and asks before discarding it', async () => {
  await renderApp('/plan');
  await pressButton('New checklist');
  await pressButton('Create');
  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  enterText('Checklist name', 'Camping');
  await pressButton('Create');

  await pressButton('Add an item');
  enterText('Item name', 'x'.repeat(81));
  await pressButton('Add');
  expect(screen.getByText('Use 80 characters or fewer.')).toBeOnTheScreen();
  enterText('Item name', 'Tent');
  await pressButton('Close');
  expect(screen.getByText('Discard your text?')).toBeOnTheScreen();
  await pressButton('Cancel');
  await pressButton('Add');
  await pressButton('Close');
  expectItems(['Tent']);
});

it('lists stored favorites, and undoes a removal', async () => {
  await renderApp('/plan?segment=favorites', { storage });
  await pressButton('Remove from favourites: Boucle des crêtes');
  expect(screen.getByText('No favourites yet')).toBeOnTheScreen();
  await pressButton('Undo');
  expect(screen.getByText('Boucle des crêtes')).toBeOnTheScreen();
});
