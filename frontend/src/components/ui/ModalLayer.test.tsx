import { render, screen } from '@testing-library/react-native';
import { KeyboardAvoidingView, StyleSheet, Text, View } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { advanceTime } from '../../../test/advanceTime';
import { ModalLayer } from './ModalLayer';

const STATUS_BAR_HEIGHT = 59;

test.each([
  ['with no bar above the screen', 0, STATUS_BAR_HEIGHT],
  ['under the offline banner', STATUS_BAR_HEIGHT + 32, 0],
])('a modal stays below the status bar %s', (_description, frameY, topInset) => {
  render(
    <SafeAreaFrameContext value={{ x: 0, y: frameY, width: 390, height: 844 - frameY }}>
      <SafeAreaInsetsContext value={{ top: topInset, right: 0, bottom: 34, left: 0 }}>
        <ModalLayer visible label="Filters" alignment="flex-end" onClose={jest.fn()} />
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>,
  );

  const { style } = screen.UNSAFE_getByType(KeyboardAvoidingView).props;
  expect(StyleSheet.flatten(style).paddingTop).toBeGreaterThan(STATUS_BAR_HEIGHT);
});

test('a modal that replaces another appears, and is not mounted again once shown', async () => {
  jest.useFakeTimers();
  const createModal = (label) => (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width: 390, height: 844 }}>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <ModalLayer key={label} visible label={label} alignment="center" onClose={jest.fn()}>
          <Text>{label}</Text>
        </ModalLayer>
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
  render(createModal('Report a danger'), { wrapper: View });
  screen.rerender(createModal('Report a problem'));

  const content = await screen.findByText('Report a problem');
  await advanceTime(10_000);
  expect(content).toBeOnTheScreen();
});
