import { mergeChecklists } from '@vadrouille/domain/trips/merge-checklists';
import { setItemDone, type Trip } from '@vadrouille/domain/trips/trip';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/Checkbox';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { checklistsStore } from '@/features/checklists/checklistsStore';
import { useItemText } from '@/features/checklists/useItemText';
import { updateTrip } from '@/features/trips/tripsStore';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { spacing } from '@/theme/metrics';

export function TripChecklist({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation(['checklists', 'tripScreen']);
  const styles = useStyles();
  const getItemText = useItemText();
  const checklists = checklistsStore.useStore((state) => state.checklists);
  const items = mergeChecklists(
    trip.stops.map(({ place }) => place),
    checklists,
  );
  const doneKeys = new Set(trip.doneItemKeys);
  const doneCount = items.filter(({ key }) => doneKeys.has(key)).length;
  const progressText = t('progress.partial', { doneCount, itemCount: items.length });

  return (
    <Card style={styles.card}>
      <Text variant="subtitle">{progressText}</Text>
      {items.length > 0 && (
        <ProgressBar label={progressText} value={doneCount} max={items.length} />
      )}
      <View>
        {items.map(({ key, content, placeName }) => {
          const text = getItemText(content);
          return (
            <Checkbox
              key={key}
              label={placeName ? `${text} · ${placeName}` : text}
              checked={doneKeys.has(key)}
              strikeWhenChecked
              style={styles.item}
              onChange={(isDone) =>
                updateTrip(trip.id, (current) => setItemDone(current, key, isDone))
              }
            />
          );
        })}
      </View>
      <Text variant="caption" color="textSecondary">
        {t('tripScreen:checklistHint')}
      </Text>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.md },
  item: {
    borderRadius: 0,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
}));
