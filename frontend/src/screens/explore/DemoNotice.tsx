import { PLACE_ENDPOINTS } from '@vadrouille/domain/api/places';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useWeatherCoverage } from '@/features/weather/useWeatherCoverage';
import { useApiQuery } from '@/services/api/useApiQuery';
import { spacing } from '@/theme/metrics';

export function DemoNotice(): ReactElement | null {
  const { t } = useTranslation('explore');
  const { data: catalogue } = useApiQuery(PLACE_ENDPOINTS.getCatalogue);
  const coverage = useWeatherCoverage();
  if (!catalogue?.isDemo) return null;
  return (
    <View style={styles.notice}>
      <Icon name="info-outline" color="textSecondary" size={16} />
      <Text variant="caption" color="textSecondary" style={styles.text}>
        {t('demoNotice', { count: catalogue.placeCount })}
        {coverage?.isDemo && `, ${t('demoWeather')}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginTop: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
  text: { flex: 1 },
});
