import type { ReactElement } from 'react';

import { Text, type TextProps } from './Text';

interface HeadingProps extends TextProps {
  /** Depth in the page's outline. Only the web distinguishes levels. */
  level: 1 | 2 | 3;
}

export function Heading({ level, ...textProps }: HeadingProps): ReactElement {
  return <Text role="heading" aria-level={level} variant="heading" {...textProps} />;
}
