import { useMutation } from '@tanstack/react-query';
import type { PositionFix } from '@vadrouille/domain/navigation/position-fix';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { createFormatters } from '@/i18n/formatters';
import { useLocale } from '@/i18n/useLocale';
import { createMapUrl, DEGREE_FRACTION_DIGITS } from '@/services/share/createMapUrl';
import { shareText } from '@/services/share/shareText';
import { spacing } from '@/theme/metrics';

/** Always metric, since the coordinates are read out to French rescue services. */
export function PositionCard({ fix }: { fix: PositionFix }): ReactElement {
  const { t } = useTranslation('emergency');
  const { formatNumber, formatElevation, formatTime } = createFormatters(useLocale(), 'metric');
  const { mutate: sharePosition, data: outcome, isError } = useMutation({ mutationFn: shareText });

  function formatAngle(degrees: number, hemisphere: 'north' | 'south' | 'east' | 'west'): string {
    return `${formatNumber(Math.abs(degrees), DEGREE_FRACTION_DIGITS)}°\u00A0${t(hemisphere)}`;
  }

  const rows = [
    [t('latitude'), formatAngle(fix.lat, fix.lat < 0 ? 'south' : 'north')],
    [t('longitude'), formatAngle(fix.lon, fix.lon < 0 ? 'west' : 'east')],
  ];
  if (fix.altitudeM !== null) rows.push([t('altitude'), formatElevation(fix.altitudeM)]);
  const fixDetails = [
    t('measuredAt', { time: formatTime(fix.timestampMs) }),
    fix.accuracyM !== null && t('accuracy', { distance: formatElevation(fix.accuracyM) }),
  ]
    .filter(Boolean)
    .join(' · ');
  const lines = [
    t('share.heading'),
    ...rows.map((row) => row.join(' ')),
    fixDetails,
    createMapUrl(fix),
  ];

  return (
    <Card style={styles.card}>
      {rows.map(([label, value]) => (
        <View key={label} accessible style={styles.row}>
          <Text color="textSecondary">{label}</Text>
          <Text variant="statistic" selectable>
            {value}
          </Text>
        </View>
      ))}
      <Text variant="caption" color="textSecondary">
        {fixDetails}
      </Text>
      <Button
        variant="secondary"
        icon="share"
        label={t('share.action')}
        onPress={() => sharePosition(lines.join('\n'))}
      />
      {outcome === 'copied' && <Banner tone="success" message={t('share.copied')} />}
      {isError && <Banner tone="danger" message={t('share.failed')} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
