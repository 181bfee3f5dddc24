import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';

import type { Upload } from './uploadsStore';

export function UploadsRow({ uploads }: { uploads: Upload[] }): ReactElement {
  const { t } = useTranslation('uploads');
  const rejectedCount = uploads.filter(({ refusal }) => refusal !== null).length;
  return (
    <ListRow
      icon="cloud-upload"
      label={t('title')}
      value={String(uploads.length)}
      description={rejectedCount > 0 ? t('rejectedCount', { count: rejectedCount }) : undefined}
      onPress={() => router.push('/uploads')}
    />
  );
}
