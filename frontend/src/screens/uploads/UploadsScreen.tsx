import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { AccountScreen } from '@/features/auth/AccountScreen';
import { UploadList } from '@/features/uploads/UploadList';
import { useUploads } from '@/features/uploads/uploadsStore';

export function UploadsScreen(): ReactElement {
  const { t } = useTranslation('uploads');
  const uploads = useUploads();
  return (
    <AccountScreen scrollable title={t('title')}>
      {uploads.length === 0 ? (
        <EmptyState icon="cloud-done" title={t('empty.title')} message={t('empty.message')} />
      ) : (
        <>
          <Text color="textSecondary">{t('introduction')}</Text>
          <UploadList uploads={uploads} />
        </>
      )}
    </AccountScreen>
  );
}
