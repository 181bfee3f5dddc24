import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { showToast } from '@/services/toasts';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { spacing } from '@/theme/metrics';

import { setChecklistDate } from '../checklistsStore';
import type { DatedPlan } from './datedPlan';
import { PlanBSheet } from './PlanBSheet';
import { usePlanText } from './usePlanText';

interface PlanActionsProps {
  plan: DatedPlan;
  betterDate: string | undefined;
}

export function PlanActions({ plan, betterDate }: PlanActionsProps): ReactElement {
  const { t } = useTranslation(['planning', 'common']);
  const styles = useStyles();
  const { formatWeekday } = usePlanText();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function movePlan(date: string): void {
    setChecklistDate(plan.id, date);
    showToast({
      message: t('bestDay.moved', { weekday: formatWeekday(date) }),
      action: {
        label: t('common:actions.undo'),
        onPress: () => setChecklistDate(plan.id, plan.date),
      },
    });
  }

  return (
    <>
      <ButtonRow style={styles.row}>
        {betterDate !== undefined && (
          <Button
            label={t('bestDay.move', { weekday: formatWeekday(betterDate) })}
            onPress={() => movePlan(betterDate)}
          />
        )}
        <Button
          variant="secondary"
          label={t('planB.open')}
          style={styles.planBButton}
          onPress={() => setIsSheetOpen(true)}
        />
      </ButtonRow>
      {isSheetOpen && <PlanBSheet plan={plan} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { marginVertical: spacing.sm },
  planBButton: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
}));
