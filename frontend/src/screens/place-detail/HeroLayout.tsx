import { useState, type ReactElement, type ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';

import { Screen } from '@/components/ui/Screen';
import { contentColumn, spacing } from '@/theme/metrics';

import { HeroTopBar, type HeroTopBarProps } from './HeroTopBar';
import { COMPACT_BAR_SCROLL_OFFSET } from './layout';

interface HeroLayoutProps extends Omit<HeroTopBarProps, 'isCompact'> {
  footer: ReactNode;
  hero: ReactNode;
  children: ReactNode;
}

/** Stores the scroll state, so that scrolling renders the bars again but not the sections. */
export function HeroLayout({ hero, footer, children, ...barProps }: HeroLayoutProps): ReactElement {
  const [isCompact, setIsCompact] = useState(false);
  return (
    <Screen title={barProps.title} edges={[]} fullWidth>
      <HeroTopBar {...barProps} isCompact={isCompact} />
      <ScrollView
        contentContainerStyle={contentColumn}
        // A desktop scrollbar would shift the content column away from the bars.
        showsVerticalScrollIndicator={Platform.OS !== 'web'}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setIsCompact(nativeEvent.contentOffset.y > COMPACT_BAR_SCROLL_OFFSET)
        }
      >
        {hero}
        <View style={styles.sections}>{children}</View>
      </ScrollView>
      {footer}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.xl, padding: spacing.lg, paddingBottom: spacing.xl },
});
