import { PLACE_CATEGORIES, type PlaceCategory } from '@vadrouille/domain/places/category';
import { type ReactElement, useRef } from 'react';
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

  /** A category selected by the URL can be outside the row's initial viewport. */
  function scrollToSelection(category: PlaceCategory, { nativeEvent }: LayoutChangeEvent): void {
    if (category !== selectedCategories[0]) return;
    const x = Math.max(0, nativeEvent.layout.x - SELECTED_CHIP_INSET);
    rowRef.current?.scrollTo({ x, animated: false });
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
          onPress={() => toggleCategory(category)}
          onLayout={(event) => scrollToSelection(category, event)}
        />
      ))}
    </HorizontalRow>
  );
}
