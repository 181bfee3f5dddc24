import { common } from './areas/common';
import { checklists } from './areas/checklists';
import { favorites } from './areas/favorites';
import { photos } from './areas/photos';
import { placeDetail } from './areas/placeDetail';
import { plan } from './areas/plan';

/** Every area of the app. Each key is an i18next namespace. */
export const messages = {
  common,
  checklists,
  favorites,
  photos,
  placeDetail,
  plan,
};
