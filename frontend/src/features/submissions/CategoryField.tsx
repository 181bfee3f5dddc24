import { PLACE_CATEGORIES, type PlaceCategory } from '@vadrouille/domain/places/category';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, type ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { HorizontalRow } from '@/components/ui/HorizontalRow';
import { CATEGORY_ICONS } from '@/theme/categories';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

interface CategoryFieldProps {
  value: PlaceCategory | null;
  error?: string;
  onChange: (category: PlaceCategory) => void;
}

export function CategoryField({ value, error, onChange }: CategoryFieldProps): ReactElement {
  const { t } = useTranslation(['submissions', 'common']);
  const { categoryColors } = useTheme();
  const rowRef = useRef<ScrollView>(null);

  /** The category of a restored draft can be outside the row's initial viewport. */
  function scrollToSelection(category: PlaceCategory, { nativeEvent }: LayoutChangeEvent): void {
    if (category !== value) return;
    rowRef.current?.scrollTo({
      x: Math.max(0, nativeEvent.layout.x - spacing.xxl),
      animated: false,
    });
  }

  return (
    <Field label={t('fields.category')} error={error}>
      <View style={styles.row}>
        <HorizontalRow ref={rowRef} label={t('fields.category')}>
          {PLACE_CATEGORIES.map((category) => (
            <Chip
              key={category}
              role="radio"
              label={t(`common:category.${category}`)}
              icon={CATEGORY_ICONS[category]}
              iconTint={categoryColors[category].foreground}
              selected={category === value}
              onPress={() => onChange(category)}
              onLayout={(event) => scrollToSelection(category, event)}
            />
          ))}
        </HorizontalRow>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({ row: { marginHorizontal: -spacing.lg } });
