import { EXPLORER_ENDPOINTS } from '@vadrouille/domain/api/explorers';
import type { PublicProfile } from '@vadrouille/domain/explorers/public-profile';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DetailFallback } from '@/components/ui/DetailFallback';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { isNotFoundError } from '@/services/api/ApiError';
import { useApiQuery } from '@/services/api/useApiQuery';
import { usePagedQuery } from '@/services/api/usePagedQuery';
import { spacing } from '@/theme/metrics';

import { ExplorerCard } from './ExplorerCard';
import { SEGMENTS } from './segments';

function ContributionList({ profile }: { profile: PublicProfile }): ReactElement {
  const { t } = useTranslation('explorers');
  const params = useLocalSearchParams();
  const segment = SEGMENTS.find(({ name }) => name === params.segment) ?? SEGMENTS[0];
  const query = usePagedQuery(segment.endpoint, { params: { id: profile.id } });
  return (
    <PagedList
      query={query}
      renderItem={(item) => segment.renderItem(item)}
      header={
        <View style={styles.header}>
          <ExplorerCard profile={profile} />
          <SegmentedControl
            label={t('segmentsLabel')}
            options={SEGMENTS.map(({ name }) => ({ value: name, label: t(`segments.${name}`) }))}
            value={segment.name}
            onChange={(name) => router.setParams({ segment: name })}
          />
        </View>
      }
      emptyState={
        <EmptyState
          icon={segment.icon}
          title={t('emptyTitle')}
          message={t(`empty.${segment.name}`)}
        />
      }
    />
  );
}

export function ExplorerScreen(): ReactElement {
  const { t } = useTranslation('explorers');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery(EXPLORER_ENDPOINTS.getExplorer, { params: { id }, staleTime: 0 });
  const profile = isNotFoundError(query.error) ? undefined : query.data;
  return (
    <Screen
      title={profile?.displayName ?? t('title')}
      scrollable={profile?.isBlocked}
      edges={['top', 'bottom']}
      header={<ScreenHeader hasBackButton parentHref="/community" title={t('title')} />}
    >
      {!profile && (
        <DetailFallback
          query={query}
          missingState={{
            icon: 'person-off',
            title: t('missingTitle'),
            message: t('missingMessage'),
          }}
        />
      )}
      {profile && !profile.isBlocked && <ContributionList profile={profile} />}
      {profile?.isBlocked && (
        <>
          <ExplorerCard profile={profile} />
          <EmptyState
            icon="block"
            title={t('block.blockedTitle')}
            message={t('block.blockedMessage')}
          />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md } });
