import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import type { ReactElement, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MapHandle } from '@/components/map/mapTypes';
import { ZoomButtons } from '@/components/map/ZoomButtons';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { CategoryChips } from '@/features/filters/CategoryChips';
import { FilterButton } from '@/features/filters/FilterButton';
import { FilterSheet } from '@/features/filters/FilterSheet';
import { selectPeriod, updateFilters } from '@/features/filters/filtersStore';
import { ReadingChips } from '@/features/filters/ReadingChips';
import { ReadingNotice } from '@/features/filters/ReadingNotice';
import { RemovableChip } from '@/features/filters/RemovableChip';
import { SheetFilterChips } from '@/features/filters/SheetFilterChips';
import { useFilterSheet } from '@/features/filters/useFilterSheet';
import { useResolvedSearch } from '@/features/filters/useResolvedSearch';
import { LocateButton } from '@/features/location/LocateButton';
import { useWeatherCoverage } from '@/features/weather/useWeatherCoverage';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { MAX_CONTENT_WIDTH, radii, spacing } from '@/theme/metrics';

import { useReadingParts } from './useReadingParts';
import { WeatherLegend } from './WeatherLegend';

interface MapControlsProps {
  mapRef: RefObject<MapHandle | null>;
  hasWeatherLayer: boolean;
  onToggleWeatherLayer: () => void;
  onLocate: (coordinates: Coordinates) => void;
}

/** The chips and buttons that float over the top of the map. */
export function MapControls({
  mapRef,
  hasWeatherLayer,
  onToggleWeatherLayer,
  onLocate,
}: MapControlsProps): ReactElement {
  const { t } = useTranslation(['map', 'weather']);
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const isWideWindow = useWindowDimensions().width > MAX_CONTENT_WIDTH;
  const search = useResolvedSearch();
  const { text, favorableWeather } = search;
  const readingParts = useReadingParts(search);
  const weatherSource = useWeatherCoverage()?.source ?? 'unknown';
  const filterSheet = useFilterSheet();

  return (
    <View style={[styles.container, { top: top + spacing.sm }]}>
      <CategoryChips />
      <View style={styles.columns}>
        <View style={styles.summary}>
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            style={styles.activeFilters}
            contentContainerStyle={styles.chips}
          >
            <ReadingChips text={text} parts={readingParts} />
            {text !== '' && readingParts.every(({ isDropped }) => isDropped) && (
              <RemovableChip
                icon="search"
                label={text}
                onRemove={() => updateFilters({ text: '' })}
              />
            )}
            <SheetFilterChips />
            {(favorableWeather || hasWeatherLayer) && (
              <Chip
                icon="filter-alt"
                label={t(`weather:toggle.${weatherSource}`)}
                selected={favorableWeather}
                onPress={() => selectPeriod({ favorableWeather: !favorableWeather })}
              />
            )}
          </ScrollView>
          <ReadingNotice parts={readingParts} />
          {hasWeatherLayer && <WeatherLegend />}
        </View>
        <View style={styles.buttons}>
          <View style={styles.filterButton}>
            <FilterButton onPress={filterSheet.openFilters} />
          </View>
          <LocateButton onLocate={onLocate} />
          <IconButton
            role="switch"
            aria-checked={hasWeatherLayer}
            variant={hasWeatherLayer ? 'primary' : 'surface'}
            icon="wb-sunny"
            label={t('weather.layer')}
            onPress={onToggleWeatherLayer}
          />
          {isWideWindow && <ZoomButtons mapRef={mapRef} />}
        </View>
      </View>
      <FilterSheet state={filterSheet} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  container: { position: 'absolute', right: 0, left: 0, zIndex: 1, pointerEvents: 'box-none' },
  columns: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  summary: { flex: 1, gap: spacing.xs, pointerEvents: 'box-none' },
  activeFilters: { flexGrow: 0, alignSelf: 'flex-start', maxWidth: '100%' },
  chips: { gap: spacing.sm },
  buttons: { gap: spacing.sm, paddingTop: spacing.xs, pointerEvents: 'box-none' },
  filterButton: { ...shadows.raised, borderRadius: radii.pill, backgroundColor: colors.surface },
}));
