import type { PlaceCategory } from '@vadrouille/domain/places/category';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { CATEGORY_ICONS } from '@/theme/categories';
import { useTheme } from '@/theme/useTheme';

export function CategoryBadge({ category }: { category: PlaceCategory }): ReactElement {
  const { t } = useTranslation('common');
  const { categoryColors } = useTheme();
  return (
    <Badge
      label={t(`category.${category}`)}
      icon={CATEGORY_ICONS[category]}
      colors={categoryColors[category]}
    />
  );
}
