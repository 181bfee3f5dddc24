import type { PhotoWithPlace } from '@vadrouille/domain/photos/photo';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { FormError } from '@/components/ui/FormError';
import { PlaceImage } from '@/features/places/PlaceImage';
import { ContributionCard, thumbnailStyle } from '@/features/uploads/ContributionCard';
import { DeleteButton } from '@/features/uploads/DeleteButton';
import { useContributionDeletion } from '@/features/uploads/useContributionDeletion';
import { HiddenNotice } from '@/features/votes/HiddenNotice';
import { useFormatters } from '@/i18n/useFormatters';

import { openGallery } from './openGallery';

const STATUS_BADGES = {
  visible: { icon: 'check-circle', tone: 'success' },
  hidden: { icon: 'visibility-off', tone: 'warning' },
} as const;

export function OwnPhotoCard({ photo }: { photo: PhotoWithPlace }): ReactElement {
  const { t } = useTranslation('photos');
  const { formatDate } = useFormatters();
  const deletion = useContributionDeletion(`/photos/${photo.id}`);
  const { place, status, helpful, thumbnailUrl } = photo;
  const facts = [formatDate(photo.createdAt), helpful > 0 && t('mine.helpful', { count: helpful })];
  return (
    <ContributionCard
      thumbnail={<PlaceImage place={{ ...place, thumbnailUrl }} style={thumbnailStyle} />}
      title={place.name}
      caption={facts.filter(Boolean).join(' · ')}
      badge={<Badge {...STATUS_BADGES[status]} label={t(`mine.${status}`)} />}
      onPress={status === 'visible' ? () => openGallery(photo) : undefined}
    >
      <HiddenNotice content={photo} />
      <FormError error={deletion.error} />
      <DeleteButton
        title={t('mine.deleteTitle')}
        message={t('mine.deleteMessage', { name: place.name })}
        loading={deletion.isPending}
        onConfirm={deletion.mutate}
      />
    </ContributionCard>
  );
}
