import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import weatherReport from '../../../../test/fixtures/weather-report.json';
import { advanceTime } from '../../../test/advanceTime';
import { createPlaceRoutes, TEST_PLACE } from '../../../test/createPlaceRoutes';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { setDeviceLanguage } from '../../../test/setDeviceLanguage';
import { tapElement } from '../../../test/tapElement';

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

it('undoes the deletion of items and of their checklist, and confirms a reset', async () => {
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

  await pressButton('Edit item: Poles');
  await pressButton('Delete item');
  await pressButton('Edit checklist: Boucle des crêtes');
  await pressButton('Delete checklist');
  expect(screen.getByText('No checklists yet')).toBeOnTheScreen();
  await pressButton('Undo');
  expectItems(['Poles', 'Water', 'Carte IGN']);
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

it('removes one favorite on a double tap, and restores several removals in order', async () => {
  const places = ['Arcs', 'Bauges', 'Chablais'].map((name, index) => ({
    ...STORED_PLACE_V1,
    id: STORED_PLACE_V1.id.replace(/9$/, String(index)),
    name,
  }));
  const entry = JSON.stringify({ version: 1, state: { places } });
  await renderApp('/plan?segment=favorites', { storage: { 'vadrouille.favorites': entry } });
  const listHearts = () => screen.getAllByRole('button', { name: /^Remove from favourites/ });
  const listNames = () => listHearts().map(({ props }) => props.accessibilityLabel.split(': ')[1]);

  await tapElement(listHearts()[0]);
  await advanceTime(150);
  await tapElement(listHearts()[0], { pageX: 108, pageY: 94 });
  expect(listNames()).toEqual(['Bauges', 'Chablais']);

  await advanceTime(400);
  await tapElement(listHearts()[0]);
  expect(screen.getByText('2 items removed')).toBeOnTheScreen();
  await tapElement(screen.getByRole('button', { name: 'Undo' }), { pageY: 700 });
  expect(listNames()).toEqual(['Arcs', 'Bauges', 'Chablais']);
});

it('accepts quick taps on check boxes', async () => {
  await renderApp('/plan', { storage });
  for (const name of ['Water', 'Carte IGN', 'Poles', 'Poles']) {
    await tapElement(screen.getByRole('checkbox', { name }));
  }
  expect(screen.getByText('All packed')).toBeOnTheScreen();
});

describe('a dated plan', () => {
  const placePath = `/places/${STORED_PLACE_V1.id}`;
  const createReport = (overridesByIndex) => ({
    ...weatherReport,
    days: weatherReport.days.map(({ date, source }, index) => ({
      ...weatherReport.days[0],
      date,
      source,
      ...overridesByIndex[index],
    })),
  });
  const trail = {
    distanceKm: 8,
    gainM: 600,
    durationMin: 190,
    difficulty: 'moderate',
    figureSource: 'track',
    isLoop: true,
    isApproximate: false,
    isDemo: false,
  };
  const castle = {
    ...TEST_PLACE,
    name: 'Annecy',
    category: 'castle',
    labels: ['museum_of_france'],
  };
  const zoo = {
    ...TEST_PLACE,
    id: '00000000-0000-4000-8000-000000000002',
    name: 'Zoo de La Palmyre',
    category: 'museum',
  };
  const market = {
    ...TEST_PLACE,
    id: '00000000-0000-4000-8000-000000000003',
    category: 'market',
    marketWeekdays: [6],
  };
  const wetReport = createReport({ 0: { condition: 'rain', precipitationMm: 9 } });
  const routes = {
    [`/places/${market.id}`]: market,
    [`/places/${zoo.id}`]: zoo,
    [`/places/${zoo.id}/weather`]: wetReport,
    [`/places/${castle.id}`]: castle,
    [`/places/${castle.id}/weather`]: wetReport,
    [placePath]: { ...TEST_PLACE, ...STORED_PLACE_V1, trail },
    [`${placePath}/weather`]: createReport({ 0: { condition: 'rain', precipitationMm: 11 } }),
    [`${placePath}/trail/weather`]: createReport({ 0: { maxTemperatureC: 5 }, 1: { windKmh: 70 } }),
    [`${placePath}/plan-b`]: {
      similar: [],
      indoor: [castle],
    },
  };

  /** Version 2 of the storage entry: do not edit. */
  function openPlan(date, otherPlans = [], otherRoutes = {}) {
    const checklists = [{ date }, ...otherPlans].map((plan) => ({
      ...STORED_CHECKLIST_V1,
      ...plan,
    }));
    const entry = { version: 2, state: { checklists } };
    return renderApp('/plan', {
      routes: { ...routes, ...otherRoutes },
      storage: { 'vadrouille.checklists': JSON.stringify(entry) },
    });
  }

  beforeEach(() => jest.useFakeTimers({ now: new Date('2027-07-14T06:00Z') }));

  it('dates a version 1 checklist, suggests items, and skips a day with summit wind', async () => {
    const app = await renderApp('/plan', { routes, storage });
    expectItems(['Poles', 'Water', 'Carte IGN']);
    await pressButton('Pick a day');
    fireEvent.press(await screen.findByRole('radio', { name: /^Today, Rain/ }));
    expect(await screen.findByText('11 mm of rain due today')).toBeOnTheScreen();
    await pressButton('Add: Gloves');
    expect(screen.queryByRole('button', { name: 'Add: Gloves' })).toBeNull();
    await pressButton('Move to Friday');
    app.unmount();

    await renderApp('/plan', { routes });
    expect(await screen.findByText('This is the best day of the week.')).toBeOnTheScreen();
    expectItems(['Poles', 'Water', 'Carte IGN', 'Gloves']);
    expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName('Poles');
  });

  it('applies and undoes a Plan B', async () => {
    await openPlan('2027-07-14');
    fireEvent.press(await screen.findByText('See Plan B'));
    expect(await screen.findByText('Castle · Vannes')).toBeOnTheScreen();
    fireEvent.press(await screen.findByText(castle.name));
    expect(await screen.findByText(castle.descriptionEn)).toBeOnTheScreen();
    expect(screen.queryByText('Booked ticket', { includeHiddenElements: true })).toBeNull();
    await pressButton('Go here instead');
    expect(await screen.findByText('Booked ticket')).toBeOnTheScreen();
    expect(await screen.findByText('Rain, 25°, light wind')).toBeOnTheScreen();
    expect(screen.queryByText('See Plan B')).toBeNull();
    expect(screen.getByText('Pick a day')).toBeOnTheScreen();
    await pressButton('Undo');
    expectItems(['Poles', 'Water', 'Carte IGN']);
    expect(await screen.findByText('See Plan B')).toBeOnTheScreen();
  });

  it('updates the rating of the selected Plan B when its query is refetched', async () => {
    const planB = { similar: [], indoor: [castle] };
    await openPlan('2027-07-14', [], { [`${placePath}/plan-b`]: () => planB });
    fireEvent.press(await screen.findByText('See Plan B'));
    fireEvent.press(await screen.findByText(castle.name));
    await screen.findByText('Go here instead');

    planB.indoor = [{ ...castle, ratingAvg: 2, ratingCount: 1 }];
    act(() => focusManager.setFocused(false));
    jest.setSystemTime(Date.now() + 600_000);
    act(() => focusManager.setFocused(true));
    expect(await screen.findByText(/★\s2\.0\s\(1\)/)).toBeOnTheScreen();
  });

  it('asks before a Plan B replaces the date of another checklist', async () => {
    await openPlan('2027-07-14', [{ id: 'c2', title: 'Visit', place: castle, date: '2027-07-24' }]);
    fireEvent.press(await screen.findByText('See Plan B'));
    await screen.findByText('Under cover');
    await pressButton(/^Annecy/);
    expect(screen.getByText(/already planned for Saturday,? 24 July/)).toBeOnTheScreen();
    await pressButton('Other places');
    await pressButton(/^Annecy/);
    await pressButton('Move to today');
    expect(screen.queryByText(/24 July/)).toBeNull();
    await pressButton('Undo');
    expect(screen.getByText(/24 July/)).toBeOnTheScreen();
  });

  it.each([
    [11.6, ['This is the best day of the week.']],
    [9, ['No warmer than 9\u00A0°C today', 'No better day in the forecast.', 'See Plan B']],
  ])('gives one verdict on the mildest day of a cold week, at %d °C', async (highC, expected) => {
    const days = Array.from({ length: 7 }, (_, index) => ({ maxTemperatureC: index ? 5 : highC }));
    await openPlan('2027-07-14', [], { [`${placePath}/weather`]: createReport(days) });
    const texts = await screen.findAllByText(/No warmer|best day|better day|Plan B/);
    expect(texts.map(({ props }) => props.children)).toEqual(expected);
  });

  it('shows that its place has been removed', async () => {
    await openPlan('2027-07-14', [], { [placePath]: undefined });
    expect(await screen.findByText(/^This place has been removed/)).toBeOnTheScreen();
  });

  it('warns of rain at a zoo, and of a closed market beyond the forecast', async () => {
    await openPlan(null, [
      { id: 'c2', place: zoo, date: '2027-07-14' },
      { id: 'c3', place: market, date: '2027-07-26' },
    ]);
    expect(await screen.findByText('9 mm of rain due today')).toBeOnTheScreen();
    expect(await screen.findByText('No market that day')).toBeOnTheScreen();
  });

  it.each([
    ['2027-07-13', 'This day has passed.'],
    ['2027-07-20', 'Usually 25° this season'],
    ['2027-07-21', 'No forecast for this day yet'],
  ])('suggests nothing on %s, which has no forecast', async (date, expectedText) => {
    await openPlan(date);
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByText(/Suggested|Plan B|best day/i)).toBeNull();
  });
});
