import type { RoutePlugin } from '../server-dependencies';
import { registerAdRoutes } from './ads/ads.routes';
import { registerAuthRoutes } from './auth/auth.routes';
import { registerBlockRoutes } from './blocks/blocks.routes';
import { registerCatalogueRoutes } from './catalogue/catalogue.routes';
import { registerChallengeEditorRoutes } from './challenges/challenge-editor.routes';
import { registerChallengeRoutes } from './challenges/challenges.routes';
import { registerClimateRoutes } from './climate/climate.routes';
import { registerClusterRoutes } from './clusters/clusters.routes';
import { registerCommunityRoutes } from './community/community.routes';
import { registerDangerAlertRoutes } from './dangers/danger-alerts.routes';
import { registerDangerRoutes } from './dangers/dangers.routes';
import { registerExplorerRoutes } from './explorers/explorers.routes';
import { registerHealthRoutes } from './health/health.routes';
import { registerDecisionRoutes } from './moderation/decisions.routes';
import { registerListingReportRoutes } from './moderation/listing-reports.routes';
import { registerQueueRoutes } from './moderation/queues.routes';
import { registerUserReportRoutes } from './moderation/user-reports.routes';
import { registerNotificationRoutes } from './notifications/notifications.routes';
import { registerOfflineRoutes } from './offline/offline.routes';
import { registerOperatorRoutes } from './operator/operator.routes';
import { registerPhotoRoutes } from './photos/photos.routes';
import { registerPlaceRoutes } from './places/places.routes';
import { registerPlanBRoutes } from './plan-b/plan-b.routes';
import { registerReplyRoutes } from './replies/replies.routes';
import { registerReviewRoutes } from './reviews/reviews.routes';
import { registerRoutingRoutes } from './routing/routing.routes';
import { registerSubmissionRoutes } from './submissions/submissions.routes';
import { registerTileRoutes } from './tiles/tiles.routes';
import { registerTownRoutes } from './towns/towns.routes';
import { registerTrailRoutes } from './trails/trails.routes';
import { registerUserRoutes } from './users/users.routes';
import { registerVoteRoutes } from './votes/votes.routes';
import { registerWeatherRoutes } from './weather/weather.routes';

export const ROUTE_PLUGINS: RoutePlugin[] = [
  registerAdRoutes,
  registerAuthRoutes,
  registerBlockRoutes,
  registerCatalogueRoutes,
  registerChallengeEditorRoutes,
  registerChallengeRoutes,
  registerClimateRoutes,
  registerClusterRoutes,
  registerCommunityRoutes,
  registerDangerAlertRoutes,
  registerDangerRoutes,
  registerDecisionRoutes,
  registerExplorerRoutes,
  registerHealthRoutes,
  registerListingReportRoutes,
  registerNotificationRoutes,
  registerOfflineRoutes,
  registerOperatorRoutes,
  registerPhotoRoutes,
  registerPlaceRoutes,
  registerQueueRoutes,
  registerPlanBRoutes,
  registerReplyRoutes,
  registerReviewRoutes,
  registerRoutingRoutes,
  registerSubmissionRoutes,
  registerTileRoutes,
  registerTownRoutes,
  registerTrailRoutes,
  registerUserReportRoutes,
  registerUserRoutes,
  registerVoteRoutes,
  registerWeatherRoutes,
];
