import { MODERATION_SCREEN_ENDPOINTS as ENDPOINTS } from '@vadrouille/domain/api/moderation-screen';
import { router, useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChipPicker } from '@/components/ui/ChipPicker';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { useQueueCounts } from '@/features/moderation/useQueueCounts';
import type { moderation } from '@/i18n/areas/moderation';
import { type PagedEndpoint, usePagedQuery } from '@/services/api/usePagedQuery';
import { spacing } from '@/theme/metrics';

import { ChallengeEditor } from './challenge-editor/ChallengeEditor';
import { DangerQueueCard } from './DangerQueueCard';
import { DecisionLog } from './DecisionLog';
import {
  PhotoQueueCard,
  ReportQueueCard,
  ReviewQueueCard,
  SubmissionQueueCard,
} from './queueCards';
import { SuspendedUserCard } from './SuspendedUserCard';
import { UserReportCard } from './UserReportCard';

function createQueueList<Item extends { id: string }>(
  name: keyof typeof moderation.en.empty,
  endpoint: PagedEndpoint<Item>,
  ItemCard: ComponentType<{ item: Item }>,
): ComponentType {
  return function QueueList(): ReactElement {
    const { t } = useTranslation('moderation');
    const query = usePagedQuery(endpoint);
    return (
      <PagedList
        query={query}
        renderItem={(item) => <ItemCard item={item} />}
        emptyState={
          <EmptyState icon="task-alt" title={t('emptyTitle')} message={t(`empty.${name}`)} />
        }
      />
    );
  };
}

const SECTIONS = [
  {
    name: 'submissions',
    countName: 'submissionCount',
    List: createQueueList('submissions', ENDPOINTS.listQueuedSubmissions, SubmissionQueueCard),
  },
  {
    name: 'dangers',
    countName: 'dangerCount',
    List: createQueueList('dangers', ENDPOINTS.listModeratedDangers, DangerQueueCard),
  },
  {
    name: 'photos',
    countName: 'photoCount',
    List: createQueueList('photos', ENDPOINTS.listQueuedPhotos, PhotoQueueCard),
  },
  {
    name: 'reviews',
    countName: 'reviewCount',
    List: createQueueList('reviews', ENDPOINTS.listQueuedReviews, ReviewQueueCard),
  },
  {
    name: 'replies',
    countName: 'replyCount',
    List: createQueueList('replies', ENDPOINTS.listQueuedReplies, ReviewQueueCard),
  },
  {
    name: 'reports',
    countName: 'reportCount',
    List: createQueueList('reports', ENDPOINTS.listQueuedReports, ReportQueueCard),
  },
  {
    name: 'users',
    countName: 'userReportCount',
    List: createQueueList('user-reports', ENDPOINTS.listQueuedUserReports, UserReportCard),
  },
  { name: 'challenges', countName: null, List: ChallengeEditor },
  {
    name: 'suspended',
    countName: null,
    List: createQueueList('suspended-users', ENDPOINTS.listSuspendedUsers, SuspendedUserCard),
  },
  { name: 'log', countName: null, List: DecisionLog },
] as const;

export function ModerationSections(): ReactElement {
  const { t } = useTranslation(['moderation', 'decisions']);
  const counts = useQueueCounts();
  const params = useLocalSearchParams();
  const section = SECTIONS.find(({ name }) => name === params.section) ?? SECTIONS[0];
  const options = SECTIONS.map(({ name, countName }) => ({
    value: name,
    label: [t(`sections.${name}`), countName && counts?.[countName]].filter(Boolean).join(' · '),
  }));
  return (
    <>
      <View style={styles.chips}>
        {/* The counts widen the chips, so the picker must scroll to the selection again. */}
        <ChipPicker
          key={String(counts === undefined)}
          label={t('decisions:title')}
          options={options}
          value={section.name}
          onSelect={(name) => router.setParams({ section: name })}
        />
      </View>
      <section.List />
    </>
  );
}

const styles = StyleSheet.create({
  chips: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
