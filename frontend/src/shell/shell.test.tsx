import NetInfo from '@react-native-community/netinfo';
import { act, screen } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

import { ProfileCard } from '@/screens/profile/ProfileCard';
import { startConnectivityMonitor } from '@/services/connectivity';

import { pressButton } from '../../test/pressButton';
import { renderApp, TEST_API_URL } from '../../test/renderApp';

jest.mock('@/screens/profile/ProfileCard', () => ({ ProfileCard: jest.fn(() => null) }));

test('the error boundary reports a render error and recovers on retry', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const error = new Error('Render failed');
  ProfileCard.mockImplementation(() => {
    throw error;
  });
  const { services } = await renderApp('/profile');
  consoleError.mockRestore();
  ProfileCard.mockImplementation(() => null);
  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeVisible();
  expect(services.crashReporter.reportError.mock.calls).toEqual([[error]]);

  await pressButton('Try again');

  expect(await screen.findByRole('searchbox')).toBeVisible();
  expect(screen).toHavePathname('/');
});

test('the offline banner follows the reachability of the backend', async () => {
  startConnectivityMonitor(TEST_API_URL);
  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: `${TEST_API_URL}/health` }),
  );
  const [emitNetworkState] = NetInfo.addEventListener.mock.lastCall;
  await renderApp('/profile');
  expect(screen.queryByText(/^Offline\./)).toBeNull();

  act(() => emitNetworkState({ isConnected: false, isInternetReachable: null }));
  expect(screen.getByText(/^Offline\./)).toBeVisible();

  act(() => emitNetworkState({ isConnected: true, isInternetReachable: null }));
  expect(screen.getByText(/^Offline\./)).toBeVisible();

  act(() => emitNetworkState({ isConnected: true, isInternetReachable: true }));
  expect(screen.queryByText(/^Offline\./)).toBeNull();
});

test('an unknown URL links to Explore', async () => {
  await renderApp('/no/such/page');

  await pressButton('Explore places');

  expect(screen).toHavePathname('/');
});

test.each([
  [320, 1.1],
  [430, 1.48],
])('on a window of %i pt, tab labels scale up to %d', async (width, expectedScale) => {
  const window = Dimensions.get('window');
  Dimensions.set({ window: { ...window, width, fontScale: 2 } });
  await renderApp('/profile');
  const { maxFontSizeMultiplier } = screen.getByText('Community').props;
  act(() => Dimensions.set({ window }));

  expect(maxFontSizeMultiplier).toBeCloseTo(expectedScale);
});
