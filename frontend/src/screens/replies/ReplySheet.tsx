import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/ui/FormSheet';
import { TextField } from '@/components/ui/TextField';
import { useExplorerGate } from '@/features/auth/useExplorerGate';
import type { UploadPayload } from '@/features/uploads/uploadKinds';
import { useEnqueueUpload } from '@/features/uploads/useEnqueueUpload';
import { useErrorText } from '@/i18n/useErrorText';
import { showToast } from '@/services/toasts';

interface ReplySheetProps {
  draft: UploadPayload<'reply'>;
  onSent: () => void;
  onClose: () => void;
}

/** Writes a reply, or corrects a rejected one. A visitor signs in when they submit it. */
export function ReplySheet({ draft, onSent, onClose }: ReplySheetProps): ReactElement {
  const { t } = useTranslation(['replies', 'reviews']);
  const { describeFields } = useErrorText();
  const runAsExplorer = useExplorerGate();
  const enqueueUpload = useEnqueueUpload();
  const [text, setText] = useState(draft.text);
  const mutation = useMutation({
    mutationFn: (payload: UploadPayload<'reply'>) => enqueueUpload('reply', payload),
    onSuccess: (outcome) => {
      if (outcome.status === 'queued') return;
      showToast({ message: t(`saved.${outcome.result.status}`) });
      onSent();
    },
  });
  return (
    <FormSheet
      title={t('write')}
      submitLabel={t('reviews:form.publish')}
      mutation={mutation}
      fieldNames={['text']}
      isDirty={text.trim() !== '' && !mutation.isPending}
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
