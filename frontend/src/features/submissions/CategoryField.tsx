import { PLACE_CATEGORIES, type PlaceCategory } from '@vadrouille/domain/places/category';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipPicker } from '@/components/ui/ChipPicker';
import { Field } from '@/components/ui/Field';
import { CATEGORY_ICONS } from '@/theme/categories';
import { useTheme } from '@/theme/useTheme';

interface CategoryFieldProps {
  value: PlaceCategory | null;
  error?: string;
  onChange: (category: PlaceCategory) => void;
}

export function CategoryField({ value, error, onChange }: CategoryFieldProps): ReactElement {
  const { t } = useTranslation(['submissions', 'common']);
  const { categoryColors } = useTheme();
  const options = PLACE_CATEGORIES.map((category) => ({
    value: category,
    label: t(`common:category.${category}`),
    icon: CATEGORY_ICONS[category],
    iconTint: categoryColors[category].foreground,
  }));
  return (
    <Field label={t('fields.category')} error={error}>
      <ChipPicker
        label={t('fields.category')}
        options={options}
        value={value}
        onSelect={onChange}
      />
    </Field>
  );
}
