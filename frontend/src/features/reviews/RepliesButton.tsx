import { useQueryClient } from '@tanstack/react-query';
import { CONTRIBUTION_ENDPOINTS } from '@vadrouille/domain/api/contributions';
import type { ReviewWithPlace } from '@vadrouille/domain/reviews/review';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReactionButton } from '@/features/votes/ReactionButton';
import { getQueryKey } from '@/services/api/queryKeys';

interface RepliesButtonProps {
  review: ReviewWithPlace;
  /** Shows only the icon and the number of replies. */
  isCompact?: boolean;
}

export function RepliesButton({ review, isCompact = false }: RepliesButtonProps): ReactElement {
  const { t } = useTranslation('replies');
  const queryClient = useQueryClient();
  const { id, replyCount } = review;

  function openReplies(): void {
    // The listed copy shows at once, and lets the user reply without a connection.
    queryClient.setQueryData(
      getQueryKey(CONTRIBUTION_ENDPOINTS.getReview, { params: { id } }),
      review,
    );
    router.push({ pathname: '/review/[id]', params: { id } });
  }

  return (
    <ReactionButton
      icon="chat-bubble-outline"
      label={replyCount > 0 ? t('count', { count: replyCount }) : t('action')}
      text={isCompact ? String(replyCount || '') : undefined}
      onPress={openReplies}
    />
  );
}
