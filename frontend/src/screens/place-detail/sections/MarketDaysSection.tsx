import { capitalizeText } from '@vadrouille/domain/i18n/capitalize-text';
import { getMarketSchedule } from '@vadrouille/domain/places/market-days';
import type { Place } from '@vadrouille/domain/places/place';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useMarketDayGroups } from '@/features/places/useMarketDayGroups';
import { spacing } from '@/theme/metrics';

import { BadgeRow } from './BadgeRow';

export function MarketDaysSection({ place }: { place: Place }): ReactElement | null {
  const { t } = useTranslation('placeDetail');
  const groups = useMarketDayGroups(place, 'longWeekday');
  if (groups.length === 0) return null;
  return (
    <Section title={t('marketDays')}>
      {groups.map(({ dayNames, season }) => (
        <View key={dayNames.join()} style={styles.group}>
          {dayNames.length > 0 && (
            <View style={styles.days}>
              <BadgeRow labels={dayNames.map(capitalizeText)} icon="event" tone="primary" />
            </View>
          )}
          {season !== '' && <Text>{dayNames.length > 0 ? season : capitalizeText(season)}</Text>}
        </View>
      ))}
      {getMarketSchedule(place).season && (
        <Text variant="caption" color="textSecondary">
          {t('marketDatesUnknown')}
        </Text>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  days: { flexShrink: 1 },
});
