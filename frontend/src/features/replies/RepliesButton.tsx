import { useQueryClient } from '@tanstack/react-query';
import type { ReviewWithPlace } from '@vadrouille/domain/reviews/review';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button } from '@/components/ui/Button';

interface RepliesButtonProps {
  review: ReviewWithPlace;
  style?: StyleProp<ViewStyle>;
}

export function RepliesButton({ review, style }: RepliesButtonProps): ReactElement {
  const { t } = useTranslation('replies');
  const queryClient = useQueryClient();
  const { id, replyCount } = review;

  function openReplies(): void {
    // The listed copy shows at once, and lets the user reply without a connection.
    queryClient.setQueryData(['review', id], review);
    router.push({ pathname: '/review/[id]', params: { id } });
  }

  return (
    <Button
      variant="text"
      icon="reply"
      label={replyCount > 0 ? t('count', { count: replyCount }) : t('action')}
      style={style}
      onPress={openReplies}
    />
  );
}
