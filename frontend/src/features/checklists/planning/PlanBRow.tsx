import type { PlanBPlace } from '@vadrouille/domain/planning/plan-b';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { formatCommune } from '@/features/places/placeLocality';
import { PlaceThumbnail } from '@/features/places/PlaceThumbnail';
import { usePlaceFacts } from '@/features/places/usePlaceFacts';
import { useTrailSummaryText } from '@/features/trails/trailText';
import { useDayOutlookFormatter } from '@/features/weather/useDayOutlookFormatter';
import { useFormatters } from '@/i18n/useFormatters';
import { radii, spacing } from '@/theme/metrics';

export function PlanBFacts({ place }: { place: PlanBPlace }): ReactElement {
  const { t } = useTranslation(['planning', 'common']);
  const { formatDuration } = useFormatters();
  const formatOutlook = useDayOutlookFormatter();
  const { category, department, driveDurationS } = place;
  const drive =
    driveDurationS !== undefined &&
    t('planB.drive', { duration: formatDuration(Math.max(1, driveDurationS / 60)) });
  const facts = usePlaceFacts(drive ? { ...place, distanceKm: undefined } : place);
  const lines = [
    [t(`common:category.${category}`), formatCommune(place) ?? department],
    [drive, ...facts.map(({ inlineText }) => inlineText)],
    [useTrailSummaryText(place.trail)],
  ].map((parts) => parts.filter(Boolean).join(' · '));
  const outlook = place.favorableDays?.[0];
  return (
    <View style={styles.facts}>
      <Text variant="caption" color="textSecondary">
        {lines.filter(Boolean).join('\n')}
      </Text>
      {outlook && (
        <Text variant="label" color="success">
          {formatOutlook(outlook)}
        </Text>
      )}
    </View>
  );
}

interface PlanBRowProps {
  place: PlanBPlace;
  onPress: () => void;
}

export function PlanBRow({ place, onPress }: PlanBRowProps): ReactElement {
  return (
    <PressableScale style={styles.row} onPress={onPress}>
      <PlaceThumbnail place={place} />
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {place.name}
        </Text>
        <PlanBFacts place={place} />
      </View>
      <Icon name="chevron-right" color="textSecondary" />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, borderRadius: radii.md },
  facts: { gap: spacing.xxs },
  texts: { flex: 1, gap: spacing.xxs },
});
