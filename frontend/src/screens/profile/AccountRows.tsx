import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useSignOut } from '@/features/auth/authMutations';
import { useDataExport } from '@/features/auth/useDataExport';
import { useUploads } from '@/features/uploads/uploadsStore';

export function AccountRows({ email }: { email: string }): ReactElement {
  const { t } = useTranslation(['profile', 'auth', 'explorers']);
  const { isExporting, exportData } = useDataExport();
  const signOut = useSignOut();
  const unsentCount = useUploads().length;
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListGroup title={t('account.title')}>
        <ListRow icon="alternate-email" label={t('auth:email.label')} description={email} />
        <ListRow
          icon="block"
          label={t('explorers:block.listTitle')}
          onPress={() => router.push('/blocked-explorers')}
        />
        <ListRow
          icon="file-download"
          label={t('export.title')}
          value={isExporting ? t('export.pending') : undefined}
          onPress={exportData}
        />
        <ListRow icon="logout" label={t('signOut.title')} onPress={() => setIsConfirming(true)} />
        <ListRow
          destructive
          icon="delete"
          label={t('deletion.title')}
          onPress={() => router.push('/delete-account')}
        />
      </ListGroup>
      <ConfirmDialog
        visible={isConfirming}
        title={t('signOut.question')}
        message={
          unsentCount > 0 ? t('signOut.unsent', { count: unsentCount }) : t('signOut.message')
        }
        confirmLabel={t('signOut.title')}
        onConfirm={signOut}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
