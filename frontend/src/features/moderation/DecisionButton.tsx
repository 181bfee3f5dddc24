import { type DecisionInput, isReasonRequired } from '@vadrouille/domain/moderation/decision';
import { type ComponentProps, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { FormSheet } from '@/components/ui/FormSheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useErrorText } from '@/services/api/useErrorText';
import { showToast } from '@/services/toasts';

import { useDecisionMutation } from './moderationMutations';

interface DecisionButtonProps extends Omit<ComponentProps<typeof Button>, 'onPress'> {
  decision: Omit<DecisionInput, 'reason'>;
}

/** Sends `decision`, after asking for a reason if its action needs one. */
export function DecisionButton({ decision, ...buttonProps }: DecisionButtonProps): ReactElement {
  const { t } = useTranslation('moderation');
  const { describeError, describeFields } = useErrorText();
  const mutation = useDecisionMutation();
  const [reason, setReason] = useState<string | null>(null);
  const needsReason = isReasonRequired(decision.action);

  function sendWithoutReason(): void {
    mutation.mutate(
      { ...decision, reason: '' },
      { onError: (error) => showToast({ tone: 'error', message: describeError(error) }) },
    );
  }

  function closeSheet(): void {
    setReason(null);
    mutation.reset();
  }

  return (
    <>
      <Button
        color={needsReason ? 'danger' : undefined}
        {...buttonProps}
        disabled={mutation.isSuccess}
        loading={mutation.isPending}
        onPress={needsReason ? () => setReason('') : sendWithoutReason}
      />
      {reason !== null && (
        <FormSheet
          destructive
          title={buttonProps.label}
          submitLabel={buttonProps.label}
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
      )}
    </>
  );
}
