import { common } from './areas/common';
import { ads } from './areas/ads';
import { dangers } from './areas/dangers';
import { directions } from './areas/directions';
import { emergency } from './areas/emergency';
import { navigation } from './areas/navigation';
import { errors } from './areas/errors';
import { explore } from './areas/explore';
import { explorers } from './areas/explorers';
import { filters } from './areas/filters';
import { guidance } from './areas/guidance';
import { legal } from './areas/legal';
import type { legalSections } from './areas/legalSections';
import { location } from './areas/location';
import { map } from './areas/map';
import { places } from './areas/places';
import { practicalInfo } from './areas/practicalInfo';
import { profile } from './areas/profile';
import { auth } from './areas/auth';
import { challenges } from './areas/challenges';
import { checklists } from './areas/checklists';
import { climate } from './areas/climate';
import { favorites } from './areas/favorites';
import { moderation } from './areas/moderation';
import { notifications } from './areas/notifications';
import { offlineMaps } from './areas/offlineMaps';
import { photos } from './areas/photos';
import { placeDetail } from './areas/placeDetail';
import { community } from './areas/community';
import { replies } from './areas/replies';
import { reports } from './areas/reports';
import { reviews } from './areas/reviews';
import { votes } from './areas/votes';
import { submissions } from './areas/submissions';
import { trails } from './areas/trails';
import { trips } from './areas/trips';
import { uploads } from './areas/uploads';
import { weather } from './areas/weather';
import { plan } from './areas/plan';
import { planning } from './areas/planning';

/** The areas that are registered with `addLazyMessages`. */
export interface LazyMessages {
  legalSections: typeof legalSections;
}

/** The areas of the main bundle. Each key is an i18next namespace. */
export const messages = {
  common,
  ads,
  auth,
  dangers,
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
  moderation,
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
  trips,
  uploads,
  votes,
  weather,
};
