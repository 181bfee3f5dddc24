import { useMutation } from '@tanstack/react-query';
import { router, useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useExplorerGate } from '@/features/auth/useExplorerGate';
import { type Draft, EMPTY_DRAFT, findDraft, saveDraft } from '@/features/submissions/draftsStore';
import { enqueueUpload } from '@/features/uploads/enqueueUpload';
import { submissionUpload } from '@/features/uploads/kinds/submissionUpload';
import { ApiError } from '@/services/api/ApiError';
import { createUuid } from '@/services/createUuid';
import { showToast } from '@/services/toasts';

import { applyChanges } from './draftErrors';

interface SubmissionForm {
  draft: Draft;
  isSending: boolean;
  updateDraft: (changes: Partial<Draft>) => void;
  submitDraft: () => void;
}

/** A submission stays the user's draft until the upload queue has stored or sent it. */
export function useSubmissionForm(userId: string): SubmissionForm {
  const { t } = useTranslation('uploads');
  const navigation = useNavigation();
  const runAsExplorer = useExplorerGate();
  const [draft, setDraft] = useState(() => findDraft(userId) ?? EMPTY_DRAFT);
  // A mutation's `isPending` renders a tick late, which would allow a second press.
  const [isSending, setIsSending] = useState(false);

  const { mutate } = useMutation({
    mutationFn: async () => {
      const input = { ...draft, ...draft.coordinates, id: createUuid() };
      let isDraftCleared = false;
      function clearDraft(): void {
        if (!isDraftCleared) saveDraft(userId, EMPTY_DRAFT);
        isDraftCleared = true;
      }
      const payload = submissionUpload.payloadSchema.parse(input);
      await enqueueUpload('submission', payload, { onStored: clearDraft });
      // On a full disk, the upload was sent without being stored.
      clearDraft();
    },
    // This also runs when the user has left the screen during the request.
    onError: (error) => {
      const { code, fields } =
        error instanceof ApiError ? error : { code: 'invalid_input', fields: {} };
      const rejectedDraft = { ...draft, refusal: { code, fields } };
      saveDraft(userId, rejectedDraft);
      setDraft(rejectedDraft);
      setIsSending(false);
      if (navigation.isFocused()) return;
      showToast({
        message: t('rejectedNotice'),
        action: { label: t('view'), onPress: () => router.navigate('/submit-place') },
      });
    },
  });

  useEffect(() => {
    if (!isSending) saveDraft(userId, draft);
  }, [userId, draft, isSending]);

  function sendDraft(): void {
    setIsSending(true);
    mutate(undefined, { onSuccess: () => router.dismissTo('/my-submissions') });
  }

  return {
    draft,
    isSending,
    updateDraft: (changes) => setDraft((currentDraft) => applyChanges(currentDraft, changes)),
    submitDraft: () => runAsExplorer(sendDraft),
  };
}
