import { insertItem, isChecklistFull } from '@vadrouille/domain/checklists/checklist';
import type { TemplateItemKey } from '@vadrouille/domain/checklists/templates';
import { suggestItems } from '@vadrouille/domain/planning/suggested-items';
import { useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { updateChecklist } from '@/features/checklists/checklistsStore';
import { createUuid } from '@/services/createUuid';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { spacing } from '@/theme/metrics';

import type { DatedPlan } from './datedPlan';
import { usePlanDays } from './usePlanDays';

export function SuggestedItems({ plan }: { plan: DatedPlan }): ReactElement | null {
  const { t } = useTranslation(['planning', 'checklists']);
  const styles = useStyles();
  const { place, date } = plan;
  const { plannedDay: day, trail, isIndoor } = usePlanDays(place, date);
  const [nowMs, setNowMs] = useState(Date.now);
  useFocusEffect(useCallback(() => setNowMs(Date.now()), []));

  const getItemText = (key: TemplateItemKey): string => t(`checklists:templateItems.${key}`);

  function isListed(key: TemplateItemKey): boolean {
    const text = getItemText(key).toLowerCase();
    return plan.items.some((item) =>
      'text' in item ? item.text.toLowerCase() === text : item.templateKey === key,
    );
  }

  function addItem(templateKey: TemplateItemKey): void {
    const item = { id: createUuid(), templateKey, done: false };
    updateChecklist(plan.id, (checklist) => insertItem(checklist, item));
  }

  const outing = { place, date, day, durationMin: trail?.durationMin };
  const keys = suggestItems(outing, nowMs).filter((key) => !isListed(key));
  if (keys.length === 0 || isIndoor || isChecklistFull(plan)) return null;
  return (
    <View style={styles.section}>
      <Text variant="caption" color="textSecondary">
        {t(day?.source === 'forecast' ? 'suggestions.forecast' : 'suggestions.trail')}
      </Text>
      <View style={styles.chips}>
        {keys.map((key) => (
          <Chip
            key={key}
            icon="add"
            label={getItemText(key)}
            aria-label={t('suggestions.add', { text: getItemText(key) })}
            onPress={() => addItem(key)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  section: {
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));
