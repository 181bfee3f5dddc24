import type { PlaceSort } from '@vadrouille/domain/places/place-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { useUserLocation } from '@/features/location/useUserLocation';
import { useWeatherCoverage } from '@/features/weather/useWeatherCoverage';
import type { IconName } from '@/theme/icons';
import { MIN_TOUCH_TARGET, radii, spacing } from '@/theme/metrics';

import { updateFilters } from './filtersStore';
import { useResolvedSearch } from './useResolvedSearch';

const SORT_OPTIONS: readonly { value: PlaceSort; icon: IconName }[] = [
  { value: 'relevance', icon: 'search' },
  { value: 'popularity', icon: 'trending-up' },
  { value: 'distance', icon: 'near-me' },
  { value: 'weather', icon: 'sunny' },
];

export function SortButton(): ReactElement {
  const { t } = useTranslation('filters');
  const { text, sort, origin, town, canUseDistance } = useResolvedSearch();
  const { requestLocation } = useUserLocation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isSeasonal = useWeatherCoverage()?.source === 'climatology';

  function getMessageKey(value: PlaceSort): PlaceSort | 'seasonalWeather' | 'mix' {
    if (value === 'relevance' && text === '') return 'mix';
    return value === 'weather' && isSeasonal ? 'seasonalWeather' : value;
  }

  function getDescription(value: PlaceSort): string {
    if (value === 'distance' && !canUseDistance) return t('needsOrigin');
    if (value === 'distance' && town) return t('sort.distanceFromTown', { town: town.name });
    return t(`sort.${getMessageKey(value)}.description`);
  }

  function selectSort(value: PlaceSort): void {
    updateFilters({ sort: value });
    if (value === 'distance' && !origin) void requestLocation();
  }

  const options = SORT_OPTIONS.filter(
    ({ value }) => value !== 'relevance' || text !== '' || origin,
  ).map(({ value, icon }) => ({
    value,
    icon: getMessageKey(value) === 'mix' ? 'explore' : icon,
    label: t(`sort.${getMessageKey(value)}.label`),
    description: getDescription(value),
    disabled: value === 'distance' && !canUseDistance,
  }));
  const label = t(`sort.${getMessageKey(sort)}.label`);

  return (
    <>
      <PressableScale
        aria-label={t('sort.current', { label })}
        onPress={() => setIsSheetVisible(true)}
        style={styles.button}
      >
        <Icon name="sort" size={18} />
        <Text variant="label">{label}</Text>
        <Icon name="expand-more" size={18} />
      </PressableScale>
      <OptionSheet
        visible={isSheetVisible}
        title={t('sort.title')}
        options={options}
        value={sort}
        onSelect={selectSort}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    borderRadius: radii.sm,
  },
});
