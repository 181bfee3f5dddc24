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

/** The route parameter `upload` holds the id of a refused upload to correct. */
export function SubmitPlaceScreen(): ReactElement {
  const { t } = useTranslation('submissions');
  const user = useSessionUser();
  const { upload: uploadId } = useLocalSearchParams<{ upload?: string }>();
  const refusedUpload = useUploads('submission').find(
    ({ id, refusal }) => id === uploadId && refusal,
  );
  const hasOtherDraft =
    refusedUpload !== undefined && findDraft(refusedUpload.userId) !== undefined;

  useEffect(() => {
    if (refusedUpload && !hasOtherDraft) moveUploadToDraft(refusedUpload);
  }, [refusedUpload, hasOtherDraft]);

  if (user && !refusedUpload) return <SubmitPlaceForm key={user.id} userId={user.id} />;
  return (
    <AccountScreen title={t('title')}>
      {hasOtherDraft && (
        <ConfirmDialog
          visible
          destructive
          title={t('replace.title')}
          message={t('replace.message', { name: refusedUpload.payload.name })}
          confirmLabel={t('replace.confirm')}
          onConfirm={() => moveUploadToDraft(refusedUpload)}
          onCancel={goBack}
        />
      )}
    </AccountScreen>
  );
}
