import type { PlaceSummary } from '@vadrouille/domain/places/place';

import { usePhotoAction } from '@/features/photos/usePhotoAction';
import { useReportAction } from '@/features/reports/useReportAction';
import { useReviewAction } from '@/features/reviews/useReviewAction';

import type { PlaceAction } from './placeAction';
import { usePlanAction } from './usePlanAction';

/** Returns the actions of the action bar in display order. The first is the primary one. */
export function usePlaceActions(place: PlaceSummary): [PlaceAction, ...PlaceAction[]] {
  return [
    usePlanAction(place),
    useReviewAction(place),
    usePhotoAction(place),
    useReportAction(place),
  ];
}
