import type { PlaceSummary } from '@vadrouille/domain/places/place';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';

import { Screen } from '@/components/ui/Screen';
import { contentColumn, spacing } from '@/theme/metrics';

import { COMPACT_BAR_SCROLL_OFFSET } from './layout';
import { PlaceActionBar } from './PlaceActionBar';
import { PlaceTopBar } from './PlaceTopBar';

interface PlaceLayoutProps {
  place: PlaceSummary | undefined;
  hero: ReactNode;
  children: ReactNode;
}

/** Stores the scroll state, so that scrolling renders the bars again but not the sections. */
export function PlaceLayout({ place, hero, children }: PlaceLayoutProps): ReactElement {
  const [isCompact, setIsCompact] = useState(false);
  return (
    <Screen title={place?.name} edges={[]} fullWidth>
      <PlaceTopBar place={place} isCompact={isCompact} />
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
      {place && <PlaceActionBar place={place} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.xl, padding: spacing.lg, paddingBottom: spacing.xl },
});
