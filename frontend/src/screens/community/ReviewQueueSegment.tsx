import { COMMUNITY_ENDPOINTS } from '@vadrouille/domain/api/community';
import type { ReviewQueueItem } from '@vadrouille/domain/community/community';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Text } from '@/components/ui/Text';
import { QueuePhotoCard } from '@/features/photos/QueuePhotoCard';
import { ReviewCard } from '@/features/reviews/ReviewCard';
import { usePagedQuery } from '@/services/api/usePagedQuery';
import { useRefetchOnFocus } from '@/services/useRefetchOnFocus';

/** The window width in points, at 100% text size, from which a review fits both vote labels. */
const FLAG_LABEL_MIN_WIDTH = 375;

export function ReviewQueueSegment(): ReactElement {
  const { t } = useTranslation(['community', 'common']);
  const query = usePagedQuery(COMMUNITY_ENDPOINTS.listReviewQueue);
  const { width, fontScale } = useWindowDimensions();
  const hasFlagLabel = width >= FLAG_LABEL_MIN_WIDTH * fontScale;
  useRefetchOnFocus(query.refetch);

  function renderItem(item: ReviewQueueItem): ReactElement {
    if (item.targetType === 'photo') return <QueuePhotoCard photo={item} />;
    return <ReviewCard review={item} place={item.place} hasFlagLabel={hasFlagLabel} />;
  }

  return (
    <PagedList
      query={query}
      renderItem={renderItem}
      header={
        <Text variant="caption" color="textSecondary">
          {t('queue.introduction')}
        </Text>
      }
      emptyState={
        <EmptyState
          icon="fact-check"
          title={t('queue.emptyTitle')}
          message={t('queue.emptyMessage')}
          action={{ label: t('common:notFound.action'), onPress: () => router.navigate('/') }}
        />
      }
    />
  );
}
