import type { RoutePlugin } from './http/register-route';
import { registerAccountRoutes } from './modules/accounts/accounts.routes';
import { registerAdRoutes } from './modules/ads/ads.routes';
import { registerAreaRoutes } from './modules/areas/areas.routes';
import { registerAuthRoutes } from './modules/auth/auth.routes';
import { registerBlockRoutes } from './modules/blocks/blocks.routes';
import { registerChallengeEditorRoutes } from './modules/challenges/challenge-editor.routes';
import { registerChallengeRoutes } from './modules/challenges/challenges.routes';
import { registerClusterRoutes } from './modules/clusters/clusters.routes';
import { registerCommunityRoutes } from './modules/community/community.routes';
import { registerExplorerRoutes } from './modules/community/explorers.routes';
import { registerConditionRoutes } from './modules/conditions/conditions.routes';
import { registerVoteRoutes } from './modules/contributions/votes.routes';
import { registerDangerRoutes } from './modules/dangers/dangers.routes';
import { registerElevationRoutes } from './modules/elevation/elevation.routes';
import { registerHealthRoutes } from './modules/health/health.routes';
import { registerDecisionRoutes } from './modules/moderation/decisions.routes';
import { registerQueueRoutes } from './modules/moderation/queues.routes';
import { registerReportRoutes } from './modules/moderation/reports.routes';
import { registerNotificationRoutes } from './modules/notifications/notifications.routes';
import { registerOfflineRoutes } from './modules/offline/offline.routes';
import { registerPhotoRoutes } from './modules/photos/photos.routes';
import { registerPlaceAmenityRoutes } from './modules/places/place-amenities.routes';
import { registerPlaceRoutes } from './modules/places/places.routes';
import { registerPlanBRoutes } from './modules/plan-b/plan-b.routes';
import { registerReplyRoutes } from './modules/reviews/replies.routes';
import { registerReviewRoutes } from './modules/reviews/reviews.routes';
import { registerRoutingRoutes } from './modules/routing/routing.routes';
import { registerSubmissionRoutes } from './modules/submissions/submissions.routes';
import { registerTileRoutes } from './modules/tiles/tiles.routes';
import { registerTownRoutes } from './modules/towns/towns.routes';
import { registerTrackReportRoutes } from './modules/track-reports/track-reports.routes';
import { registerTrailRoutes } from './modules/trails/trails.routes';
import { registerWeatherRoutes } from './modules/weather/weather.routes';

export const ROUTE_PLUGINS: RoutePlugin[] = [
  registerAdRoutes,
  registerAreaRoutes,
  registerAuthRoutes,
  registerBlockRoutes,
  registerChallengeEditorRoutes,
  registerChallengeRoutes,
  registerClusterRoutes,
  registerCommunityRoutes,
  registerConditionRoutes,
  registerDangerRoutes,
  registerDecisionRoutes,
  registerElevationRoutes,
  registerExplorerRoutes,
  registerHealthRoutes,
  registerReportRoutes,
  registerNotificationRoutes,
  registerOfflineRoutes,
  registerPhotoRoutes,
  registerPlaceAmenityRoutes,
  registerPlaceRoutes,
  registerQueueRoutes,
  registerPlanBRoutes,
  registerReplyRoutes,
  registerReviewRoutes,
  registerRoutingRoutes,
  registerSubmissionRoutes,
  registerTileRoutes,
  registerTownRoutes,
  registerTrackReportRoutes,
  registerTrailRoutes,
  registerAccountRoutes,
  registerVoteRoutes,
  registerWeatherRoutes,
];
