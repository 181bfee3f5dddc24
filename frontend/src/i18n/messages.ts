import { ads } from './areas/ads';
import { alerts } from './areas/alerts';
import { auth } from './areas/auth';
import { challenges } from './areas/challenges';
import { common } from './areas/common';
import { community } from './areas/community';
import { dangers } from './areas/dangers';
import { directions } from './areas/directions';
import { errors } from './areas/errors';
import { explore } from './areas/explore';
import { favorites } from './areas/favorites';
import { filters } from './areas/filters';
import { guidance } from './areas/guidance';
import { location } from './areas/location';
import { navigation } from './areas/navigation';
import { notifications } from './areas/notifications';
import { offlineMaps } from './areas/offlineMaps';
import { photos } from './areas/photos';
import { places } from './areas/places';
import { plan } from './areas/plan';
import { profile } from './areas/profile';
import { replies } from './areas/replies';
import { reports } from './areas/reports';
import { reviews } from './areas/reviews';
import { search } from './areas/search';
import { submissions } from './areas/submissions';
import { trails } from './areas/trails';
import { uploads } from './areas/uploads';
import { votes } from './areas/votes';
import { weather } from './areas/weather';

/** The areas that Explore and the shell use. Each key is an i18next namespace. */
export const messages = {
  ads,
  alerts,
  auth,
  challenges,
  common,
  community,
  dangers,
  directions,
  errors,
  explore,
  favorites,
  filters,
  guidance,
  location,
  navigation,
  notifications,
  offlineMaps,
  photos,
  places,
  plan,
  profile,
  replies,
  reports,
  reviews,
  search,
  submissions,
  trails,
  uploads,
  votes,
  weather,
};
