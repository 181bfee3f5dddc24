import {
  countDoneItems,
  resetChecklist,
  type Checklist,
} from '@vadrouille/domain/checklists/checklist';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconButton } from '@/components/ui/IconButton';

import { updateChecklist } from './checklistsStore';

export function ResetChecklistButton({ checklist }: { checklist: Checklist }): ReactElement {
  const { t } = useTranslation('checklists');
  const [isResetPending, setIsResetPending] = useState(false);

  function confirmReset(): void {
    updateChecklist(checklist.id, resetChecklist);
    setIsResetPending(false);
  }

  return (
    <>
      <IconButton
        icon="restart-alt"
        label={t('reset.open', { title: checklist.title })}
        color="textSecondary"
        disabled={countDoneItems(checklist) === 0}
        onPress={() => setIsResetPending(true)}
      />
      <ConfirmDialog
        visible={isResetPending}
        title={t('reset.title')}
        message={t('reset.message')}
        confirmLabel={t('reset.confirm')}
        onConfirm={confirmReset}
        onCancel={() => setIsResetPending(false)}
      />
    </>
  );
}
