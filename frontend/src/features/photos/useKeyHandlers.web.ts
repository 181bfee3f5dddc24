import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import type { KeyHandlers } from './useKeyHandlers';

/** Runs `handlers` while the screen has focus, except for a key with a modifier or in a dialog. */
export function useKeyHandlers(handlers: KeyHandlers): void {
  const isFocused = useIsFocused();
  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const handler = handlers[event.key];
    if (!handler || event.altKey || event.ctrlKey || event.metaKey) return;
    if (event.target instanceof Element && event.target.closest('[aria-modal]')) return;
    event.preventDefault();
    if (!event.repeat) handler();
  });

  useEffect(() => {
    if (!isFocused) return;
    window.addEventListener('keydown', handleKeyDown);
    return (): void => window.removeEventListener('keydown', handleKeyDown);
  }, [isFocused]);
}
