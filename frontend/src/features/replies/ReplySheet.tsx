import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/ui/FormSheet';
import { TextField } from '@/components/ui/TextField';
import { useExplorerGate } from '@/features/auth/useExplorerGate';
import { enqueueUpload } from '@/features/uploads/enqueueUpload';
import type { UploadPayload } from '@/features/uploads/uploadKinds';
import { useErrorText } from '@/services/api/useErrorText';
import { showToast } from '@/services/toasts';

interface ReplySheetProps {
  draft: UploadPayload<'reply'>;
  onSent: () => void;
  onClose: () => void;
}

/** Writes a reply, or corrects a refused one. A visitor signs in when they submit it. */
export function ReplySheet({ draft, onSent, onClose }: ReplySheetProps): ReactElement {
  const { t } = useTranslation(['replies', 'reviews', 'uploads']);
  const { describeFields } = useErrorText();
  const runAsExplorer = useExplorerGate();
  const [text, setText] = useState(draft.text);
  const mutation = useMutation({
    mutationFn: (payload: UploadPayload<'reply'>) => enqueueUpload('reply', payload),
    onSuccess: (outcome) => {
      const isQueued = outcome.status === 'queued';
      if (!isQueued) onSent();
      showToast({
        message: t(isQueued ? 'uploads:queuedNotice' : `saved.${outcome.result.status}`),
      });
    },
  });
  return (
    <FormSheet
      title={t('write')}
      submitLabel={t('reviews:form.publish')}
      mutation={mutation}
      fieldNames={['text']}
      isDirty={text.trim() !== ''}
      onSubmit={() =>
        runAsExplorer(() => mutation.mutate({ ...draft, text }, { onSuccess: onClose }))
      }
      onClose={onClose}
    >
      <TextField
        autoFocus
        multiline
        label={t('field')}
        placeholder={t('placeholder')}
        value={text}
        error={describeFields(mutation.error).text}
        onChangeText={setText}
      />
    </FormSheet>
  );
}
