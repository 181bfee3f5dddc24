import type { Migration } from 'kysely';

import * as catalogue from './0001-catalogue';
import * as search from './0002-search';
import * as elevation from './0003-elevation';
import * as forecast from './0004-forecast';
import * as placeWeather from './0005-place-weather';
import * as osm from './0006-osm';
import * as tiles from './0007-tiles';
import * as clusters from './0008-clusters';
import * as accounts from './0009-accounts';
import * as contributions from './0010-contributions';
import * as moderation from './0011-moderation';
import * as trails from './0012-trails';
import * as routing from './0013-routing';
import * as offline from './0014-offline';
import * as dangers from './0015-dangers';
import * as notifications from './0016-notifications';
import * as challenges from './0017-challenges';
import * as social from './0018-social';
import * as scale from './0019-scale';
import * as placeChanges from './0020-place-changes';
import * as photoHashes from './0021-photo-hashes';
import * as searchBands from './0022-search-bands';
import * as coveringIndexes from './0023-covering-indexes';
import * as seasons from './0024-seasons';
import * as routeDangers from './0025-route-dangers';
import * as tombstones from './0026-tombstones';
import * as archiveParts from './0027-archive-parts';
import * as removals from './0028-removals';
import * as publishedFiles from './0029-published-files';
import * as englishArticles from './0030-english-articles';
import * as trailWays from './0031-trail-ways';
import * as placeFacts from './0032-place-facts';
import * as destinations from './0033-destinations';
import * as longRoutes from './0034-long-routes';
import * as corrections from './0035-corrections';
import * as listing from './0036-listing';
import * as hikeFilters from './0037-hike-filters';
import * as bulletins from './0038-bulletins';
import * as forecastSteps from './0039-forecast-steps';
import * as drawnWalks from './0040-drawn-walks';
import * as hikePositions from './0041-hike-positions';
import * as descriptionParts from './0042-description-parts';
import * as fewerIndexes from './0043-fewer-indexes';
import * as townAliases from './0044-town-aliases';

/** Migrations run in key order. A released migration is never edited: add a new one. */
export const MIGRATIONS: Record<string, Migration> = {
  '0001-catalogue': catalogue,
  '0002-search': search,
  '0003-elevation': elevation,
  '0004-forecast': forecast,
  '0005-place-weather': placeWeather,
  '0006-osm': osm,
  '0007-tiles': tiles,
  '0008-clusters': clusters,
  '0009-accounts': accounts,
  '0010-contributions': contributions,
  '0011-moderation': moderation,
  '0012-trails': trails,
  '0013-routing': routing,
  '0014-offline': offline,
  '0015-dangers': dangers,
  '0016-notifications': notifications,
  '0017-challenges': challenges,
  '0018-social': social,
  '0019-scale': scale,
  '0020-place-changes': placeChanges,
  '0021-photo-hashes': photoHashes,
  '0022-search-bands': searchBands,
  '0023-covering-indexes': coveringIndexes,
  '0024-seasons': seasons,
  '0025-route-dangers': routeDangers,
  '0026-tombstones': tombstones,
  '0027-archive-parts': archiveParts,
  '0028-removals': removals,
  '0029-published-files': publishedFiles,
  '0030-english-articles': englishArticles,
  '0031-trail-ways': trailWays,
  '0032-place-facts': placeFacts,
  '0033-destinations': destinations,
  '0034-long-routes': longRoutes,
  '0035-corrections': corrections,
  '0036-listing': listing,
  '0037-hike-filters': hikeFilters,
  '0038-bulletins': bulletins,
  '0039-forecast-steps': forecastSteps,
  '0040-drawn-walks': drawnWalks,
  '0041-hike-positions': hikePositions,
  '0042-description-parts': descriptionParts,
  '0043-fewer-indexes': fewerIndexes,
  '0044-town-aliases': townAliases,
};
