import { router, useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { PlaceErrorState } from '@/features/place-detail/PlaceErrorState';
import { goBackOrReplace } from '@/services/navigation';
import { useDocumentTitle } from '@/services/useDocumentTitle';

import { PhotoPager } from './PhotoPager';
import { usePlacePhotos } from './usePlacePhotos';

/** The route parameter `photo` holds the id of the photo in view. */
export function PhotoGalleryScreen(): ReactElement {
  const { t } = useTranslation('photos');
  const { id: placeId, photo: photoId } = useLocalSearchParams<{ id: string; photo?: string }>();
  const { photos, error, loadNextPage, retryRequest } = usePlacePhotos(placeId);
  const { width, height } = useWindowDimensions();
  const placeHref = { pathname: '/place/[id]', params: { id: placeId } };
  useDocumentTitle(t('title'));

  function closeGallery(): void {
    goBackOrReplace(placeHref);
  }

  if (!photos?.length) {
    return (
      <Screen
        title={t('title')}
        scrollable
        edges={['top', 'bottom']}
        header={<ScreenHeader title={t('title')} hasBackButton parentHref={placeHref} />}
      >
        {photos && (
          <EmptyState
            icon="photo-library"
            title={t('empty.title')}
            message={t('empty.message')}
            action={{ label: t('empty.action'), onPress: closeGallery }}
          />
        )}
        {!photos &&
          (error ? (
            <PlaceErrorState error={error} onRetry={retryRequest} />
          ) : (
            <Skeleton height={height / 2} />
          ))}
      </Screen>
    );
  }

  const requestedIndex = photos.findIndex(({ id }) => id === photoId);
  return (
    <>
      <StatusBar style="light" />
      <PhotoPager
        key={[width, ...photos.map(({ id }) => id)].join()}
        photos={photos}
        index={Math.max(0, requestedIndex)}
        width={width}
        height={height}
        onIndexChange={(index) => router.setParams({ photo: photos[index]?.id })}
        onEndReached={loadNextPage}
        onClose={closeGallery}
      />
    </>
  );
}
