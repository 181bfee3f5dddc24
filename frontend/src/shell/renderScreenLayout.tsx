import type { ReactElement } from 'react';

/** The `screenLayout` of the navigators. Native screens manage their own focus. */
export function renderScreenLayout({ children }: { children: ReactElement }): ReactElement {
  return children;
}
