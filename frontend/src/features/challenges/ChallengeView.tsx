import type { Challenge } from '@vadrouille/domain/challenges/challenge';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { PagedList } from '@/components/ui/PagedList';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { useRefetchOnFocus } from '@/services/useRefetchOnFocus';
import { radii, spacing } from '@/theme/metrics';

import { ChallengeHeader } from './ChallengeHeader';
import { useChallenge, useEntries } from './challengeQueries';
import { EntryTile } from './EntryTile';
import { openChallenge } from './openChallenge';

function EntryGrid({ challenge }: { challenge: Challenge }): ReactElement {
  const { t } = useTranslation('challenges');
  const { id, status } = challenge;
  const query = useEntries(id);
  useRefetchOnFocus(query.refetch);
  const [leader] = [...(query.data ?? [])].sort((first, second) => second.helpful - first.helpful);
  return (
    <PagedList
      isGrid
      query={query}
      header={
        <ChallengeHeader
          challenge={challenge}
          coverUrl={status === 'open' ? leader?.url : undefined}
        />
      }
      renderItem={(entry) => (
        <EntryTile entry={entry} onPress={() => openChallenge(id, entry.id)} />
      )}
      emptyState={
        <EmptyState
          icon="photo-camera"
          title={t(`empty.${status}.title`)}
          message={t(`empty.${status}.message`)}
        />
      }
    />
  );
}

/** A challenge with its entries. `challengeId` may be `current`. */
export function ChallengeView({ challengeId }: { challengeId: string }): ReactElement {
  const { data: challenge, error, refetch } = useChallenge(challengeId);
  useRefetchOnFocus(refetch);
  if (challenge) return <EntryGrid key={challenge.id} challenge={challenge} />;
  if (error) return <ErrorState error={error} onRetry={() => void refetch()} />;
  return (
    <SkeletonGroup style={styles.skeletons}>
      <Skeleton height={206} radius={radii.xl} />
      <Skeleton height={36} />
      <Skeleton height={170} radius={radii.lg} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeletons: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
