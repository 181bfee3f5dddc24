import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { FormError } from '@/components/ui/FormError';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { AccountScreen } from '@/features/auth/AccountScreen';
import { useDataExport } from '@/features/auth/useDataExport';
import { useApi } from '@/services/api/useApi';
import { goBackOrReplace } from '@/services/navigation';
import { deleteAccount } from '@/services/session/deleteAccount';
import { useSessionUser } from '@/services/session/session';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation('profile');
  const api = useApi();
  const user = useSessionUser();
  const { isExporting, exportData } = useDataExport();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({ mutationFn: () => deleteAccount(api) });

  function confirmDeletion(): void {
    setIsConfirming(false);
    deletion.mutate(undefined, { onSuccess: () => goBackOrReplace('/profile') });
  }

  return (
    <AccountScreen scrollable title={t('deletion.title')}>
      <Text>{t('deletion.introduction', { email: user?.email })}</Text>
      <ListGroup title={t('deletion.deleted')}>
        <ListRow destructive icon="person" label={t('deletion.identity')} />
        <ListRow destructive icon="rate-review" label={t('deletion.content')} />
        <ListRow destructive icon="add-location-alt" label={t('deletion.submissions')} />
      </ListGroup>
      <ListGroup title={t('deletion.kept')}>
        <ListRow icon="place" label={t('deletion.places')} />
        <ListRow icon="checklist" label={t('deletion.plans')} />
      </ListGroup>
      <FormError error={deletion.error} />
      <Button
        variant="secondary"
        icon="file-download"
        label={t('export.title')}
        loading={isExporting}
        onPress={exportData}
      />
      <Button
        variant="danger"
        label={t('deletion.title')}
        disabled={isExporting}
        loading={deletion.isPending}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        destructive
        visible={isConfirming}
        title={t('deletion.question')}
        message={t('deletion.warning')}
        confirmLabel={t('deletion.confirm')}
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </AccountScreen>
  );
}
