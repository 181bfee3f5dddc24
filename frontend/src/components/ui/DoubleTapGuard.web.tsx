import type { ReactNode } from 'react';
import type { GestureResponderEvent } from 'react-native';

import { DOUBLE_TAP_INTERVAL_MS, DOUBLE_TAP_RADIUS } from './doubleTap';

/** Above react-native-web's modals. */
const OVERLAY_Z_INDEX = 10_000;

/** Covers the position of `event` with a transparent element, to capture a second tap or click. */
export function blockSecondTap(event?: GestureResponderEvent): void {
  const { pageX, pageY, detail }: Partial<MouseEvent> = (event?.nativeEvent ?? {}) as object;
  // A click from a keyboard has a `detail` of 0.
  if (pageX === undefined || pageY === undefined || detail === 0) return;

  const overlay = document.createElement('div');
  Object.assign(overlay.style, {
    position: 'fixed',
    left: `${pageX - window.scrollX - DOUBLE_TAP_RADIUS}px`,
    top: `${pageY - window.scrollY - DOUBLE_TAP_RADIUS}px`,
    padding: `${DOUBLE_TAP_RADIUS}px`,
    borderRadius: '50%',
    zIndex: OVERLAY_Z_INDEX,
    cursor: 'pointer',
  });
  // Keeps the focus, and cancels the click of a touch that outlasts the overlay.
  for (const type of ['mousedown', 'touchstart']) {
    overlay.addEventListener(type, (secondTap) => secondTap.preventDefault(), { passive: false });
  }
  document.body.append(overlay);
  setTimeout(() => overlay.remove(), DOUBLE_TAP_INTERVAL_MS);
}

/** A click bypasses the responder system, so the web has no use for a capturing view. */
export function DoubleTapGuard({ children }: { children: ReactNode }): ReactNode {
  return children;
}
