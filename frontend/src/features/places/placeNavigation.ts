import { type Href, router } from 'expo-router';

import { getWalkHref } from '@/services/walks/walkNavigation';
import { findWalk } from '@/services/walks/walksStore';

export function getPlaceHref(placeId: string): Href {
  if (findWalk(placeId)) return getWalkHref(placeId);
  return { pathname: '/place/[id]', params: { id: placeId } };
}

export function openPlace(placeId: string): void {
  router.push(getPlaceHref(placeId));
}
