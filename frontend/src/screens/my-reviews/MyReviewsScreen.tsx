import { CONTRIBUTION_ENDPOINTS } from '@vadrouille/domain/api/contributions';
import type { PlaceReference } from '@vadrouille/domain/contributions/contribution';
import type { Review } from '@vadrouille/domain/reviews/review';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { AccountScreen } from '@/features/auth/AccountScreen';
import { OwnReviewCard } from '@/features/reviews/OwnReviewCard';
import { ReviewSheet } from '@/features/reviews/ReviewSheet';
import { useUploads } from '@/features/uploads/uploadsStore';
import { usePagedQuery } from '@/services/api/usePagedQuery';
import { spacing } from '@/theme/metrics';

function OwnReviewList(): ReactElement {
  const { t } = useTranslation(['reviews', 'common']);
  const query = usePagedQuery(CONTRIBUTION_ENDPOINTS.listOwnReviews);
  const uploads = useUploads('review');
  const [editedItem, setEditedItem] = useState<{ place: PlaceReference; review?: Review }>();
  const unlistedPlaces = uploads
    .map(({ payload }) => payload.place)
    .filter(({ id }) => !query.data?.some(({ placeId }) => placeId === id));

  function renderCard(place: PlaceReference, review?: Review): ReactElement {
    return (
      <OwnReviewCard
        key={place.id}
        hasPlaceLink
        place={place}
        review={review}
        upload={uploads.find(({ payload }) => payload.place.id === place.id)}
        onEdit={() => setEditedItem({ place, review })}
      />
    );
  }

  const header =
    unlistedPlaces.length > 0 ? (
      <View style={styles.cards}>{unlistedPlaces.map((place) => renderCard(place))}</View>
    ) : undefined;
  const emptyState = (
    <EmptyState
      icon="rate-review"
      title={t('own.emptyTitle')}
      message={t('own.emptyMessage')}
      action={{ label: t('common:notFound.action'), onPress: () => router.dismissTo('/') }}
    />
  );
  return (
    <>
      <PagedList
        query={query}
        header={header}
        renderItem={(review) => renderCard(review.place, review)}
        emptyState={header ? null : emptyState}
      />
      {editedItem && (
        <ReviewSheet
          place={editedItem.place}
          listedReview={editedItem.review}
          onClose={() => setEditedItem(undefined)}
        />
      )}
    </>
  );
}

export function MyReviewsScreen(): ReactElement {
  const { t } = useTranslation('reviews');
  return (
    <AccountScreen title={t('own.title')}>
      <OwnReviewList />
    </AccountScreen>
  );
}

const styles = StyleSheet.create({ cards: { gap: spacing.md } });
