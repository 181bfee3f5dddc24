import type { Href } from 'expo-router';

export const WALKS_HREF: Href = '/plan?segment=walks';

export function getWalkHref(walkId: string): Href {
  return { pathname: '/walk/[id]', params: { id: walkId } };
}
