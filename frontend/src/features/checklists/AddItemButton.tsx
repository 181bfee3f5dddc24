import {
  insertItem,
  isChecklistFull,
  type Checklist,
} from '@vadrouille/domain/checklists/checklist';
import {
  CHECKLIST_ITEM_MAX_COUNT,
  CHECKLIST_ITEM_MAX_LENGTH,
} from '@vadrouille/domain/checklists/limits';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { TextEntrySheet } from '@/components/ui/TextEntrySheet';
import { createUuid } from '@/services/createUuid';
import { MIN_TOUCH_TARGET, spacing } from '@/theme/metrics';

import { updateChecklist } from './checklistsStore';

/** Its sheet stays open after each item, so that several can be typed in a row. */
export function AddItemButton({ checklist }: { checklist: Checklist }): ReactElement {
  const { t } = useTranslation('checklists');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [lastAddedText, setLastAddedText] = useState<string>();

  function closeSheet(): void {
    setIsSheetOpen(false);
    setLastAddedText(undefined);
  }

  function addItem(text: string): void {
    const item = { id: createUuid(), text, done: false };
    updateChecklist(checklist.id, (current) => insertItem(current, item));
    if (isChecklistFull(insertItem(checklist, item))) closeSheet();
    else setLastAddedText(text);
  }

  if (isChecklistFull(checklist)) {
    return (
      <Text variant="caption" color="textSecondary" style={styles.label}>
        {t('item.limitReached', { limit: CHECKLIST_ITEM_MAX_COUNT })}
      </Text>
    );
  }
  return (
    <>
      <PressableScale
        aria-label={t('item.add')}
        style={styles.button}
        onPress={() => setIsSheetOpen(true)}
      >
        <Icon name="add" size={24} color="accentText" />
        <Text variant="label" color="accentText" style={styles.label}>
          {t('item.add')}
        </Text>
      </PressableScale>
      {isSheetOpen && (
        <TextEntrySheet
          title={t('item.add')}
          fieldLabel={t('item.field')}
          submitLabel={t('item.submit')}
          maxLength={CHECKLIST_ITEM_MAX_LENGTH}
          statusMessage={lastAddedText && t('item.added', { text: lastAddedText })}
          onSubmit={addItem}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_TARGET,
  },
  label: { flex: 1 },
});
