import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Appearance } from 'react-native';

import { COLORS } from '@/theme/colors';

import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { setDeviceLanguage } from '../../../test/setDeviceLanguage';
import { replyWithError } from '../../../test/stubHttp';

const STORAGE_KEY = 'vadrouille.preferences';

async function selectPreference(rowName, optionName) {
  await pressButton(rowName);
  await act(async () => fireEvent.press(screen.getByRole('radio', { name: optionName })));
}

test('applies and stores the language, units and appearance', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await renderApp('/profile');

  await selectPreference('Units, Metric', 'Imperial, 7.5 mi · 2,789 ft · 68 °F');
  await selectPreference('Appearance, System', 'Dark');
  await selectPreference('Language, English', 'Français');

  expect(screen.getByRole('heading', { name: 'Profil' })).toHaveStyle({ color: COLORS.dark.text });
  expect(screen.getByRole('button', { name: 'Unités, Impériales' })).toBeVisible();
  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
  expect(JSON.parse(await AsyncStorage.getItem(STORAGE_KEY))).toEqual({
    version: 1,
    state: { language: 'fr', units: 'imperial', appearance: 'dark' },
  });
});

test('opens version 1 preferences, and can return to the device language', async () => {
  setDeviceLanguage('fr');
  const storedText =
    '{"version":1,"state":{"language":"en","units":"imperial","appearance":"dark"}}';
  await renderApp('/profile', { storage: { [STORAGE_KEY]: storedText } });
  expect(screen.getByRole('button', { name: 'Units, Imperial' })).toBeVisible();

  await selectPreference('Language, English', 'Device language, Français');

  expect(screen.getByRole('button', { name: 'Apparence, Sombre' })).toBeVisible();
});

test('shows a failed save, keeps the change and stores it on retry', async () => {
  await renderApp('/profile');
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('Storage is full'));

  await selectPreference('Units, Metric', /^Imperial/);
  expect(screen.getByText(/couldn’t be saved/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Units, Imperial' })).toBeVisible();

  await pressButton('Try again');
  expect(screen.queryByText(/couldn’t be saved/)).toBeNull();
  expect(await AsyncStorage.getItem(STORAGE_KEY)).toContain('imperial');
});

test('reports damaged preferences in the current language', async () => {
  await renderApp('/profile', { storage: { [STORAGE_KEY]: '{' } });
  expect(screen.getByText(/^Some saved data was damaged/)).toBeVisible();

  await selectPreference('Language, English', 'Français');

  expect(screen.getByText(/^Des données abîmées/)).toBeVisible();
});

test('the favourite count opens the favourites', async () => {
  await renderApp('/profile');

  await pressButton('0 Favourites');

  expect(screen).toHavePathnameWithParams('/plan?segment=favorites');
});

test('credits show an error, then each data source after a retry', async () => {
  const routes = { '/catalogue': replyWithError(429, 'rate_limited') };
  await renderApp('/profile', { routes });
  await pressButton('Data credits');
  expect(await screen.findByText('That didn’t load')).toBeVisible();

  const attribution = '© OpenStreetMap contributors, ODbL';
  routes['/catalogue'] = { placeCount: 24_310, isDemo: true, attributions: [attribution] };
  await pressButton('Try again');

  expect(await screen.findByText('24,310 places')).toBeVisible();
  expect(screen.getByText('© OpenStreetMap contributors')).toBeVisible();
  expect(screen.getByRole('link', { name: /ODbL/ })).toBeVisible();
  expect(screen.getByText(/This is demo data/)).toBeVisible();
  await pressButton('Back');
  expect(screen).toHavePathname('/profile');
});
