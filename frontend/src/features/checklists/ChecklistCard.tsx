import { countDoneItems, type Checklist } from '@vadrouille/domain/checklists/checklist';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { spacing } from '@/theme/metrics';

import { AddItemButton } from './AddItemButton';
import { ChecklistHeading } from './ChecklistHeading';
import { ChecklistItemRow } from './ChecklistItemRow';
import { EditChecklistSheet } from './EditChecklistSheet';
import { useUpcomingPlan } from './planning/datedPlan';
import { PlanAnswer } from './planning/PlanAnswer';
import { PlanDateButton } from './planning/PlanDateButton';
import { RemovedPlaceNotice, useIsPlaceRemoved } from './planning/RemovedPlaceNotice';
import { SuggestedItems } from './planning/SuggestedItems';
import { ResetChecklistButton } from './ResetChecklistButton';

function getProgressKey(doneCount: number, itemCount: number): 'empty' | 'partial' | 'complete' {
  if (itemCount === 0) return 'empty';
  return doneCount === itemCount ? 'complete' : 'partial';
}

export const ChecklistCard = memo(function ChecklistCard({
  checklist,
}: {
  checklist: Checklist;
}): ReactElement {
  const { t } = useTranslation('checklists');
  const [isEditing, setIsEditing] = useState(false);
  const plan = useUpcomingPlan(checklist);
  const isPlaceRemoved = useIsPlaceRemoved(checklist.place?.id);
  const doneCount = countDoneItems(checklist);
  const itemCount = checklist.items.length;
  const progressText = t(`progress.${getProgressKey(doneCount, itemCount)}`, {
    doneCount,
    itemCount,
  });

  return (
    <View role="group" aria-label={checklist.title} style={styles.group}>
      <Card style={styles.card}>
        <View style={styles.header}>
          <View style={styles.row}>
            <ChecklistHeading checklist={checklist} subtitle={progressText} />
            <IconButton
              icon="edit"
              label={t('edit.open', { title: checklist.title })}
              color="textSecondary"
              onPress={() => setIsEditing(true)}
            />
          </View>
          <PlanDateButton checklist={checklist} />
          {itemCount > 0 && <ProgressBar label={progressText} value={doneCount} max={itemCount} />}
        </View>
        {checklist.items.map((item, index) => (
          <ChecklistItemRow key={item.id} checklistId={checklist.id} item={item} index={index} />
        ))}
        <View style={styles.row}>
          <AddItemButton checklist={checklist} />
          <ResetChecklistButton checklist={checklist} />
        </View>
        {plan && <SuggestedItems plan={plan} />}
        {isEditing && (
          <EditChecklistSheet checklist={checklist} onClose={() => setIsEditing(false)} />
        )}
      </Card>
      {isPlaceRemoved ? <RemovedPlaceNotice /> : plan && <PlanAnswer plan={plan} />}
    </View>
  );
});

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  card: { paddingBottom: spacing.xs },
  header: { gap: spacing.sm, marginBottom: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
});
