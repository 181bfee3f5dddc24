import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { MODERATION_ENDPOINTS } from '@vadrouille/domain/api/moderation';
import {
  type DecisionInput,
  decisionInputSchema,
  type LoggedDecision,
} from '@vadrouille/domain/moderation/decision';

import { ApiError } from '@/services/api/ApiError';
import { useApi } from '@/services/api/useApi';
import { showToast } from '@/services/toasts';

export function useModerationMutation<Input>(
  sendInput: (input: Input) => Promise<LoggedDecision>,
): UseMutationResult<LoggedDecision, Error, Input> {
  return useMutation({
    meta: { writeKind: 'decision' },
    mutationFn: sendInput,
    onSuccess: ({ action }) => {
      showToast({ message: (t) => t(`outcomes.${action}`, { ns: 'decisions' }) });
    },
    onError: (error) => {
      if (!(error instanceof ApiError)) return;
      const { code } = error;
      if (code !== 'already_decided' && code !== 'not_found') return;
      // The refetch removes the item, and with it the sheet that would show this error.
      showToast({ tone: 'error', message: (t) => t(`codes.${code}`, { ns: 'errors' }) });
    },
  });
}

export function useDecisionMutation(): UseMutationResult<LoggedDecision, Error, DecisionInput> {
  const api = useApi();
  return useModerationMutation(async (input) =>
    api.sendRequest(MODERATION_ENDPOINTS.createDecision, {
      body: decisionInputSchema.parse(input),
    }),
  );
}
