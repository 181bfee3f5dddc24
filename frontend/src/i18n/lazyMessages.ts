import { area } from './areas/area';
import { backup } from './areas/backup';
import { bulletins } from './areas/bulletins';
import { checklists } from './areas/checklists';
import { climate } from './areas/climate';
import { conditions } from './areas/conditions';
import { decisions } from './areas/decisions';
import { departure } from './areas/departure';
import { emergency } from './areas/emergency';
import { explorers } from './areas/explorers';
import { hours } from './areas/hours';
import { legal } from './areas/legal';
import { legalSections } from './areas/legalSections';
import { map } from './areas/map';
import { moderation } from './areas/moderation';
import { openTrack } from './areas/openTrack';
import { placeDetail } from './areas/placeDetail';
import { planning } from './areas/planning';
import { practicalInfo } from './areas/practicalInfo';
import { recording } from './areas/recording';
import { tellSomeone } from './areas/tellSomeone';
import { tides } from './areas/tides';
import { trailSheet } from './areas/trailSheet';
import { tripScreen } from './areas/tripScreen';
import { trips } from './areas/trips';
import { walkImage } from './areas/walkImage';
import { walkPlanning } from './areas/walkPlanning';
import { walks } from './areas/walks';

/** The areas that load with `lazyScreens`. */
export const lazyMessages = {
  area,
  backup,
  bulletins,
  checklists,
  climate,
  conditions,
  decisions,
  departure,
  emergency,
  explorers,
  hours,
  legal,
  legalSections,
  map,
  moderation,
  openTrack,
  placeDetail,
  planning,
  practicalInfo,
  recording,
  tellSomeone,
  tides,
  trailSheet,
  tripScreen,
  trips,
  walkImage,
  walkPlanning,
  walks,
};
