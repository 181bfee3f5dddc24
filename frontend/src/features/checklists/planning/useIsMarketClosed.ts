import type { SavedPlace } from '@vadrouille/domain/checklists/saved-place';
import { isClosedOnDate } from '@vadrouille/domain/places/market-days';

import { usePlaceQuery } from '@/features/places/placeQueries';

export function useIsMarketClosed(place: SavedPlace, date: string | null): boolean {
  const { data: details } = usePlaceQuery(place.id, {
    isEnabled: place.category === 'market' && date !== null,
  });
  return date !== null && isClosedOnDate(details ?? place, date);
}
