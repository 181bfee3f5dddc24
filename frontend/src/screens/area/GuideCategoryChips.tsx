import type { AreaGuide } from '@vadrouille/domain/areas/area-guide';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { HorizontalRow } from '@/components/ui/HorizontalRow';
import { CATEGORY_ICONS } from '@/theme/categories';
import { useTheme } from '@/theme/useTheme';

import { useCategoryParam } from './useAreaGuide';

export function GuideCategoryChips({ guide }: { guide: AreaGuide }): ReactElement {
  const { t } = useTranslation(['area', 'common']);
  const { categoryColors } = useTheme();
  const [selectedCategory, selectCategory] = useCategoryParam();
  return (
    <View>
      <HorizontalRow label={t('categories')}>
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
            onPress={() => selectCategory(category === selectedCategory ? undefined : category)}
          />
        ))}
      </HorizontalRow>
    </View>
  );
}
