import { CONTRIBUTION_ENDPOINTS } from '@vadrouille/domain/api/contributions';
import type { Reply } from '@vadrouille/domain/replies/reply';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CollapsibleText } from '@/components/ui/CollapsibleText';
import { AuthorHeader } from '@/features/explorers/AuthorHeader';
import { discardUpload, useUploadStatus } from '@/features/uploads/attemptsStore';
import { DeleteButton } from '@/features/uploads/DeleteButton';
import type { Upload } from '@/features/uploads/uploadsStore';
import { UploadRejectionBanner, UploadBadge } from '@/features/uploads/UploadStatus';
import { useContributionDeletion } from '@/features/uploads/useContributionDeletion';
import { HiddenNotice } from '@/features/votes/HiddenNotice';
import { VoteButtons } from '@/features/votes/VoteButtons';
import { useFormatters } from '@/i18n/useFormatters';
import { useSessionUser } from '@/services/session/session';
import { spacing } from '@/theme/metrics';

interface ReplyLayoutProps extends Pick<Reply, 'author' | 'text' | 'createdAt'> {
  /** Omit it unless the user wrote the reply. */
  onDelete?: () => void;
  deletionMessage?: string;
  isBusy: boolean;
  children: ReactNode;
}

function ReplyLayout({
  author,
  text,
  createdAt,
  onDelete,
  deletionMessage,
  isBusy,
  children,
}: ReplyLayoutProps): ReactElement {
  const { t } = useTranslation('replies');
  const { formatDate } = useFormatters();
  return (
    <Card testID="reply" style={styles.card}>
      <View style={styles.header}>
        <View style={styles.author}>
          <AuthorHeader author={author} caption={formatDate(createdAt)} />
        </View>
        {onDelete && (
          <DeleteButton
            isIconOnly
            title={t('deletion.title')}
            message={deletionMessage ?? t('deletion.message')}
            loading={isBusy}
            onConfirm={onDelete}
          />
        )}
      </View>
      <CollapsibleText text={text} />
      {children}
    </Card>
  );
}

export function ReplyCard({ reply }: { reply: Reply }): ReactElement {
  const isAuthor = useSessionUser()?.id === reply.userId;
  const deletion = useContributionDeletion('reply', {
    endpoint: CONTRIBUTION_ENDPOINTS.deleteReply,
    id: reply.id,
  });
  return (
    <ReplyLayout
      {...reply}
      isBusy={deletion.isPending}
      onDelete={isAuthor ? deletion.mutate : undefined}
    >
      <HiddenNotice content={reply} />
      <VoteButtons targetType="reply" content={reply} />
    </ReplyLayout>
  );
}

interface QueuedReplyCardProps {
  upload: Upload<'reply'>;
  onEdit: () => void;
}

export function QueuedReplyCard({ upload, onEdit }: QueuedReplyCardProps): ReactElement {
  const { t } = useTranslation(['reviews', 'uploads']);
  const author = useSessionUser();
  const isSending = useUploadStatus(upload) === 'sending';
  return (
    <ReplyLayout
      author={author}
      text={upload.payload.text}
      createdAt={upload.createdAt}
      isBusy={isSending}
      deletionMessage={t('uploads:discard.retractionMessage')}
      onDelete={() => discardUpload(upload)}
    >
      <UploadBadge upload={upload} />
      {upload.refusal && (
        <>
          <UploadRejectionBanner refusal={upload.refusal} />
          <Button variant="secondary" icon="edit" label={t('edit')} onPress={onEdit} />
        </>
      )}
    </ReplyLayout>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, marginLeft: spacing.lg },
  header: { flexDirection: 'row', marginEnd: -spacing.sm },
  author: { flex: 1 },
});
