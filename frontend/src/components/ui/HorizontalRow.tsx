import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { MAX_CONTENT_WIDTH, spacing } from '@/theme/metrics';

interface HorizontalRowProps {
  label: string;
  children: ReactNode;
  ref?: Ref<ScrollView>;
}

/** A labelled row of controls that scrolls sideways, from one screen edge to the other. */
export function HorizontalRow({ label, children, ref }: HorizontalRowProps): ReactElement {
  // A desktop mouse cannot swipe, so it needs the scrollbar.
  const isWideWindow = useWindowDimensions().width > MAX_CONTENT_WIDTH;
  return (
    <ScrollView
      ref={ref}
      horizontal
      role="group"
      aria-label={label}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={isWideWindow}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
