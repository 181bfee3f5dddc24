import { act, fireEvent } from '@testing-library/react-native';

/**
 * Presses `element` with a finger at a point of the window. Unlike `fireEvent.press`, it lets an
 * ancestor capture the touch, so two calls at one point are a double tap.
 */
export async function tapElement(element, { pageX = 100, pageY = 100 } = {}) {
  const event = { nativeEvent: { pageX, pageY, timestamp: Date.now() } };
  for (let ancestor = element; ancestor; ancestor = ancestor.parent) {
    if (ancestor.props.onStartShouldSetResponderCapture?.(event)) return;
  }
  await act(async () => fireEvent.press(element, event));
}
