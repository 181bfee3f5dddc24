import type { PlaceSummary } from '@vadrouille/domain/places/place';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useTrailQuery } from '@/features/trails/trailQueries';
import { useFormatters } from '@/i18n/useFormatters';
import { spacing } from '@/theme/metrics';

import { DangerBanner } from './DangerBanner';
import { usePlaceDangers } from './dangerQueries';

export function DangersSection({ place }: { place: PlaceSummary }): ReactElement | null {
  const { t } = useTranslation('dangers');
  const { formatDate, formatTime } = useFormatters();
  const { dangers, savedAt, isError } = usePlaceDangers(place.id);
  const trail = useTrailQuery(place.id, { isEnabled: place.trail !== undefined }).data;
  const isOutdated = savedAt !== undefined || isError;
  // On a hike, the absence of a banner must not read as "no danger" when nothing was checked.
  if (dangers.length === 0 && !(isOutdated && place.category === 'trail')) return null;
  return (
    <View role="region" aria-label={t('title')} aria-live="polite" style={styles.section}>
      {dangers.map((danger) => (
        <DangerBanner key={danger.id} danger={danger} trail={trail} />
      ))}
      {isOutdated && (
        <Text variant="caption" color="textSecondary">
          {savedAt === undefined
            ? t('unavailable')
            : t('lastChecked', {
                date: formatDate(savedAt),
                time: formatTime(Date.parse(savedAt)),
              })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm } });
