import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';
import { updateFilters } from '@/features/filters/filtersStore';
import { usePeriodLabels } from '@/features/filters/usePeriodLabels';

import type { PlaceSearch } from './usePlaceSearch';

interface QueryNoticeProps {
  interpretation: PlaceSearch['interpretation'];
  style?: StyleProp<ViewStyle>;
}

export function QueryNotice({ interpretation, style }: QueryNoticeProps): ReactElement | null {
  const { t } = useTranslation('explore');
  const { formatMonthName } = usePeriodLabels();
  const { correctedQuery, suggestedQuery, mildestMonth } = interpretation;
  const message = correctedQuery && t('search.corrected', { query: correctedQuery });
  if (mildestMonth) {
    const notice = t('mildest', { month: formatMonthName(mildestMonth) });
    return (
      <Banner
        icon="thermostat"
        message={message ? `${message}. ${notice}` : notice}
        style={style}
      />
    );
  }
  if (suggestedQuery) {
    return (
      <Banner
        icon="search"
        message={t('search.suggestion', { query: suggestedQuery })}
        action={{
          label: t('search.acceptSuggestion'),
          onPress: () => updateFilters({ text: suggestedQuery }),
        }}
        style={style}
      />
    );
  }
  if (!message) return null;
  return (
    <View style={style}>
      <Text aria-live="polite" color="textSecondary">
        {message}
      </Text>
    </View>
  );
}
