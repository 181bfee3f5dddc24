import { act, fireEvent, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';

import { advanceTime } from './advanceTime';

export const TEST_MAP_SIZE = { width: 390, height: 780 };

/** Gives the screen's map a size, without which it draws nothing, and reports it as ready. */
export async function layOutMap() {
  Constants.expoConfig.extra = { hasAndroidMapKey: true };
  const nativeEvent = { layout: TEST_MAP_SIZE };
  fireEvent(await screen.findByTestId('map-view'), 'layout', { nativeEvent });
  act(() => screen.getByTestId('native-map').props.onMapReady());
  await advanceTime(0);
}
