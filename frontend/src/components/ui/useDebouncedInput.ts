import { useEffect, useEffectEvent, useState } from 'react';

/** Pause in typing (ms) after which the text is committed. */
const DEBOUNCE_DELAY_MS = 180;

interface DebouncedInput {
  text: string;
  changeText: (text: string) => void;
  /** Commits without waiting, and discards any pending change. */
  commitText: (text: string) => void;
}

/** Buffers keystrokes locally, so that typing re-renders the input and not the results. */
export function useDebouncedInput(value: string, onCommit: (text: string) => void): DebouncedInput {
  const [pendingText, setPendingText] = useState<string | null>(null);

  function commitText(text: string): void {
    onCommit(text);
    setPendingText(null);
  }

  const handleTimeout = useEffectEvent((text: string): void => {
    onCommit(text);
    // A keystroke that is queued but not yet rendered must be kept.
    setPendingText((latestText) => (latestText === text ? null : latestText));
  });

  useEffect(() => {
    if (pendingText === null) return undefined;
    const timer = setTimeout(() => handleTimeout(pendingText), DEBOUNCE_DELAY_MS);
    return (): void => clearTimeout(timer);
  }, [pendingText]);

  return { text: pendingText ?? value, changeText: setPendingText, commitText };
}
