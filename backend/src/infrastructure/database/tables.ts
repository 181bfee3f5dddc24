import type { OsmTables } from '../../importers/osm/osm.tables';
import type { AuthTables } from '../../modules/auth/auth.tables';
import type { BlockTables } from '../../modules/blocks/blocks.tables';
import type { CatalogueTables } from '../../modules/catalogue/catalogue.tables';
import type { DangerTables } from '../../modules/dangers/dangers.tables';
import type { ChallengeTables } from '../../modules/challenges/challenges.tables';
import type { ElevationTables } from '../../modules/elevation/elevation.tables';
import type { ForecastTables } from '../../modules/forecast/forecast.tables';
import type { ModerationTables } from '../../modules/moderation/moderation.tables';
import type { NotificationTables } from '../../modules/notifications/notifications.tables';
import type { OfflineTables } from '../../modules/offline/offline.tables';
import type { PhotoTables } from '../../modules/photos/photos.tables';
import type { PlaceTables } from '../../modules/places/places.tables';
import type { ReplyTables } from '../../modules/replies/replies.tables';
import type { ReviewTables } from '../../modules/reviews/reviews.tables';
import type { RoutingTables } from '../../modules/routing/routing.tables';
import type { SubmissionTables } from '../../modules/submissions/submissions.tables';
import type { TombstoneTables } from '../../modules/tombstones/tombstones.tables';
import type { TownTables } from '../../modules/towns/towns.tables';
import type { TrailTables } from '../../modules/trails/trails.tables';
import type { VoteTables } from '../../modules/votes/votes.tables';
import type { WeatherTables } from '../../modules/weather/weather.tables';
import type { UserTables } from '../../modules/users/users.tables';

/** Every table, by name. Queries use camelCase, which Kysely maps to the snake_case of the SQL. */
export type Tables = AuthTables &
  UserTables &
  BlockTables &
  CatalogueTables &
  ChallengeTables &
  DangerTables &
  ElevationTables &
  ForecastTables &
  ModerationTables &
  NotificationTables &
  OfflineTables &
  OsmTables &
  PhotoTables &
  PlaceTables &
  ReplyTables &
  ReviewTables &
  RoutingTables &
  SubmissionTables &
  TombstoneTables &
  TrailTables &
  VoteTables &
  WeatherTables &
  TownTables;
