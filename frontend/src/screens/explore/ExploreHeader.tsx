import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { RetryBanner } from '@/components/ui/RetryBanner';
import { CategoryChips } from '@/features/filters/CategoryChips';
import { FilterButton } from '@/features/filters/FilterButton';
import { FilterSheet } from '@/features/filters/FilterSheet';
import { updateFilters, useFiltersStore } from '@/features/filters/filtersStore';
import { NearMeChip } from '@/features/filters/NearMeChip';
import { ReadingChips } from '@/features/filters/ReadingChips';
import { ReadingNotice } from '@/features/filters/ReadingNotice';
import { countSheetFilters } from '@/features/filters/resolveSearch';
import { SheetFilterChips } from '@/features/filters/SheetFilterChips';
import { SortButton } from '@/features/filters/SortButton';
import { useFilterSheet } from '@/features/filters/useFilterSheet';
import { useResolvedSearch } from '@/features/filters/useResolvedSearch';
import { WeatherToggle } from '@/features/filters/WeatherToggle';
import { LocationBanner } from '@/features/location/LocationBanner';
import { SuggestingSearchField } from '@/features/search/SuggestingSearchField';
import { useIsOfflineMode } from '@/services/offline/offlineMode';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { spacing } from '@/theme/metrics';

import { DemoNotice } from './DemoNotice';
import { ExploreHero, HERO_OVERLAP } from './ExploreHero';
import { IdeaCards } from './IdeaCards';
import { QueryNotice } from './QueryNotice';
import { RecentPlaces } from './RecentPlaces';
import { RegionCards } from './RegionCards';
import type { PlaceSearch } from './usePlaceSearch';

/** Points at 100% text size. A narrower window has no search examples, and stacks its toolbar. */
const NARROW_WIDTH = 290;

export function ExploreHeader({ results }: { results: PlaceSearch }): ReactElement {
  const { t } = useTranslation('explore');
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < NARROW_WIDTH;
  const text = useFiltersStore((filters) => filters.text);
  const search = useResolvedSearch();
  const filterSheet = useFilterSheet();
  const isOffline = useIsOfflineMode();
  const isErrorShown = results.error !== null && results.rows.length === 0;
  // Ideas or regions suggest where to start. The results of a search, or its error, take priority.
  const isBrowsing = search.text === '' && countSheetFilters(search) === 0;
  const hasTiles = isBrowsing && !isErrorShown && !isOffline;
  const { position, interpretation } = results;
  const hasIdeas = position.isPending || position.coordinates !== null;
  const readingParts = (search.text !== '' && interpretation.reading?.parts) || [];
  const hasRecentPlaces = isErrorShown || (isOffline && isBrowsing);

  return (
    <View style={styles.header}>
      <View>
        <ExploreHero />
        <SuggestingSearchField
          places={results.rows.flatMap((row) => (row.type === 'place' ? row.place : []))}
          readingParts={readingParts}
          label={t('search.label')}
          placeholder={t(isNarrow ? 'search.label' : 'search.placeholder')}
          value={text}
          onSearch={(searchText) => updateFilters({ text: searchText })}
          isLoading={results.isSearching && results.rows.length > 0}
          trailing={<FilterButton onPress={filterSheet.openFilters} />}
          style={styles.searchField}
        />
      </View>
      <View>
        <CategoryChips />
        <View style={[styles.controlRow, styles.toolbar]}>
          <SortButton />
          <View style={isNarrow ? styles.stackedToggle : styles.inlineToggle}>
            <WeatherToggle />
          </View>
        </View>
        <View style={styles.controlRow}>
          <ReadingChips text={interpretation.text ?? ''} parts={readingParts} />
          <NearMeChip />
          <SheetFilterChips />
        </View>
      </View>
      {!search.town && (
        <LocationBanner onChooseTown={filterSheet.openTownSearch} style={styles.inset} />
      )}
      {hasTiles && (hasIdeas ? <IdeaCards coordinates={position.coordinates} /> : <RegionCards />)}
      {hasRecentPlaces && <RecentPlaces />}
      <DemoNotice />
      {results.isSaved && results.rows.length > 0 && (
        <Banner icon="offline-pin" message={t('saved.notice')} style={styles.inset} />
      )}
      {results.rows.length > 0 && <ReadingNotice parts={readingParts} style={styles.inset} />}
      <QueryNotice interpretation={interpretation} style={styles.inset} />
      {results.isRefreshError && results.rows.length > 0 && (
        <View style={styles.inset}>
          <RetryBanner message={t('refreshFailed')} onRetry={() => void results.refreshResults()} />
        </View>
      )}
      <FilterSheet state={filterSheet} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  header: { gap: spacing.sm, paddingBottom: spacing.md },
  searchField: {
    ...shadows.raised,
    marginTop: -HERO_OVERLAP,
    marginHorizontal: spacing.lg,
    borderColor: colors.border,
  },
  toolbar: { justifyContent: 'space-between' },
  inlineToggle: { flexGrow: 1, flexBasis: 140, alignItems: 'flex-end' },
  stackedToggle: { width: '100%' },
  controlRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  inset: { marginHorizontal: spacing.lg },
}));
