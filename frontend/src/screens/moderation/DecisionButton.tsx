import { type DecisionInput, isReasonRequired } from '@vadrouille/domain/moderation/decision';
import { type ComponentProps, type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { DecisionSheet } from '@/features/moderation/DecisionSheet';
import { useDecisionMutation } from '@/features/moderation/moderationMutations';
import { useErrorText } from '@/i18n/useErrorText';
import { showToast } from '@/services/toasts';

interface DecisionButtonProps extends Omit<ComponentProps<typeof Button>, 'onPress'> {
  decision: Omit<DecisionInput, 'reason'>;
}

/** Sends `decision`, after asking for a reason if its action needs one. */
export function DecisionButton({ decision, ...buttonProps }: DecisionButtonProps): ReactElement {
  const { describeError } = useErrorText();
  const mutation = useDecisionMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const needsReason = isReasonRequired(decision.action);

  function sendWithoutReason(): void {
    mutation.mutate(
      { ...decision, reason: '' },
      { onError: (error) => showToast({ tone: 'error', message: describeError(error) }) },
    );
  }

  return (
    <>
      <Button
        color={needsReason ? 'danger' : undefined}
        {...buttonProps}
        disabled={mutation.isSuccess}
        loading={mutation.isPending}
        onPress={needsReason ? () => setIsSheetOpen(true) : sendWithoutReason}
      />
      {isSheetOpen && (
        <DecisionSheet
          title={buttonProps.label}
          decision={decision}
          mutation={mutation}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
