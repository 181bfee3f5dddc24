import { render, screen } from '@testing-library/react-native';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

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
