import { MIN_REPORTED_GAP_M } from '@vadrouille/domain/routing/limits';
import type { Route } from '@vadrouille/domain/routing/route';

import type { IconName } from '@/theme/icons';

export type GapKind = Route['mode'] | NonNullable<Route['destinationObstacle']>;

export const GAP_ICONS: Record<GapKind, IconName> = {
  car: 'directions-walk',
  walk: 'directions-walk',
  water: 'waves',
  closure: 'block',
};

/** Returns the key under `destinationGap` that describes the rest of the way, if any is left. */
export function getGapKind(route: Route): GapKind | undefined {
  if (route.destinationGapM < MIN_REPORTED_GAP_M) return undefined;
  return route.destinationObstacle ?? route.mode;
}
