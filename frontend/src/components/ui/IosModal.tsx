import { type ReactElement, useEffect, useLayoutEffect, useState } from 'react';
import { Modal, type ModalProps } from 'react-native';

/** Time (ms) to wait for `onShow` before presenting again. It doubles with each attempt. */
const PRESENTATION_TIMEOUT_MS = 250;

let lastDismissalMs = -Infinity;

/**
 * A modal that is open while mounted. UIKit cannot present a view controller while another is
 * being dismissed, and React Native neither reports nor repeats the attempt. A dismissal without
 * animation lasts one frame, and a modal that opens during it is mounted again.
 */
export function IosModal(props: Omit<ModalProps, 'visible' | 'animationType'>): ReactElement {
  const [attemptIndex, setAttemptIndex] = useState(0);
  const [isShown, setIsShown] = useState(false);

  useLayoutEffect(
    () => (): void => {
      lastDismissalMs = Date.now();
    },
    [],
  );

  useEffect(() => {
    const followsDismissal = Date.now() - lastDismissalMs < PRESENTATION_TIMEOUT_MS;
    if (isShown || (attemptIndex === 0 && !followsDismissal)) return undefined;
    const timeoutMs = PRESENTATION_TIMEOUT_MS * 2 ** attemptIndex;
    const timer = setTimeout(() => setAttemptIndex(attemptIndex + 1), timeoutMs);
    return (): void => clearTimeout(timer);
  }, [attemptIndex, isShown]);

  return (
    <Modal {...props} key={attemptIndex} animationType="none" onShow={() => setIsShown(true)} />
  );
}
