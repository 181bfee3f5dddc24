import { PLACE_CATEGORIES, type PlaceCategory } from '@vadrouille/domain/places/category';
import { type ReactElement, useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { HorizontalRow } from '@/components/ui/HorizontalRow';
import { CATEGORY_ICONS } from '@/theme/categories';
import { useTheme } from '@/theme/useTheme';

import { toggleCategory, updateFilters, useFiltersStore } from './filtersStore';

/** Distance in points from the row's left edge to a selected chip that is scrolled into view. */
const SELECTED_CHIP_INSET = 96;

export function CategoryChips(): ReactElement {
  const { t } = useTranslation(['filters', 'common']);
  const { categoryColors } = useTheme();
  const selectedCategories = useFiltersStore((filters) => filters.categories);
  const rowRef = useRef<ScrollView>(null);
  const chipOffsets = useRef<Partial<Record<PlaceCategory, number>>>({});
  const hasPressedChip = useRef(false);

  // A link can select a chip that is out of view, before or after the row's layout.
  const scrollToSelection = useCallback(() => {
    const [category] = useFiltersStore.getState().categories;
    const offset = category && chipOffsets.current[category];
    if (offset === undefined) return;
    rowRef.current?.scrollTo({ x: Math.max(0, offset - SELECTED_CHIP_INSET), animated: false });
  }, []);

  useEffect(() => {
    if (!hasPressedChip.current) scrollToSelection();
    hasPressedChip.current = false;
  }, [selectedCategories, scrollToSelection]);

  function handleChipLayout(category: PlaceCategory, { nativeEvent }: LayoutChangeEvent): void {
    chipOffsets.current[category] = nativeEvent.layout.x;
    scrollToSelection();
  }

  function handleChipPress(category: PlaceCategory): void {
    hasPressedChip.current = true;
    toggleCategory(category);
  }

  return (
    <HorizontalRow ref={rowRef} label={t('categories.title')}>
      <Chip
        label={t('categories.all')}
        selected={selectedCategories.length === 0}
        onPress={() => updateFilters({ categories: [] })}
      />
      {PLACE_CATEGORIES.map((category) => (
        <Chip
          key={category}
          label={t(`common:categoryPlural.${category}`)}
          icon={CATEGORY_ICONS[category]}
          iconTint={categoryColors[category].foreground}
          selected={selectedCategories.includes(category)}
          onPress={() => handleChipPress(category)}
          onLayout={(event) => handleChipLayout(category, event)}
        />
      ))}
    </HorizontalRow>
  );
}
