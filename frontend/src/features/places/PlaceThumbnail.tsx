import type { SavedPlace } from '@vadrouille/domain/checklists/saved-place';
import type { ReactElement } from 'react';

import { radii } from '@/theme/metrics';

import { PlaceImage } from './PlaceImage';

export const THUMBNAIL_STYLE = { width: 52, height: 52, borderRadius: radii.md };

export function PlaceThumbnail({ place }: { place: SavedPlace }): ReactElement {
  return <PlaceImage place={place} style={THUMBNAIL_STYLE} />;
}
