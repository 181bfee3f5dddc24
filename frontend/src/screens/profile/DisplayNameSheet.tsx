import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/ui/FormSheet';
import { DisplayNameField } from '@/features/auth/DisplayNameField';
import { useErrorText } from '@/i18n/useErrorText';
import { useProfileMutation } from '@/services/session/profileQueries';

interface DisplayNameSheetProps {
  initialName: string;
  onClose: () => void;
}

export function DisplayNameSheet({ initialName, onClose }: DisplayNameSheetProps): ReactElement {
  const { t } = useTranslation('profile');
  const { describeFields } = useErrorText();
  const [displayName, setDisplayName] = useState(initialName);
  const mutation = useProfileMutation('displayName');

  function saveName(): void {
    mutation.mutate({ displayName }, { onSuccess: onClose });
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
