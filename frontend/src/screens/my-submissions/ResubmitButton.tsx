import { useMutation } from '@tanstack/react-query';
import type { Photo } from '@vadrouille/domain/photos/photo';
import { SUBMISSION_MAX_PHOTO_COUNT } from '@vadrouille/domain/submissions/limits';
import type { Submission } from '@vadrouille/domain/submissions/submission';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { discardDraft, findDraft, saveDraft } from '@/features/submissions/draftsStore';
import { useOpenSubmitPlace } from '@/features/submissions/useOpenSubmitPlace';
import { useApi } from '@/services/api/useApi';
import { createUuid } from '@/services/createUuid';
import { downloadPhotoFile } from '@/services/photos/photoFiles';
import { showToast } from '@/services/toasts';

interface ResubmitButtonProps {
  submission: Submission;
  userId: string;
}

/** Opens the form on a copy of a rejected submission. Confirms before it replaces another draft. */
export function ResubmitButton({ submission, userId }: ResubmitButtonProps): ReactElement {
  const { t } = useTranslation('submissions');
  const { resolveApiUrl } = useApi();
  const openSubmitPlace = useOpenSubmitPlace();
  const [isConfirming, setIsConfirming] = useState(false);
  const { name, category, lon, lat, description } = submission;

  async function copyPhoto({ url }: Photo): Promise<string> {
    const photoId = createUuid();
    await downloadPhotoFile(photoId, resolveApiUrl(url));
    return photoId;
  }

  const { mutate, isPending } = useMutation({
    networkMode: 'always',
    mutationFn: async () => {
      const photos = submission.photos
        .filter((photo) => photo.userId === userId)
        .slice(0, SUBMISSION_MAX_PHOTO_COUNT);
      const copies = await Promise.allSettled(photos.map(copyPhoto));
      const photoIds = copies.flatMap((copy) => (copy.status === 'fulfilled' ? copy.value : []));
      if (photoIds.length < photos.length) showToast({ message: t('mine.photosMissing') });
      discardDraft(userId);
      saveDraft(userId, {
        photoIds,
        name,
        category,
        coordinates: { lon, lat },
        description: description ?? '',
        refusal: null,
      });
    },
  });

  function openCopy(): void {
    setIsConfirming(false);
    mutate(undefined, { onSuccess: openSubmitPlace });
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="edit"
        label={t('mine.resubmit')}
        loading={isPending}
        onPress={() => (findDraft(userId) ? setIsConfirming(true) : openCopy())}
      />
      {isConfirming && (
        <ConfirmDialog
          visible
          destructive
          title={t('replace.title')}
          message={t('replace.message', { name })}
          confirmLabel={t('replace.confirm')}
          onConfirm={openCopy}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
