import { createElement, useLayoutEffect, useState } from 'react';
import { Platform } from 'react-native';

const ANIMATED_DISMISSAL_DURATION_MS = 500;

let pendingDismissalCount = 0;

function startDismissal(isAnimated) {
  pendingDismissalCount += 1;
  const finishDismissal = () => (pendingDismissalCount -= 1);
  if (isAnimated) setTimeout(finishDismissal, ANIMATED_DISMISSAL_DURATION_MS);
  else void Promise.resolve().then(finishDismissal);
}

function PresentedModal(props) {
  const [isRejected, setIsRejected] = useState(false);
  const [presentModal] = useState(() => () => {
    if (pendingDismissalCount > 0) return setIsRejected(true);
    props.onShow?.();
    return () => Platform.OS === 'ios' && startDismissal(props.animationType !== 'none');
  });
  useLayoutEffect(() => presentModal(), [presentModal]);
  return isRejected ? null : createElement('Modal', props);
}

/** Replaces React Native's modal. As in UIKit, one that opens during a dismissal never appears. */
export default function Modal({ visible = true, ...props }) {
  return visible ? <PresentedModal visible {...props} /> : null;
}
