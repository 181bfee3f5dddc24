import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import type { KeyHandlers } from './useKeyHandlers';

/** Runs `handlers` while the screen has focus. A key with a modifier is left to the browser. */
export function useKeyHandlers(handlers: KeyHandlers): void {
  const isFocused = useIsFocused();
  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const handler = handlers[event.key];
    if (!handler || event.altKey || event.ctrlKey || event.metaKey) return;
    event.preventDefault();
    if (!event.repeat) handler();
  });

  useEffect(() => {
    if (!isFocused) return;
    window.addEventListener('keydown', handleKeyDown);
    return (): void => window.removeEventListener('keydown', handleKeyDown);
  }, [isFocused]);
}
