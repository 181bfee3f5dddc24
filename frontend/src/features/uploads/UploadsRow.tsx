import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';

import type { Upload } from './uploadsStore';

export function UploadsRow({ uploads }: { uploads: Upload[] }): ReactElement {
  const { t } = useTranslation('uploads');
  const refusedCount = uploads.filter(({ refusal }) => refusal !== null).length;
  return (
    <ListRow
      icon="cloud-upload"
      label={t('title')}
      value={String(uploads.length)}
      description={refusedCount > 0 ? t('refusedCount', { count: refusedCount }) : undefined}
      onPress={() => router.push('/uploads')}
    />
  );
}
