import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { dangerEditSchema } from '@vadrouille/domain/dangers/moderated-danger';
import {
  type DecisionInput,
  decisionInputSchema,
  type LoggedDecision,
  loggedDecisionSchema,
} from '@vadrouille/domain/moderation/decision';
import {
  getCollectionName,
  photoEditSchema,
  placeEditSchema,
  replyEditSchema,
  reviewEditSchema,
} from '@vadrouille/domain/moderation/edits';

import { ApiError } from '@/services/api/ApiError';
import { useApi } from '@/services/api/useApi';
import { showToast } from '@/services/toasts';

const EDIT_SCHEMAS = {
  place: placeEditSchema,
  danger: dangerEditSchema,
  photo: photoEditSchema,
  review: reviewEditSchema,
  reply: replyEditSchema,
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
    api.post('/moderation/decisions', loggedDecisionSchema, decisionInputSchema.parse(input)),
  );
}

/** Validates form values, then saves them. */
export function useEditMutation(
  targetType: keyof typeof EDIT_SCHEMAS,
  targetId: string,
): UseMutationResult<LoggedDecision, Error, object> {
  const api = useApi();
  return useModerationMutation(async (values) => {
    const edit = EDIT_SCHEMAS[targetType].parse(values);
    return api.patch(
      `/moderation/${getCollectionName(targetType)}/${targetId}`,
      loggedDecisionSchema,
      edit,
    );
  });
}
