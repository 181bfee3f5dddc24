import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';

import { useOwnSubmissions } from './submissionQueries';

export function MySubmissionsRow(): ReactElement {
  const { t } = useTranslation('submissions');
  const { pendingCount } = useOwnSubmissions();
  return (
    <ListRow
      icon="where-to-vote"
      label={t('mine.title')}
      value={pendingCount > 0 ? t('mine.pendingCount', { pendingCount }) : undefined}
      onPress={() => router.push('/my-submissions')}
    />
  );
}
