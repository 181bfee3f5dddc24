import { useQueryClient } from '@tanstack/react-query';
import type { PhotoWithPlace } from '@vadrouille/domain/photos/photo';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { PressableScale } from '@/components/ui/PressableScale';
import { openGallery } from '@/features/photos/openGallery';
import { PlaceLink } from '@/features/places/PlaceLink';
import { VoteButtons } from '@/features/votes/VoteButtons';
import { useFormatters } from '@/i18n/useFormatters';
import { useApi } from '@/services/api/useApi';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { radii, spacing } from '@/theme/metrics';

import { AuthorHeader } from './AuthorHeader';

export function QueuePhotoCard({ photo }: { photo: PhotoWithPlace }): ReactElement {
  const { t } = useTranslation('community');
  const { formatDate } = useFormatters();
  const { resolveApiUrl } = useApi();
  const queryClient = useQueryClient();
  const styles = useStyles();

  function openPhoto(): void {
    // The cached gallery may predate `photo`.
    void queryClient.invalidateQueries({ queryKey: ['places', 'photos', photo.placeId] });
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
        <Image
          source={resolveApiUrl(photo.url)}
          placeholder={{ uri: resolveApiUrl(photo.thumbnailUrl) }}
          placeholderContentFit="cover"
          accessibilityLabel=""
          style={styles.image}
        />
      </PressableScale>
      <VoteButtons targetType="photo" content={photo} />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.sm },
  image: {
    aspectRatio: 3 / 2,
    marginTop: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.skeleton,
  },
}));
