import type { UseMutationResult } from '@tanstack/react-query';
import { MODERATION_SCREEN_ENDPOINTS } from '@vadrouille/domain/api/moderation-screen';
import type { LoggedDecision } from '@vadrouille/domain/moderation/decision';

import { useModerationMutation } from '@/features/moderation/moderationMutations';
import { useApi } from '@/services/api/useApi';

const EDIT_ENDPOINTS = {
  place: MODERATION_SCREEN_ENDPOINTS.moderatePlace,
  danger: MODERATION_SCREEN_ENDPOINTS.moderateDanger,
  photo: MODERATION_SCREEN_ENDPOINTS.moderatePhoto,
  review: MODERATION_SCREEN_ENDPOINTS.moderateReview,
  reply: MODERATION_SCREEN_ENDPOINTS.moderateReply,
};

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
