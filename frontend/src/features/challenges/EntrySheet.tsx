import { useMutation } from '@tanstack/react-query';
import type { Challenge } from '@vadrouille/domain/challenges/challenge';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/ui/FormSheet';
import { Text } from '@/components/ui/Text';
import { useExplorerGate } from '@/features/auth/useExplorerGate';
import { PhotoField } from '@/features/photos/PhotoField';
import { usePhotoPicker } from '@/features/photos/usePhotoPicker';
import { releasePhotos } from '@/features/uploads/uploadsStore';
import { useEnqueueUpload } from '@/features/uploads/useEnqueueUpload';
import { useErrorText } from '@/i18n/useErrorText';
import { showToast } from '@/services/toasts';

import { useChallengeText } from './useChallengeText';

interface EntrySheetProps {
  challenge: Challenge;
  onClose: () => void;
}

export function EntrySheet({ challenge, onClose }: EntrySheetProps): ReactElement {
  const { t } = useTranslation(['challenges', 'photos']);
  const { theme, rules } = useChallengeText(challenge);
  const { describeFields } = useErrorText();
  const runAsExplorer = useExplorerGate();
  const enqueueUpload = useEnqueueUpload();
  const [photoIds, setPhotoIds] = useState<string[]>([]);
  const picker = usePhotoPicker(photoIds, 1, setPhotoIds);
  const [pickedId] = photoIds;

  const mutation = useMutation({
    mutationFn: (photoId: string) =>
      enqueueUpload('challengeEntry', { photoId, challengeId: challenge.id, theme }),
    onSuccess: (outcome) => {
      if (outcome.status === 'sent') {
        showToast({
          message: t(outcome.result.status === 'hidden' ? 'entry.pendingReview' : 'entry.sent'),
        });
      }
    },
  });

  function discardEntry(): void {
    releasePhotos(photoIds);
    onClose();
  }

  return (
    <FormSheet
      title={theme}
      submitLabel={t('entry.submit')}
      mutation={mutation}
      fieldNames={['file']}
      isDirty={pickedId !== undefined && !mutation.isPending}
      isSubmitDisabled={pickedId === undefined}
      discardText={t('entry.discard', { returnObjects: true })}
      onSubmit={() =>
        pickedId && runAsExplorer(() => mutation.mutate(pickedId, { onSuccess: onClose }))
      }
      onClose={discardEntry}
    >
      <Text>{rules}</Text>
      <PhotoField picker={picker} error={describeFields(mutation.error).file} />
      <Text variant="caption" color="textSecondary">
        {t('photos:add.notice')}
      </Text>
    </FormSheet>
  );
}
