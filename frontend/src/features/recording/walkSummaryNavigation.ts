import type { Href } from 'expo-router';

export function getWalkSummaryHref(walkId: string): Href {
  return { pathname: '/walk-summary/[id]', params: { id: walkId } };
}
