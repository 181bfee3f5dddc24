import type { PlaceSummary } from '@vadrouille/domain/places/place';

import { useDirectionsAction } from '@/features/directions/useDirectionsAction';
import { useStartTrailAction } from '@/features/navigation/useStartTrailAction';
import { usePhotoAction } from '@/features/photos/usePhotoAction';
import type { PlaceAction } from '@/features/places/placeAction';
import { useReportAction } from '@/features/reports/useReportAction';
import { useReviewAction } from '@/features/reviews/useReviewAction';

import { usePlanAction } from './usePlanAction';

/** Returns the actions of the action bar in display order. */
export function usePlaceActions(
  place: PlaceSummary,
): Record<'primary' | 'secondary', PlaceAction[]> {
  return {
    primary: [useDirectionsAction(place), useStartTrailAction(place)].filter(
      (action) => action !== null,
    ),
    secondary: [
      usePlanAction(place),
      useReviewAction(place),
      usePhotoAction(place),
      useReportAction(place),
    ],
  };
}
