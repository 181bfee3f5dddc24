import { renameChecklist, type Checklist } from '@vadrouille/domain/checklists/checklist';
import { CHECKLIST_TITLE_MAX_LENGTH } from '@vadrouille/domain/checklists/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextEntrySheet } from '@/components/ui/TextEntrySheet';
import { showRemovalToast } from '@/services/toasts';

import { deleteChecklistReversibly, updateChecklist } from './checklistsStore';

interface EditChecklistSheetProps {
  checklist: Checklist;
  onClose: () => void;
}

export function EditChecklistSheet({ checklist, onClose }: EditChecklistSheetProps): ReactElement {
  const { t } = useTranslation(['checklists', 'common']);

  function saveTitle(title: string): void {
    updateChecklist(checklist.id, (current) => renameChecklist(current, title));
    onClose();
  }

  return (
    <TextEntrySheet
      title={t('edit.title')}
      fieldLabel={t('edit.field')}
      submitLabel={t('common:actions.save')}
      maxLength={CHECKLIST_TITLE_MAX_LENGTH}
      initialText={checklist.title}
      onSubmit={saveTitle}
      onClose={onClose}
      deleteAction={{
        label: t('delete.open'),
        onDelete: () =>
          showRemovalToast(
            t('delete.done', { title: checklist.title }),
            deleteChecklistReversibly(checklist),
          ),
      }}
    />
  );
}
