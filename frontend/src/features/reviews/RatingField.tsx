import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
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
  const error = hasError ? t('form.ratingRequired') : null;
  useAnnouncement(error);
  return (
    <View>
      <Text aria-hidden variant="label">
        {t('form.rating')}
      </Text>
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
      {error !== null && (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      )}
    </View>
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
