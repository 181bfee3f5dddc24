import { focusManager } from '@tanstack/react-query';
import { useKeepAwake } from 'expo-keep-awake';
import { type ReactElement, useSyncExternalStore } from 'react';

function subscribeToForeground(listener: () => void): () => void {
  return focusManager.subscribe(listener);
}

function WakeLock(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** A browser releases the wake lock of a hidden page, so each return to the foreground takes one. */
export function KeepAwake(): ReactElement | null {
  const isForeground = useSyncExternalStore(subscribeToForeground, () => focusManager.isFocused());
  return isForeground ? <WakeLock /> : null;
}
