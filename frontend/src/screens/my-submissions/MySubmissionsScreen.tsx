import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { AccountScreen } from '@/features/auth/AccountScreen';
import { useOwnSubmissions } from '@/features/submissions/submissionQueries';
import { useOpenSubmitPlace } from '@/features/submissions/useOpenSubmitPlace';
import { UploadList } from '@/features/uploads/UploadList';
import { spacing } from '@/theme/metrics';

import { SubmissionCard } from './SubmissionCard';

function SubmissionList(): ReactElement {
  const { t } = useTranslation('submissions');
  const openSubmitPlace = useOpenSubmitPlace();
  const { query, uploads } = useOwnSubmissions();

  const header = (
    <View style={styles.header}>
      <Button
        variant="secondary"
        icon="add-location-alt"
        label={t('title')}
        onPress={openSubmitPlace}
      />
      {uploads.length > 0 && <UploadList uploads={uploads} />}
    </View>
  );
  const emptyState = (
    <EmptyState
      icon="travel-explore"
      title={t('mine.emptyTitle')}
      message={t('mine.emptyMessage')}
    />
  );
  return (
    <PagedList
      query={query}
      header={header}
      emptyState={uploads.length > 0 ? null : emptyState}
      renderItem={(submission) => <SubmissionCard submission={submission} />}
    />
  );
}

export function MySubmissionsScreen(): ReactElement {
  const { t } = useTranslation('submissions');
  return (
    <AccountScreen title={t('mine.title')}>
      <SubmissionList />
    </AccountScreen>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md } });
