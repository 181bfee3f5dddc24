import { CONTRIBUTION_ENDPOINTS } from '@vadrouille/domain/api/contributions';
import { PAGE_LIMIT_MAX } from '@vadrouille/domain/http/pagination';
import type { ReviewWithPlace } from '@vadrouille/domain/reviews/review';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { DetailFallback } from '@/components/ui/DetailFallback';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ReviewCard } from '@/features/reviews/ReviewCard';
import type { UploadPayload } from '@/features/uploads/uploadKinds';
import { useUploads } from '@/features/uploads/uploadsStore';
import { isNotFoundError } from '@/services/api/ApiError';
import { useApiQuery } from '@/services/api/useApiQuery';
import { usePagedQuery } from '@/services/api/usePagedQuery';
import { createUuid } from '@/services/createUuid';
import { spacing } from '@/theme/metrics';

import { QueuedReplyCard, ReplyCard } from './replyCards';
import { ReplySheet } from './ReplySheet';

interface ReplyListProps {
  review: ReviewWithPlace;
  /** When the user last sent a reply, in epoch milliseconds. */
  sentAtMs?: number;
  onEdit: (draft: UploadPayload<'reply'>) => void;
}

function ReplyList({ review, sentAtMs, onEdit }: ReplyListProps): ReactElement {
  const { t } = useTranslation('replies');
  const query = usePagedQuery(CONTRIBUTION_ENDPOINTS.listReplies, {
    params: { id: review.id },
    query: { limit: PAGE_LIMIT_MAX },
  });
  const { data, fetchNextPage } = query;
  const shouldFetchNextPage = query.hasNextPage && !query.isFetching && !query.error;
  // The newest reply is on the last page, so the whole thread loads.
  useEffect(() => {
    if (shouldFetchNextPage) void fetchNextPage();
  }, [shouldFetchNextPage, data, fetchNextPage]);
  const uploads = useUploads('reply').filter(
    ({ payload }) =>
      payload.reviewId === review.id && !query.data?.some(({ id }) => id === payload.id),
  );
  const emptyState = (
    <EmptyState icon="forum" title={t('emptyTitle')} message={t('emptyMessage')} />
  );
  return (
    <PagedList
      query={query}
      endScrollStartMs={sentAtMs}
      header={
        <View style={styles.header}>
          <ReviewCard review={review} place={review.place} hasRepliesButton={false} />
          {uploads.map((upload) => (
            <QueuedReplyCard
              key={upload.id}
              upload={upload}
              onEdit={() => onEdit(upload.payload)}
            />
          ))}
        </View>
      }
      renderItem={(reply) => <ReplyCard reply={reply} />}
      emptyState={uploads.length > 0 ? null : emptyState}
    />
  );
}

export function RepliesScreen(): ReactElement {
  const { t } = useTranslation('replies');
  const { id } = useLocalSearchParams<{ id: string }>();
  const [draft, setDraft] = useState<UploadPayload<'reply'>>();
  const [sentAtMs, setSentAtMs] = useState<number>();
  const query = useApiQuery(CONTRIBUTION_ENDPOINTS.getReview, { params: { id }, staleTime: 0 });
  const review = isNotFoundError(query.error) ? undefined : query.data;

  return (
    <Screen
      title={t('title')}
      header={<ScreenHeader hasBackButton parentHref="/community" title={t('title')} />}
      footer={
        review && (
          <Button
            icon="reply"
            label={t('write')}
            onPress={() =>
              setDraft({
                id: createUuid(),
                reviewId: review.id,
                placeName: review.place.name,
                text: '',
              })
            }
          />
        )
      }
    >
      {review ? (
        <ReplyList review={review} sentAtMs={sentAtMs} onEdit={setDraft} />
      ) : (
        <DetailFallback
          query={query}
          missingState={{
            icon: 'speaker-notes-off',
            title: t('missingTitle'),
            message: t('missingMessage'),
          }}
        />
      )}
      {draft && (
        <ReplySheet
          draft={draft}
          onSent={() => setSentAtMs(Date.now())}
          onClose={() => setDraft(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md } });
