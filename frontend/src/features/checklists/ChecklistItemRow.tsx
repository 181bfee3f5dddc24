import {
  deleteItem,
  insertItem,
  renameItem,
  toggleItem,
  type ChecklistItem,
} from '@vadrouille/domain/checklists/checklist';
import { CHECKLIST_ITEM_MAX_LENGTH } from '@vadrouille/domain/checklists/limits';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Checkbox } from '@/components/ui/Checkbox';
import { IconButton } from '@/components/ui/IconButton';
import { TextEntrySheet } from '@/components/ui/TextEntrySheet';
import { showRemovalToast } from '@/services/toasts';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { updateChecklist } from './checklistsStore';
import { useItemText } from './useItemText';

interface ChecklistItemRowProps {
  checklistId: string;
  item: ChecklistItem;
  index: number;
}

export const ChecklistItemRow = memo(function ChecklistItemRow({
  checklistId,
  item,
  index,
}: ChecklistItemRowProps): ReactElement {
  const { t } = useTranslation(['checklists', 'common']);
  const styles = useStyles();
  const [isEditing, setIsEditing] = useState(false);
  const text = useItemText()(item);

  function saveText(newText: string): void {
    // An unchanged template item keeps its key, and so still follows the language.
    if (newText !== text) {
      updateChecklist(checklistId, (checklist) => renameItem(checklist, item.id, newText));
    }
    setIsEditing(false);
  }

  function restoreItem(): void {
    updateChecklist(checklistId, (checklist) => insertItem(checklist, item, index));
  }

  function deleteItemWithUndo(): void {
    updateChecklist(checklistId, (checklist) => deleteItem(checklist, item.id));
    showRemovalToast(t('item.deleted', { text }), restoreItem);
  }

  return (
    <View style={styles.row}>
      <Checkbox
        label={text}
        checked={item.done}
        strikeWhenChecked
        style={styles.checkbox}
        onChange={() => updateChecklist(checklistId, (checklist) => toggleItem(checklist, item.id))}
      />
      <IconButton
        icon="more-horiz"
        label={t('item.openEditor', { text })}
        color="textSecondary"
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <TextEntrySheet
          title={t('item.edit')}
          fieldLabel={t('item.field')}
          submitLabel={t('common:actions.save')}
          maxLength={CHECKLIST_ITEM_MAX_LENGTH}
          initialText={text}
          onSubmit={saveText}
          onClose={() => setIsEditing(false)}
          deleteAction={{ label: t('item.delete'), onDelete: deleteItemWithUndo }}
        />
      )}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  checkbox: { flex: 1 },
}));
