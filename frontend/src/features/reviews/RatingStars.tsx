import { RATING_MAX } from '@vadrouille/domain/reviews/review';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';

export const RATING_VALUES = Array.from({ length: RATING_MAX }, (_, index) => index + 1);

export function RatingStars({ rating }: { rating: number }): ReactElement {
  const { t } = useTranslation('reviews');
  return (
    <View accessible role="img" aria-label={t('stars', { count: rating })} style={styles.row}>
      {RATING_VALUES.map((value) => (
        <Icon
          key={value}
          name={value <= rating ? 'star' : 'star-border'}
          size={17}
          color="rating"
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
