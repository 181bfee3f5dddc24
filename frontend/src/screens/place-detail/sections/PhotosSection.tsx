import type { Place } from '@vadrouille/domain/places/place';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RetryBanner } from '@/components/ui/RetryBanner';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { openGallery } from '@/features/photos/openGallery';
import { PhotoRow } from '@/features/photos/PhotoRow';
import { PHOTO_TILE_SIZE, PhotoStrip } from '@/features/photos/PhotoStrip';
import { usePlacePhotos } from '@/features/photos/usePlacePhotos';
import { radii } from '@/theme/metrics';

export function PhotosSection({ place }: { place: Place }): ReactElement | null {
  const { t } = useTranslation(['photos', 'placeDetail']);
  const { photos, error, loadNextPage, retryRequest } = usePlacePhotos(place.id);

  if (!photos && place.thumbnailUrl) {
    return (
      <Section title={t('title')}>
        {error ? (
          <RetryBanner message={t('placeDetail:errors.photos')} onRetry={retryRequest} />
        ) : (
          <Skeleton {...PHOTO_TILE_SIZE} radius={radii.md} />
        )}
      </Section>
    );
  }
  const firstPhoto = photos?.[0];
  if (!firstPhoto) return null;
  if (photos.length === 1) {
    return (
      <Section title={t('title')}>
        <PhotoRow photo={firstPhoto} />
      </Section>
    );
  }

  const seeAllAction = { label: t('seeAll'), onPress: (): void => openGallery(firstPhoto) };
  return (
    <Section title={t('title')} action={seeAllAction}>
      <PhotoStrip photos={photos} onPhotoPress={openGallery} onEndReached={loadNextPage} />
    </Section>
  );
}
