import type { NavigationPlan } from '@vadrouille/domain/navigation/navigation-plan';
import type { NavigationProgress } from '@vadrouille/domain/navigation/navigation-progress';
import type { PositionFix } from '@vadrouille/domain/navigation/position-fix';

import type { NavigationDangers } from '@/features/dangers/watchDangers';

/** The session's state after each fix. While `isGpsLost`, it has no next maneuver or turn. */
export interface NavigationSnapshot extends NavigationProgress, NavigationDangers {
  /** A reroute replaces it. */
  plan: NavigationPlan;
  /** The last fix, whatever its accuracy. */
  position: PositionFix | null;
  isRerouting: boolean;
  /** The `ApiError.code` of the last reroute request, while a new route is still needed. */
  rerouteErrorCode: string | null;
  isGpsLost: boolean;
}

export interface Guidance extends NavigationSnapshot {
  isOffline: boolean;
  isMuted: boolean;
}
