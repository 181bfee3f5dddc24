import { useQueryClient } from '@tanstack/react-query';
import { CONTRIBUTION_ENDPOINTS } from '@vadrouille/domain/api/contributions';
import type { PhotoWithPlace } from '@vadrouille/domain/photos/photo';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { PressableScale } from '@/components/ui/PressableScale';
import { AuthorHeader } from '@/features/explorers/AuthorHeader';
import { PlaceLink } from '@/features/places/PlaceLink';
import { VoteButtons } from '@/features/votes/VoteButtons';
import { useFormatters } from '@/i18n/useFormatters';
import { getQueryKey } from '@/services/api/queryKeys';
import { spacing } from '@/theme/metrics';

import { openGallery } from './openGallery';
import { RemotePhoto } from './RemotePhoto';

export function QueuePhotoCard({ photo }: { photo: PhotoWithPlace }): ReactElement {
  const { t } = useTranslation('community');
  const { formatDate } = useFormatters();
  const queryClient = useQueryClient();

  function openPhoto(): void {
    // The cached gallery may predate `photo`.
    void queryClient.invalidateQueries({
      queryKey: getQueryKey(CONTRIBUTION_ENDPOINTS.listPlacePhotos, {
        params: { id: photo.placeId },
      }),
    });
    openGallery(photo);
  }

  return (
    <Card testID="queue-photo" style={styles.card}>
      <PlaceLink place={photo.place} />
      <AuthorHeader author={photo.author} caption={formatDate(photo.createdAt)} />
      <PressableScale
        aria-label={t('queue.openPhoto', { placeName: photo.place.name })}
        onPress={openPhoto}
      >
        <RemotePhoto url={photo.url} placeholderUrl={photo.thumbnailUrl} style={styles.image} />
      </PressableScale>
      <VoteButtons targetType="photo" content={photo} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  image: { aspectRatio: 3 / 2, marginTop: spacing.xs },
});
