import type { PlaceAccess } from '@vadrouille/domain/places/access';

const RESTRICTIONS = [
  { access: 'closed', icon: 'block', tone: 'danger' },
  { access: 'specialists', icon: 'warning', tone: 'warning' },
  { access: 'exterior_only', icon: 'visibility', tone: 'info' },
] as const;

/** Returns undefined for a place that is open, or whose access is unknown. */
export function getAccessRestriction(place: {
  access?: PlaceAccess;
}): (typeof RESTRICTIONS)[number] | undefined {
  return RESTRICTIONS.find(({ access }) => access === place.access);
}
