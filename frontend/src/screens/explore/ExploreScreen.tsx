import { useIsFocused, useScrollToTop } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Platform, RefreshControl, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '@/components/ui/Screen';
import { useFilterRouteParams } from '@/features/filters/useFilterRouteParams';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { contentColumn, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

import { ExploreFooter } from './ExploreFooter';
import { ExploreHeader } from './ExploreHeader';
import { HERO_HEIGHT } from './ExploreHero';
import type { ExploreRow } from './exploreRows';
import { renderExploreRow } from './renderExploreRow';
import { usePlaceSearch } from './usePlaceSearch';

/** Distance from the end of the list, in screen heights, at which the next page is requested. */
const NEXT_PAGE_THRESHOLD = 2;
/** Height of the mounted part of the list, in screen heights. */
const RENDER_WINDOW_SIZE = 5;
/** Rows that fill the screen below the header. */
const INITIAL_ROW_COUNT = 5;
/** Scroll offset in points from which the hero's text would run under the status bar. */
const STATUS_BAR_BACKDROP_OFFSET = HERO_HEIGHT / 3;
/** Scroll offset in points from which the controls are out of view, and the rows are being read. */
const ROWS_OFFSET = HERO_HEIGHT * 2;

export function ExploreScreen(): ReactElement {
  const { t } = useTranslation('common');
  const { colors } = useTheme();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const listRef = useRef<FlatList<ExploreRow>>(null);
  const [isScrolled, setIsScrolled] = useState(false);
  const [isInRows, setIsInRows] = useState(false);
  const results = usePlaceSearch({ isScrolled: isInRows });
  useFilterRouteParams();
  useScrollToTop(listRef);

  return (
    <Screen title={t('tabs.explore')} edges={[]} fullWidth>
      {/* A recycling list would reorder the DOM, and with it the focus and reading order. */}
      <FlatList
        ref={listRef}
        testID="explore-list"
        data={results.rows}
        renderItem={renderExploreRow}
        contentContainerStyle={contentColumn}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={RENDER_WINDOW_SIZE}
        // Elements and not components, so that a new result does not remount the search field.
        ListHeaderComponent={<ExploreHeader results={results} />}
        ListFooterComponent={<ExploreFooter results={results} />}
        ListFooterComponentStyle={styles.footer}
        onEndReached={results.isNextPageError ? undefined : results.loadNextPage}
        onEndReachedThreshold={NEXT_PAGE_THRESHOLD}
        // On the web, on-drag blurs the field on any scroll, including one caused by new results.
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
        keyboardShouldPersistTaps="handled"
        onScroll={({ nativeEvent }) => {
          setIsScrolled(nativeEvent.contentOffset.y > STATUS_BAR_BACKDROP_OFFSET);
          setIsInRows(nativeEvent.contentOffset.y > ROWS_OFFSET);
        }}
        refreshControl={
          <RefreshControl
            refreshing={results.isRefreshing}
            onRefresh={() => void results.refreshResults()}
            progressViewOffset={top}
            tintColor={colors.primary}
            colors={[colors.primary]}
            progressBackgroundColor={colors.surface}
          />
        }
      />
      {isScrolled && <View style={[styles.statusBarBackdrop, { height: top }]} />}
      {isFocused && !isScrolled && <StatusBar style="light" />}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  statusBarBackdrop: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    backgroundColor: colors.background,
  },
}));
