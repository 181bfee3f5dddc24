import { useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/ui/FormSheet';
import { DisplayNameField } from '@/features/auth/DisplayNameField';
import { useErrorText } from '@/services/api/useErrorText';
import { useProfileMutation } from '@/services/session/profileQueries';

interface DisplayNameSheetProps {
  initialName: string;
  onClose: () => void;
}

export function DisplayNameSheet({ initialName, onClose }: DisplayNameSheetProps): ReactElement {
  const { t } = useTranslation('profile');
  const { describeFields } = useErrorText();
  const queryClient = useQueryClient();
  const [displayName, setDisplayName] = useState(initialName);
  const mutation = useProfileMutation();

  function handleSuccess(): void {
    // Cached places, reviews and photos hold the previous name.
    void queryClient.invalidateQueries();
    onClose();
  }

  function saveName(): void {
    mutation.mutate({ displayName }, { onSuccess: handleSuccess });
  }

  return (
    <FormSheet
      title={t('account.editName')}
      mutation={mutation}
      fieldNames={['displayName']}
      isDirty={displayName !== initialName}
      onSubmit={saveName}
      onClose={onClose}
    >
      <DisplayNameField
        value={displayName}
        error={describeFields(mutation.error).displayName}
        onChangeText={setDisplayName}
        onSubmitEditing={saveName}
      />
    </FormSheet>
  );
}
