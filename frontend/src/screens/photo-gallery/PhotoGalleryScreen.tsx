import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { PhotoViewer } from '@/features/photos/PhotoViewer';
import { usePlacePhotos } from '@/features/photos/usePlacePhotos';
import { PlaceErrorState } from '@/features/places/PlaceErrorState';
import { getPlaceHref } from '@/features/places/placeNavigation';
import { goBackOrReplace } from '@/services/navigation';
import { useDocumentTitle } from '@/services/useDocumentTitle';

/** The route parameter `photo` contains the id of the photo in view. */
export function PhotoGalleryScreen(): ReactElement {
  const { t } = useTranslation('photos');
  const { id: placeId, photo: photoId } = useLocalSearchParams<{ id: string; photo?: string }>();
  const { photos, error, loadNextPage, retryRequest } = usePlacePhotos(placeId);
  const { height } = useWindowDimensions();
  const placeHref = getPlaceHref(placeId);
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
    <PhotoViewer
      photos={photos}
      index={Math.max(0, requestedIndex)}
      onEndReached={loadNextPage}
      onClose={closeGallery}
    />
  );
}
