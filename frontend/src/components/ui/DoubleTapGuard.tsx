import type { ReactNode } from 'react';
import { type GestureResponderEvent, type NativeTouchEvent, StyleSheet, View } from 'react-native';

import { DOUBLE_TAP_INTERVAL_MS, DOUBLE_TAP_RADIUS } from './doubleTap';

let firstTap: NativeTouchEvent | undefined;

/** Discards a second tap at the position of `event`, whichever control is there by then. */
export function blockSecondTap(event?: GestureResponderEvent): void {
  // A press from a keyboard or a screen reader has no position.
  firstTap = event?.nativeEvent?.pageX === undefined ? undefined : event.nativeEvent;
}

/** Compares the timestamps of the touches, which a busy JavaScript thread does not delay. */
function isSecondTap({ nativeEvent }: GestureResponderEvent): boolean {
  if (!firstTap) return false;
  const { pageX, pageY, timestamp } = nativeEvent;
  return (
    timestamp - firstTap.timestamp < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(pageX - firstTap.pageX, pageY - firstTap.pageY) < DOUBLE_TAP_RADIUS
  );
}

/** Captures a blocked touch before any descendant can, in a modal or the tab bar too. */
export function DoubleTapGuard({ children }: { children: ReactNode }): ReactNode {
  return (
    <View onStartShouldSetResponderCapture={isSecondTap} style={styles.fill}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
