import { router, useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { PhotoPager } from '@/features/photos/PhotoPager';
import { goBackOrReplace } from '@/services/navigation';
import { useDocumentTitle } from '@/services/useDocumentTitle';

import { useEntries } from './challengeQueries';
import { ChallengeView } from './ChallengeView';

/** Shows the entry of the route parameter `photo` full screen, or else the whole challenge. */
export function ChallengeScreen(): ReactElement {
  const { t } = useTranslation('challenges');
  const { id, photo: photoId } = useLocalSearchParams<{ id: string; photo?: string }>();
  const { data: entries = [], error, hasNextPage, isFetching, fetchNextPage } = useEntries(id);
  const { width, height } = useWindowDimensions();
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
    <>
      <StatusBar style="light" />
      <PhotoPager
        key={[width, ...entries.map((entry) => entry.id)].join()}
        photos={entries}
        index={index}
        width={width}
        height={height}
        onIndexChange={(nextIndex) => router.setParams({ photo: entries[nextIndex]?.id })}
        onEndReached={() => canLoadNextPage && void fetchNextPage()}
        onClose={() => goBackOrReplace({ pathname: '/challenge/[id]', params: { id } })}
      />
    </>
  );
}
