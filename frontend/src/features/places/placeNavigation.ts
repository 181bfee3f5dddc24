import { type Href, router } from 'expo-router';

export function getPlaceHref(placeId: string): Href {
  return { pathname: '/place/[id]', params: { id: placeId } };
}

export function openPlace(placeId: string): void {
  router.push(getPlaceHref(placeId));
}
