import { useMutation } from '@tanstack/react-query';
import type { PlaceSummary } from '@vadrouille/domain/places/place';
import { SUBMISSION_MAX_PHOTO_COUNT } from '@vadrouille/domain/submissions/limits';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/ui/FormSheet';
import { Text } from '@/components/ui/Text';
import { useExplorerGate } from '@/features/auth/useExplorerGate';
import { releasePhotos } from '@/features/uploads/uploadsStore';
import { useEnqueueUpload } from '@/features/uploads/useEnqueueUpload';
import { useErrorText } from '@/i18n/useErrorText';
import { showToast } from '@/services/toasts';

import { PhotoField } from './PhotoField';
import { usePhotoPicker } from './usePhotoPicker';

interface AddPhotosSheetProps {
  place: Pick<PlaceSummary, 'id' | 'name'>;
  onClose: () => void;
}

export function AddPhotosSheet({ place, onClose }: AddPhotosSheetProps): ReactElement {
  const { t } = useTranslation('photos');
  const { describeFields } = useErrorText();
  const runAsExplorer = useExplorerGate();
  const enqueueUpload = useEnqueueUpload();
  const [photoIds, setPhotoIds] = useState<string[]>([]);
  const [isPhotoMissing, setIsPhotoMissing] = useState(false);
  const picker = usePhotoPicker(photoIds, SUBMISSION_MAX_PHOTO_COUNT, (pickedIds) => {
    setPhotoIds(pickedIds);
    setIsPhotoMissing(false);
  });

  /** A rejected photo stays in the field. */
  async function sendPhoto(photoId: string): Promise<'queued' | 'visible' | 'hidden'> {
    const outcome = await enqueueUpload('photo', {
      photoId,
      placeId: place.id,
      placeName: place.name,
    });
    setPhotoIds((currentIds) => currentIds.filter((id) => id !== photoId));
    return outcome.status === 'sent' ? outcome.result.status : 'queued';
  }

  const mutation = useMutation({
    mutationFn: async () => {
      const requests = photoIds.map(sendPhoto);
      await Promise.allSettled(requests);
      return Promise.all(requests);
    },
    onSuccess: (statuses) => {
      const sentMessage = statuses.includes('hidden')
        ? t('add.pendingReview')
        : t('add.sent', { count: statuses.length });
      if (!statuses.includes('queued')) showToast({ message: sentMessage });
    },
  });

  function submitPhotos(): void {
    if (photoIds.length === 0) setIsPhotoMissing(true);
    else runAsExplorer(() => mutation.mutate(undefined, { onSuccess: onClose }));
  }

  function discardPhotos(): void {
    releasePhotos(photoIds);
    onClose();
  }

  return (
    <FormSheet
      title={t('add.title')}
      submitLabel={t('add.submit')}
      mutation={{ error: mutation.error, isPending: mutation.isPending || picker.isPicking }}
      fieldNames={['file']}
      isDirty={photoIds.length > 0 && !mutation.isPending}
      discardText={t('add.discard', { returnObjects: true })}
      onSubmit={submitPhotos}
      onClose={discardPhotos}
    >
      <PhotoField
        picker={picker}
        error={isPhotoMissing ? t('field.required') : describeFields(mutation.error).file}
      />
      <Text variant="caption" color="textSecondary">
        {t('add.notice')}
      </Text>
    </FormSheet>
  );
}
