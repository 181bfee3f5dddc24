import { useIsFocused } from 'expo-router';
import { type CSSProperties, type FocusEvent, type ReactElement, useEffect, useRef } from 'react';

interface ScreenLayoutProps {
  children: ReactElement;
}

const FILL_STYLE: CSSProperties = {
  display: 'flex',
  flexDirection: 'column',
  flex: 1,
  minHeight: 0,
};

/** Excludes text fields, since focusing one opens a touch device's keyboard. */
const KEYBOARD_FOCUS_SELECTOR = ':focus-visible:not(input, textarea)';

function FocusScope({ children }: ScreenLayoutProps): ReactElement {
  const isFocused = useIsFocused();
  const lastControl = useRef<HTMLElement>(null);

  useEffect(() => {
    if (isFocused && !document.activeElement?.closest('[role="tablist"]')) {
      lastControl.current?.focus({ preventScroll: true });
    }
  }, [isFocused]);

  function recordControl({ target }: FocusEvent<HTMLElement>): void {
    lastControl.current = target.matches(KEYBOARD_FOCUS_SELECTOR) ? target : null;
  }

  return (
    <div inert={!isFocused} style={FILL_STYLE} onFocus={recordControl}>
      {children}
    </div>
  );
}

/** Removes a covered screen from the tab order, and restores its keyboard focus on return. */
export function renderScreenLayout({ children }: ScreenLayoutProps): ReactElement {
  return <FocusScope>{children}</FocusScope>;
}
