import type { PlaceSummary } from '@vadrouille/domain/places/place';
import type { ReactElement } from 'react';

import { selectListPalettes } from '@/components/illustrations/selectPalettes';

import { PlaceCard } from './PlaceCard';

/** The cards of a short list, with no container. */
export function PlaceCardList({ places }: { places: readonly PlaceSummary[] }): ReactElement {
  const palettes = selectListPalettes(places);
  return (
    <>
      {places.map((place, index) => (
        <PlaceCard key={place.id} place={place} palette={palettes[index]} />
      ))}
    </>
  );
}
