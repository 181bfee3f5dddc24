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

const EDIT_ENDPOINTS = {
  place: MODERATION_ENDPOINTS.moderatePlace,
  danger: MODERATION_ENDPOINTS.moderateDanger,
  photo: MODERATION_ENDPOINTS.moderatePhoto,
  review: MODERATION_ENDPOINTS.moderateReview,
  reply: MODERATION_ENDPOINTS.moderateReply,
};

function useModerationMutation<Input>(
  sendInput: (input: Input) => Promise<LoggedDecision>,
): UseMutationResult<LoggedDecision, Error, Input> {
  return useMutation({
    meta: { writeKind: 'decision' },
    mutationFn: sendInput,
    onSuccess: ({ action }) => {
      showToast({ message: (t) => t(`outcomes.${action}`, { ns: 'moderation' }) });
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

/** Validates form values, then saves them. */
export function useEditMutation(
  targetType: keyof typeof EDIT_ENDPOINTS,
  targetId: string,
): UseMutationResult<LoggedDecision, Error, object> {
  const api = useApi();
  return useModerationMutation(async (values) => {
    const endpoint = EDIT_ENDPOINTS[targetType];
    return api.sendRequest(endpoint, {
      params: { id: targetId },
      body: endpoint.body.parse(values),
    });
  });
}
