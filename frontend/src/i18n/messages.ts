import { ads } from './areas/ads';
import { auth } from './areas/auth';
import { challenges } from './areas/challenges';
import { checklists } from './areas/checklists';
import { climate } from './areas/climate';
import { common } from './areas/common';
import { community } from './areas/community';
import { dangers } from './areas/dangers';
import { decisions } from './areas/decisions';
import { directions } from './areas/directions';
import { emergency } from './areas/emergency';
import { errors } from './areas/errors';
import { explore } from './areas/explore';
import { explorers } from './areas/explorers';
import { favorites } from './areas/favorites';
import { filters } from './areas/filters';
import { guidance } from './areas/guidance';
import { legal } from './areas/legal';
import type { legalSections } from './areas/legalSections';
import { location } from './areas/location';
import { map } from './areas/map';
import type { moderation } from './areas/moderation';
import { navigation } from './areas/navigation';
import { notifications } from './areas/notifications';
import { offlineMaps } from './areas/offlineMaps';
import { photos } from './areas/photos';
import { placeDetail } from './areas/placeDetail';
import { places } from './areas/places';
import { plan } from './areas/plan';
import { planning } from './areas/planning';
import { practicalInfo } from './areas/practicalInfo';
import { profile } from './areas/profile';
import { replies } from './areas/replies';
import { reports } from './areas/reports';
import { reviews } from './areas/reviews';
import { submissions } from './areas/submissions';
import { trails } from './areas/trails';
import { trailSheet } from './areas/trailSheet';
import { trips } from './areas/trips';
import type { tripScreen } from './areas/tripScreen';
import { uploads } from './areas/uploads';
import { votes } from './areas/votes';
import { weather } from './areas/weather';

/** The areas that are registered with `addLazyMessages`. */
export interface LazyMessages {
  legalSections: typeof legalSections;
  moderation: typeof moderation;
  tripScreen: typeof tripScreen;
}

/** The areas of the main bundle. Each key is an i18next namespace. */
export const messages = {
  common,
  ads,
  auth,
  dangers,
  decisions,
  directions,
  emergency,
  errors,
  explore,
  explorers,
  filters,
  guidance,
  legal,
  location,
  map,
  navigation,
  notifications,
  offlineMaps,
  places,
  challenges,
  checklists,
  climate,
  community,
  favorites,
  photos,
  placeDetail,
  plan,
  planning,
  practicalInfo,
  profile,
  replies,
  reports,
  reviews,
  submissions,
  trails,
  trailSheet,
  trips,
  uploads,
  votes,
  weather,
};
