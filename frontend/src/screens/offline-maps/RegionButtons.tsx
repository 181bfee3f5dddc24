import { REGION_NAME_MAX_LENGTH } from '@vadrouille/domain/offline/limits';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconButton } from '@/components/ui/IconButton';
import { TextEntrySheet } from '@/components/ui/TextEntrySheet';
import { deleteRegion, queueDownload, renameRegion } from '@/services/regions/regionActions';
import type { OfflineRegion } from '@/services/regions/regionsStore';

export function RegionButtons({ region }: { region: OfflineRegion }): ReactElement {
  const { t } = useTranslation(['offlineMaps', 'common']);
  const [dialog, setDialog] = useState<'rename' | 'delete'>();
  const { id, name } = region;
  const closeDialog = (): void => setDialog(undefined);

  return (
    <View style={styles.row}>
      <Button
        variant="text"
        icon="sync"
        label={t('update')}
        style={styles.updateButton}
        onPress={() => queueDownload(region)}
      />
      <IconButton
        icon="edit"
        color="textSecondary"
        label={t('rename.label', { name })}
        onPress={() => setDialog('rename')}
      />
      <IconButton
        icon="delete-outline"
        color="danger"
        label={t('delete.label', { name })}
        onPress={() => setDialog('delete')}
      />
      {dialog === 'rename' && (
        <TextEntrySheet
          title={t('rename.title')}
          fieldLabel={t('name')}
          submitLabel={t('common:actions.save')}
          maxLength={REGION_NAME_MAX_LENGTH}
          initialText={name}
          onSubmit={(text) => {
            renameRegion(id, text);
            closeDialog();
          }}
          onClose={closeDialog}
        />
      )}
      {dialog === 'delete' && (
        <ConfirmDialog
          visible
          destructive
          title={t('delete.title', { name })}
          message={t('delete.message')}
          confirmLabel={t('common:actions.delete')}
          onConfirm={() => void deleteRegion(id)}
          onCancel={closeDialog}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  updateButton: { flexShrink: 1, marginRight: 'auto' },
});
