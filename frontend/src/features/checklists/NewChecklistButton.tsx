import { createBlankChecklist } from '@vadrouille/domain/checklists/checklist';
import { CHECKLIST_TITLE_MAX_LENGTH } from '@vadrouille/domain/checklists/limits';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { TextEntrySheet } from '@/components/ui/TextEntrySheet';
import { createUuid } from '@/services/createUuid';

import { checkChecklistLimit } from './checkChecklistLimit';
import { addChecklist } from './checklistsStore';

interface NewChecklistButtonProps {
  onCreated: (checklistId: string) => void;
}

export function NewChecklistButton({ onCreated }: NewChecklistButtonProps): ReactElement {
  const { t } = useTranslation('checklists');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function createChecklist(title: string): void {
    const checklist = createBlankChecklist(createUuid(), title);
    addChecklist(checklist);
    setIsSheetOpen(false);
    onCreated(checklist.id);
  }

  return (
    <>
      <IconButton
        icon="add"
        label={t('create.title')}
        variant="primary"
        onPress={() => setIsSheetOpen(checkChecklistLimit())}
      />
      {isSheetOpen && (
        <TextEntrySheet
          title={t('create.title')}
          fieldLabel={t('edit.field')}
          submitLabel={t('create.submit')}
          maxLength={CHECKLIST_TITLE_MAX_LENGTH}
          onSubmit={createChecklist}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
