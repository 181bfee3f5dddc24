import type { AreaGuide } from '@vadrouille/domain/areas/area-guide';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, type ScrollView, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { HorizontalRow } from '@/components/ui/HorizontalRow';
import { CATEGORY_ICONS } from '@/theme/categories';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

import { useCategoryParam } from './useAreaGuide';

export function GuideCategoryChips({ guide }: { guide: AreaGuide }): ReactElement {
  const { t } = useTranslation(['area', 'common']);
  const { categoryColors } = useTheme();
  const [selectedCategory, selectCategory] = useCategoryParam();
  const rowRef = useRef<ScrollView>(null);

  /** A link can select a chip that is out of view. A press changes no layout, so it never scrolls. */
  function revealChip({ nativeEvent }: LayoutChangeEvent): void {
    rowRef.current?.scrollTo({ x: nativeEvent.layout.x - 2 * spacing.xxl, animated: false });
  }

  return (
    <View>
      <HorizontalRow ref={rowRef} label={t('categories')}>
        <Chip
          label={t('allCategories')}
          selected={!selectedCategory}
          onPress={() => selectCategory(undefined)}
        />
        {guide.categories.map(({ category }) => (
          <Chip
            key={category}
            label={t(`common:categoryPlural.${category}`)}
            icon={CATEGORY_ICONS[category]}
            iconTint={categoryColors[category].foreground}
            selected={category === selectedCategory}
            onLayout={(event) => category === selectedCategory && revealChip(event)}
            onPress={() => selectCategory(category === selectedCategory ? undefined : category)}
          />
        ))}
      </HorizontalRow>
    </View>
  );
}
