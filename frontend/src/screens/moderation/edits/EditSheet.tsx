import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/ui/FormSheet';
import { TextField } from '@/components/ui/TextField';
import { useErrorText } from '@/i18n/useErrorText';

import { useEditMutation } from './useEditMutation';

interface EditFields<Values> {
  values: Values;
  errors: Partial<Record<string, string>>;
  changeValues: (changes: Partial<Values>) => void;
}

interface EditSheetProps<Values> {
  targetType: 'place' | 'danger' | 'photo' | 'review' | 'reply';
  targetId: string;
  initialValues: Values;
  renderFields: (fields: EditFields<Values>) => ReactNode;
  onClose: () => void;
}

/** Sends only the changed fields, so that a concurrent edit of the others is preserved. */
export function EditSheet<Values extends Record<string, string | number | boolean>>({
  targetType,
  targetId,
  initialValues,
  renderFields,
  onClose,
}: EditSheetProps<Values>): ReactElement {
  const { t } = useTranslation('moderation');
  const mutation = useEditMutation(targetType, targetId);
  const errors = useErrorText().describeFields(mutation.error);
  const [changes, setChanges] = useState<Partial<Values>>({});
  const [reason, setReason] = useState('');
  const hasChanges = Object.entries(changes).some(([name, value]) => value !== initialValues[name]);

  function saveChanges(): void {
    mutation.mutate({ ...changes, reason }, { onSuccess: onClose });
  }

  return (
    <FormSheet
      title={t(`edit.titles.${targetType}`)}
      mutation={mutation}
      isDirty={hasChanges || reason !== ''}
      isSubmitDisabled={!hasChanges}
      onSubmit={saveChanges}
      onClose={onClose}
    >
      {renderFields({
        values: { ...initialValues, ...changes },
        errors,
        changeValues: (values) => setChanges((previous) => ({ ...previous, ...values })),
      })}
      <TextField
        label={t('edit.reason')}
        value={reason}
        error={errors.reason}
        onChangeText={setReason}
      />
    </FormSheet>
  );
}
