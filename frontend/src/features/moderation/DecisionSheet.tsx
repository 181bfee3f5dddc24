import type { DecisionInput } from '@vadrouille/domain/moderation/decision';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/ui/FormSheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useErrorText } from '@/i18n/useErrorText';

import type { useDecisionMutation } from './moderationMutations';

interface DecisionSheetProps {
  title: string;
  decision: Omit<DecisionInput, 'reason'>;
  mutation: ReturnType<typeof useDecisionMutation>;
  onClose: () => void;
}

/** Asks for a reason, then sends `decision`. */
export function DecisionSheet({
  title,
  decision,
  mutation,
  onClose,
}: DecisionSheetProps): ReactElement {
  const { t } = useTranslation('decisions');
  const { describeFields } = useErrorText();
  const [reason, setReason] = useState('');

  function closeSheet(): void {
    onClose();
    mutation.reset();
  }

  return (
    <FormSheet
      destructive
      title={title}
      submitLabel={title}
      mutation={mutation}
      fieldNames={['reason']}
      isDirty={reason !== ''}
      onSubmit={() => mutation.mutate({ ...decision, reason }, { onSuccess: closeSheet })}
      onClose={closeSheet}
    >
      <Text color="textSecondary">{t(`effects.${decision.targetType}`)}</Text>
      <TextField
        autoFocus
        multiline
        label={t('reason')}
        value={reason}
        error={describeFields(mutation.error).reason}
        onChangeText={setReason}
      />
    </FormSheet>
  );
}
