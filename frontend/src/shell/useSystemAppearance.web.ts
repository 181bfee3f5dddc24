import { useLayoutEffect } from 'react';

import type { Theme } from '@/theme/themes';

/** Matches what the browser draws (scroll bars, page background, focus ring) to the theme. */
export function useSystemAppearance({ scheme, colors }: Theme): void {
  useLayoutEffect(() => {
    const styleElement = document.createElement('style');
    // The ring straddles the control's edge, so that a clipping parent cannot hide all of it.
    styleElement.textContent = `
      :root { color-scheme: ${scheme}; background: ${colors.background}; }
      :is(a, button, [tabindex]):focus-visible:not(input, textarea) {
        outline: 3px solid ${colors.focusRing};
        outline-offset: -2px;
      }`;
    document.head.append(styleElement);
    return (): void => styleElement.remove();
  }, [scheme, colors]);
}
