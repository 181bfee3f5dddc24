import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { MIN_TOUCH_TARGET, spacing } from '@/theme/metrics';

import { RATING_VALUES } from './RatingStars';

interface RatingFieldProps {
  /** 0 until a rating is chosen. */
  value: number;
  hasError: boolean;
  onChange: (rating: number) => void;
}

export function RatingField({ value, hasError, onChange }: RatingFieldProps): ReactElement {
  const { t } = useTranslation('reviews');
  return (
    <Field label={t('form.rating')} error={hasError ? t('form.ratingRequired') : undefined}>
      <View style={styles.row}>
        <View role="radiogroup" aria-label={t('form.rating')} style={styles.stars}>
          {RATING_VALUES.map((rating) => (
            <PressableScale
              key={rating}
              role="radio"
              aria-label={t('stars', { count: rating })}
              aria-checked={rating === value}
              style={styles.star}
              onPress={() => onChange(rating)}
            >
              <Icon name={rating <= value ? 'star' : 'star-border'} size={36} color="rating" />
            </PressableScale>
          ))}
        </View>
        <Text variant="label" color="accentText">
          {Object.values(t('form.ratingNames', { returnObjects: true }))[value - 1]}
        </Text>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  stars: { flexDirection: 'row', marginLeft: -spacing.xs },
  star: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
