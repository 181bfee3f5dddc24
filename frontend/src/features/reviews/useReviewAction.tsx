import type { PlaceSummary } from '@vadrouille/domain/places/place';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { PlaceAction } from '@/features/places/placeAction';

import { ReviewSheet } from './ReviewSheet';

/** Opens the review form of the Place detail screen that has focus. */
export function openReviewSheet(): void {
  router.setParams({ sheet: 'review' });
}

function closeReviewSheet(): void {
  router.setParams({ sheet: undefined });
}

export function useReviewAction(place: PlaceSummary): PlaceAction {
  const { t } = useTranslation('reviews');
  const isOpen = useLocalSearchParams().sheet === 'review';
  return {
    id: 'review',
    label: t('action'),
    icon: 'rate-review',
    onPress: openReviewSheet,
    overlay: isOpen && <ReviewSheet place={place} onClose={closeReviewSheet} />,
  };
}
