import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { AccountScreen } from '@/features/auth/AccountScreen';
import { findDraft, moveUploadToDraft } from '@/features/submissions/draftsStore';
import { useUploads } from '@/features/uploads/uploadsStore';
import { goBack } from '@/services/navigation';
import { useSessionUser } from '@/services/session/session';

import { SubmitPlaceForm } from './SubmitPlaceForm';

/** The route parameter `upload` contains the id of a rejected upload to correct. */
export function SubmitPlaceScreen(): ReactElement {
  const { t } = useTranslation('submissions');
  const user = useSessionUser();
  const { upload: uploadId } = useLocalSearchParams<{ upload?: string }>();
  const rejectedUpload = useUploads('submission').find(
    ({ id, refusal }) => id === uploadId && refusal,
  );
  const hasOtherDraft =
    rejectedUpload !== undefined && findDraft(rejectedUpload.userId) !== undefined;

  useEffect(() => {
    if (rejectedUpload && !hasOtherDraft) moveUploadToDraft(rejectedUpload);
  }, [rejectedUpload, hasOtherDraft]);

  if (user && !rejectedUpload) return <SubmitPlaceForm key={user.id} userId={user.id} />;
  return (
    <AccountScreen title={t('title')}>
      {hasOtherDraft && (
        <ConfirmDialog
          visible
          destructive
          title={t('replace.title')}
          message={t('replace.message', { name: rejectedUpload.payload.name })}
          confirmLabel={t('replace.confirm')}
          onConfirm={() => moveUploadToDraft(rejectedUpload)}
          onCancel={goBack}
        />
      )}
    </AccountScreen>
  );
}
