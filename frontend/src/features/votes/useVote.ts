import type { Contribution } from '@vadrouille/domain/contributions/contribution';
import type { Photo } from '@vadrouille/domain/photos/photo';
import type { VoteKind, VoteTargetType } from '@vadrouille/domain/votes/vote';
import { useTranslation } from 'react-i18next';

import { useExplorerGate } from '@/features/auth/useExplorerGate';
import { applyVote } from '@/features/uploads/contributionCache';
import { enqueueUpload } from '@/features/uploads/enqueueUpload';
import { useUploads } from '@/features/uploads/uploadsStore';
import { useErrorText } from '@/i18n/useErrorText';
import { getSession } from '@/services/session/session';
import { showToast } from '@/services/toasts';

export type VotableContent = Contribution & Partial<Pick<Photo, 'credit'>>;

interface VoteState {
  helpfulCount: number;
  viewerVote: VoteKind | null;
  /** Casts a vote of `kind`, or withdraws it when it is the current one. */
  toggleVote: (kind: VoteKind) => void;
}

/** The votes on `content`, including the user's own while it is still queued. */
export function useVote(targetType: VoteTargetType, content: VotableContent): VoteState {
  const { t } = useTranslation('votes');
  const { describeError, describeErrorCode } = useErrorText();
  const runAsExplorer = useExplorerGate();
  const upload = useUploads('vote').find(
    ({ payload, refusal }) => payload.targetId === content.id && refusal === null,
  );
  const { helpful, viewerVote } = upload ? applyVote(content, upload.payload.kind) : content;

  function enqueueVote(kind: VoteKind | null): void {
    // A visitor may sign in as the author.
    if (getSession()?.user.id === content.userId) {
      showToast({ message: describeErrorCode('own_content') });
      return;
    }
    if (kind === 'flag') showToast({ message: t('flagged') });
    const authorName = content.author?.displayName ?? content.credit?.author ?? null;
    enqueueUpload('vote', { targetType, targetId: content.id, kind, authorName }).catch(
      (error: unknown) => showToast({ tone: 'error', message: describeError(error) }),
    );
  }

  return {
    helpfulCount: helpful,
    viewerVote,
    toggleVote: (kind) => runAsExplorer(() => enqueueVote(kind === viewerVote ? null : kind)),
  };
}
