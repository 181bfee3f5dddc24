import { type Href, router } from 'expo-router';

export const TRIPS_HREF: Href = '/plan?segment=trips';

export function getTripHref(tripId: string): Href {
  return { pathname: '/trip/[id]', params: { id: tripId } };
}

export function openTrip(tripId: string): void {
  router.push(getTripHref(tripId));
}
