import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { Reply } from '@vadrouille/domain/replies/reply';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FoldedText } from '@/components/ui/FoldedText';
import { AuthorHeader } from '@/features/community/AuthorHeader';
import { useUploadStatus } from '@/features/uploads/attemptsStore';
import { DeleteButton } from '@/features/uploads/DeleteButton';
import { discardUpload, type Upload } from '@/features/uploads/uploadsStore';
import { RefusalBanner, UploadBadge } from '@/features/uploads/UploadStatus';
import { HiddenNotice } from '@/features/votes/HiddenNotice';
import { VoteButtons } from '@/features/votes/VoteButtons';
import { useFormatters } from '@/i18n/useFormatters';
import { ignoredBodySchema } from '@/services/api/apiClient';
import { useApi } from '@/services/api/useApi';
import { useErrorText } from '@/services/api/useErrorText';
import { useSessionUser } from '@/services/session/session';
import { showToast } from '@/services/toasts';
import { spacing } from '@/theme/metrics';

import { invalidateReplies } from './replyUpload';

interface ReplyLayoutProps extends Pick<Reply, 'author' | 'text' | 'createdAt'> {
  children: ReactNode;
}

function ReplyLayout({ author, text, createdAt, children }: ReplyLayoutProps): ReactElement {
  const { formatDate } = useFormatters();
  return (
    <Card testID="reply" style={styles.card}>
      <AuthorHeader author={author} caption={formatDate(createdAt)} />
      <FoldedText text={text} />
      {children}
    </Card>
  );
}

export function ReplyCard({ reply }: { reply: Reply }): ReactElement {
  const { t } = useTranslation('replies');
  const { describeError } = useErrorText();
  const api = useApi();
  const queryClient = useQueryClient();
  const isAuthor = useSessionUser()?.id === reply.userId;
  const deletion = useMutation({
    mutationFn: () => api.delete(`/replies/${reply.id}`, ignoredBodySchema),
    onError: (error) => showToast({ tone: 'error', message: describeError(error) }),
    onSettled: () => invalidateReplies(queryClient, reply.reviewId),
  });
  return (
    <ReplyLayout {...reply}>
      <HiddenNotice content={reply} />
      <VoteButtons targetType="reply" content={reply} />
      {isAuthor && (
        <View style={styles.actions}>
          <DeleteButton
            title={t('deletion.title')}
            message={t('deletion.message')}
            loading={deletion.isPending}
            onConfirm={() => deletion.mutate()}
          />
        </View>
      )}
    </ReplyLayout>
  );
}

interface QueuedReplyCardProps {
  upload: Upload<'reply'>;
  onEdit: () => void;
}

export function QueuedReplyCard({ upload, onEdit }: QueuedReplyCardProps): ReactElement {
  const { t } = useTranslation(['replies', 'reviews']);
  const author = useSessionUser();
  const isSending = useUploadStatus(upload) === 'sending';
  return (
    <ReplyLayout author={author} text={upload.payload.text} createdAt={upload.createdAt}>
      <UploadBadge upload={upload} />
      {upload.refusal && <RefusalBanner refusal={upload.refusal} />}
      <View style={styles.actions}>
        {upload.refusal && (
          <Button variant="text" icon="edit" label={t('reviews:edit')} onPress={onEdit} />
        )}
        <DeleteButton
          title={t('deletion.title')}
          message={t('deletion.message')}
          disabled={isSending}
          onConfirm={() => discardUpload(upload)}
        />
      </View>
    </ReplyLayout>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, marginLeft: spacing.lg },
  actions: { flexDirection: 'row', justifyContent: 'flex-end', margin: -spacing.sm, marginTop: 0 },
});
