import { PLACE_CATEGORIES } from '@vadrouille/domain/places/category';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { CATEGORY_ICONS } from '@/theme/categories';
import { useTheme } from '@/theme/useTheme';

import { toggleCategory, updateFilters, useFiltersStore } from './filtersStore';
import { HorizontalRow } from './HorizontalRow';

export function CategoryChips(): ReactElement {
  const { t } = useTranslation(['filters', 'common']);
  const { categoryColors } = useTheme();
  const selectedCategories = useFiltersStore((filters) => filters.categories);
  return (
    <HorizontalRow label={t('categories.title')}>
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
        />
      ))}
    </HorizontalRow>
  );
}
