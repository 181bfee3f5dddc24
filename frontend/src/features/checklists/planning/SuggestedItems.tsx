import { insertItem, isChecklistFull } from '@vadrouille/domain/checklists/checklist';
import type { TemplateItemKey } from '@vadrouille/domain/checklists/templates';
import { assessOuting } from '@vadrouille/domain/conditions/assess-outing';
import { suggestItems } from '@vadrouille/domain/conditions/suggested-items';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { useOutings } from '@/features/conditions/useOutings';
import { createUuid } from '@/services/createUuid';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { spacing } from '@/theme/metrics';

import { updateChecklist } from '../checklistsStore';
import { useItemText } from '../useItemText';
import type { DatedPlan } from './datedPlan';

export function SuggestedItems({ plan }: { plan: DatedPlan }): ReactElement | null {
  const { t } = useTranslation('planning');
  const styles = useStyles();
  const getItemText = useItemText();
  const { outing } = useOutings(plan.place, plan.date);

  function isListed(templateKey: TemplateItemKey): boolean {
    const text = getItemText({ templateKey }).toLowerCase();
    return plan.items.some((item) => getItemText(item).toLowerCase() === text);
  }

  function addItem(templateKey: TemplateItemKey): void {
    const item = { id: createUuid(), templateKey, done: false };
    updateChecklist(plan.id, (checklist) => insertItem(checklist, item));
  }

  const keys = suggestItems(outing, assessOuting(outing)).filter((key) => !isListed(key));
  if (keys.length === 0 || isChecklistFull(plan)) return null;
  return (
    <View style={styles.section}>
      <Text variant="caption" color="textSecondary">
        {t(outing.day?.source === 'forecast' ? 'suggestions.forecast' : 'suggestions.trail')}
      </Text>
      <View style={styles.chips}>
        {keys.map((templateKey) => (
          <Chip
            key={templateKey}
            icon="add"
            label={getItemText({ templateKey })}
            aria-label={t('suggestions.add', { text: getItemText({ templateKey }) })}
            onPress={() => addItem(templateKey)}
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
