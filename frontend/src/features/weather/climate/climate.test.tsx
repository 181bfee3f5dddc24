import { fireEvent, screen } from 'expo-router/testing-library';

import climate from '../../../../../test/fixtures/place-climate.json';
import { createPlaceRoutes, TEST_PLACE } from '../../../../test/createPlaceRoutes';
import { pressButton } from '../../../../test/pressButton';
import { renderApp } from '../../../../test/renderApp';
import { setDeviceLanguage } from '../../../../test/setDeviceLanguage';
import { replyWithError } from '../../../../test/stubHttp';

const CLIMATE_PATH = `/places/${TEST_PLACE.id}/climate`;

async function openPlace(climateRoute, place = TEST_PLACE) {
  const routes = { ...createPlaceRoutes({ place }), [CLIMATE_PATH]: climateRoute };
  await renderApp(`/place/${place.id}`, { routes });
  return routes;
}

it('loads after a retry, marks the months and shows the one that is pressed', async () => {
  const routes = await openPlace(replyWithError(429, 'rate_limited'));
  await screen.findByText('The climate couldn’t be loaded.');
  routes[CLIMATE_PATH] = climate;
  await pressButton('Try again');

  await screen.findByText('Best from June to August. Avoid December and January.');
  expect(screen.getAllByRole('radio', { name: /out of 100/ })).toHaveLength(12);
  const name = 'January, Avoid, score 29 out of 100, High 6°, Low -1°, Rain 95 mm, Sun 10 days';
  fireEvent.press(screen.getByRole('radio', { name }));
  await pressButton('Previous month');
  expect(screen.getByRole('radio', { name: /^December/ })).toBeChecked();

  fireEvent.press(screen.getByRole('radio', { name: /^July, Best/ }));
  expect(screen.getByTestId('climate-month')).toHaveTextContent(/July.*High27°.*Sun19 days/);
});

it('elides French ranges, and flags an estimated altitude in high mountains', async () => {
  setDeviceLanguage('fr');
  const elevation = { elevationM: 2400, isElevationEstimated: true };
  await openPlace(
    { ...climate, ...elevation, bestMonths: [6, 7, 9], avoidMonths: [1, 2, 10, 11, 12] },
    { ...TEST_PLACE, ...elevation },
  );

  await screen.findByText('Idéal en juin, juillet et septembre. À éviter d’octobre à février.');
  for (const text of [
    /^Moyennes à environ 2\s400\sm/,
    /alt\. env\. 2\s400\sm/,
    /^Haute montagne/,
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it.each([
  ['en', /^Averages for sea level/],
  ['fr', /^Moyennes au niveau de la mer/],
])('names sea level in %s', async (language, expectedText) => {
  setDeviceLanguage(language);
  await openPlace({ ...climate, elevationM: 0, isElevationEstimated: true });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
