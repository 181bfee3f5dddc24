import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import Svg from 'react-native-svg';

import { pressButton } from '../../../test/pressButton';
import { useShareWalkImage } from './useShareWalkImage';
import { wrapTitle } from './wrapTitle';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));

const WALK = {
  id: 'walk',
  name: 'Lacs / cols',
  track: [
    [
      [6, 45],
      [6, 45.01],
    ],
  ],
  trail: { distanceKm: 1.1, gainM: null },
  outing: { startedAt: '2027-07-14T10:00:00Z', movingTimeS: 900 },
};

it.each([
  ['Tour des lacs', ['Tour des lacs']],
  [
    'Tour des lacs d’Ayous par le col de Peyreget',
    ['Tour des lacs d’Ayous', 'par le col de Peyreget'],
  ],
  ['x'.repeat(80), ['x'.repeat(24), `${'x'.repeat(24)}…`]],
])('wraps the title %s', (title, expected) => {
  expect(wrapTitle(title)).toEqual(expected);
});

it('shares a PNG with the known figures', async () => {
  jest.useFakeTimers();
  let action;
  function Overlay() {
    action = useShareWalkImage(WALK);
    return action.overlay;
  }
  render(
    <QueryClientProvider client={new QueryClient()}>
      <SafeAreaProvider
        initialMetrics={{
          insets: { top: 0, right: 0, bottom: 0, left: 0 },
          frame: { x: 0, y: 0, width: 390, height: 844 },
        }}
      >
        <Overlay />
      </SafeAreaProvider>
    </QueryClientProvider>,
  );
  act(() => action.onPress());
  expect(screen.getByRole('img', { name: /Distance, 1.1\skm, Moving time, 15\smin/ })).toBeTruthy();

  const svg = screen.UNSAFE_getAllByType(Svg).at(-1).instance;
  jest.spyOn(svg, 'toDataURL').mockImplementation((callback) => callback('iVBORw=='));
  await pressButton('Share the image');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const file = new File(shareAsync.mock.lastCall[0]);
  expect(file.name).toBe('lacs-cols.png');
  expect([...(await file.bytes())]).toEqual([0x89, 0x50, 0x4e, 0x47]);
});
