import type { PlaceSummary } from '@vadrouille/domain/places/place';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { PlaceThumbnail } from '@/features/places/PlaceThumbnail';
import { usePlaceFacts } from '@/features/places/usePlaceFacts';
import { useTrailSummaryText } from '@/features/trails/trailText';
import { useDayOutlookFormatter } from '@/features/weather/useDayOutlookFormatter';
import { radii, spacing } from '@/theme/metrics';

interface PlanBRowProps {
  place: PlaceSummary;
  onPress: () => void;
}

export function PlanBRow({ place, onPress }: PlanBRowProps): ReactElement {
  const { t } = useTranslation();
  const formatOutlook = useDayOutlookFormatter();
  const facts = usePlaceFacts(place).map(({ inlineText }) => inlineText);
  const trailText = useTrailSummaryText(place.trail);
  const details = [[t(`category.${place.category}`), ...facts].join(' · '), trailText];
  const outlook = place.favorableDays?.[0];
  return (
    <PressableScale style={styles.row} onPress={onPress}>
      <PlaceThumbnail place={place} />
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {place.name}
        </Text>
        <Text variant="caption" color="textSecondary">
          {details.filter(Boolean).join('\n')}
        </Text>
        {outlook && (
          <Text variant="label" color="success">
            {formatOutlook(outlook)}
          </Text>
        )}
      </View>
      <Icon name="swap-horiz" color="primary" />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, borderRadius: radii.md },
  texts: { flex: 1, gap: spacing.xxs },
});
