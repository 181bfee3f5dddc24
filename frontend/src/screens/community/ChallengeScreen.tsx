import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useChallenge, useEntries } from '@/features/challenges/challengeQueries';
import { ChallengeView } from '@/features/challenges/ChallengeView';
import { PhotoViewer } from '@/features/photos/PhotoViewer';
import { goBackOrReplace } from '@/services/navigation';
import { useDocumentTitle } from '@/services/useDocumentTitle';

/** Shows the entry of the route parameter `photo` full screen, or else the whole challenge. */
export function ChallengeScreen(): ReactElement {
  const { t } = useTranslation('challenges');
  const { id, photo: photoId } = useLocalSearchParams<{ id: string; photo?: string }>();
  const { data: entries = [], error, hasNextPage, isFetching, fetchNextPage } = useEntries(id);
  const challenge = useChallenge(id).data;
  const index = entries.findIndex((entry) => entry.id === photoId);
  const canLoadNextPage = hasNextPage && !isFetching && !error;
  useDocumentTitle(t('title'));

  useEffect(() => {
    if (photoId && index < 0 && canLoadNextPage) void fetchNextPage();
  }, [photoId, index, canLoadNextPage, fetchNextPage, entries.length]);

  if (index < 0) {
    return (
      <Screen
        title={t('title')}
        edges={['top', 'bottom']}
        header={<ScreenHeader title={t('title')} hasBackButton parentHref="/community" />}
      >
        <ChallengeView challengeId={id} />
      </Screen>
    );
  }
  return (
    <PhotoViewer
      photos={entries}
      index={index}
      isVotingClosed={challenge?.status === 'closed'}
      onEndReached={() => canLoadNextPage && void fetchNextPage()}
      onClose={() => goBackOrReplace({ pathname: '/challenge/[id]', params: { id } })}
    />
  );
}
