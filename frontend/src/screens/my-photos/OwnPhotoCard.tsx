import { CONTRIBUTION_ENDPOINTS } from '@vadrouille/domain/api/contributions';
import type { PhotoWithPlace } from '@vadrouille/domain/photos/photo';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { openGallery } from '@/features/photos/openGallery';
import { PlaceImage } from '@/features/places/PlaceImage';
import { ContributionCard, thumbnailStyle } from '@/features/uploads/ContributionCard';
import { DeleteButton } from '@/features/uploads/DeleteButton';
import { useContributionDeletion } from '@/features/uploads/useContributionDeletion';
import { HiddenNotice } from '@/features/votes/HiddenNotice';

const STATUS_BADGES = {
  visible: { icon: 'check-circle', tone: 'success' },
  hidden: { icon: 'visibility-off', tone: 'warning' },
} as const;

export function OwnPhotoCard({ photo }: { photo: PhotoWithPlace }): ReactElement {
  const { t } = useTranslation('photos');
  const deletion = useContributionDeletion('photo', {
    endpoint: CONTRIBUTION_ENDPOINTS.deletePhoto,
    id: photo.id,
  });
  const { place, status, helpful, thumbnailUrl } = photo;
  return (
    <ContributionCard
      thumbnail={<PlaceImage place={{ ...place, thumbnailUrl }} style={thumbnailStyle} />}
      title={place.name}
      caption={helpful > 0 ? t('mine.helpful', { count: helpful }) : undefined}
      createdAt={photo.createdAt}
      badge={<Badge {...STATUS_BADGES[status]} label={t(`mine.${status}`)} />}
      onPress={status === 'visible' ? () => openGallery(photo) : undefined}
      trailing={
        <DeleteButton
          isIconOnly
          title={t('mine.deleteTitle')}
          message={t('mine.deleteMessage', { name: place.name })}
          loading={deletion.isPending}
          onConfirm={deletion.mutate}
        />
      }
    >
      <HiddenNotice content={photo} />
    </ContributionCard>
  );
}
