import { fireEvent, screen } from 'expo-router/testing-library';

import { clearFilters } from '@/features/filters/filtersStore';

import { advanceTime } from '../../../test/advanceTime';
import { TEST_PLACE } from '../../../test/createPlaceRoutes';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';

const PLACE = { ...TEST_PLACE, name: 'Grande Chartreuse' };
const AREAS = [
  { kind: 'massif', id: 'chartreuse', name: { fr: 'Chartreuse', en: 'Chartreuse' } },
  { kind: 'town', id: '3', name: { fr: 'Chartres', en: 'Chartres' }, department: 'Eure-et-Loir' },
];

function openExplore(reading) {
  return renderApp('/', {
    routes: {
      '/places': { items: [PLACE], nextCursor: null, reading },
      '/areas': ({ params }) => ({ items: params.q.startsWith('chartr') ? AREAS : [] }),
    },
  });
}

async function typeText(text) {
  fireEvent(await screen.findByRole('searchbox'), 'focus');
  fireEvent.changeText(screen.getByRole('searchbox'), text);
  await advanceTime(500);
  await advanceTime(500);
}

const listRecentLabels = () =>
  screen
    .queryAllByRole('button', { name: /^Recent search: / })
    .map(({ props }) => (props['aria-label'] ?? props.accessibilityLabel).split(': ')[1]);

beforeEach(clearFilters);

it('suggests areas, towns and places above the results', async () => {
  await openExplore();
  await typeText('chartr');

  expect(screen.getByRole('link', { name: /^Grande Chartreuse, / })).toBeVisible();
  expect(screen.getByRole('link', { name: 'Chartres, Town · Eure-et-Loir' })).toBeVisible();
  expect(screen.getByTestId('place-card')).toBeVisible();

  fireEvent.press(screen.getByRole('link', { name: 'Chartreuse, Mountain range' }));
  expect(screen).toHavePathname('/area/chartreuse');
});

it('links a question that only names a town to its page', async () => {
  await openExplore({ parts: [{ kind: 'town', label: 'Annecy', townId: 9, start: 12, end: 18 }] });
  await typeText('que faire à annecy');

  fireEvent.press(screen.getByRole('link', { name: /^Discover: Annecy/ }));

  expect(screen).toHavePathname('/town/9');
});

it('keeps finished searches across a restart, and clears them with an undo', async () => {
  const view = await openExplore();
  for (const text of ['lac', 'cascade', 'Lac ']) {
    await typeText(text);
    fireEvent(screen.getByRole('searchbox'), 'submitEditing');
  }
  await typeText('unfinished');
  await typeText('');
  view.unmount();

  await openExplore();
  expect(listRecentLabels()).toEqual([]);
  await typeText('');
  expect(listRecentLabels()).toEqual(['Lac', 'cascade']);

  await pressButton('Clear history');
  expect(listRecentLabels()).toEqual([]);
  await advanceTime(1000);
  await pressButton('Undo');
  await advanceTime(1000);
  await pressButton('Recent search: cascade');
  expect(screen.getByRole('searchbox')).toHaveDisplayValue('cascade');
});
