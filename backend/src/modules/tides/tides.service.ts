import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import type { PlaceCategory } from '@vadrouille/domain/places/category';
import { predictTides } from '@vadrouille/domain/tides/predict-tides';
import type { TideModel, TideQuery, TideReport } from '@vadrouille/domain/tides/tide';
import { getCoordinates, type Track } from '@vadrouille/domain/trails/track';
import { getParisDate } from '@vadrouille/domain/weather/paris-days';

import { findTideModel } from '../../geography/tide-stations';
import { decodeTrack } from '../../geography/track-codec';
import { NotFoundError } from '../../http/http-error';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { getPublishedPlace } from '../places/places.service';
import type { PlaceRow } from '../places/places.sql';
import { listTidalWays } from '../routing/tidal-ways.service';
import { findTrackData } from '../trails/trails.service';
import { isOnIslet, locateTidalPassage } from './tidal-passage';

type Dependencies = Pick<ServerDependencies, 'database' | 'storageDirectory'>;

const SHORE_RADIUS_M = 1000;
/** The coastline omits narrow estuaries, and a village is located at its centre. */
const WIDER_RADII_M: Partial<Record<PlaceCategory, number>> = { beach: 2500, village: 2000 };
const PASSAGE_RADIUS_M = 5000;
const TRACK_SAMPLE_COUNT = 200;

/** Lakes and pools lie just behind the dunes. */
const INLAND_WATER_NAME = /(?:^|[^a-zà-ÿ])(?:lac|[ée]tang|plan d.eau|base de loisirs)(?![a-zà-ÿ])/i;
/** The catalogue's description of a bathing site that its register lists as a lake. */
const LAKE_BATHING_TEXT = /^Baignade en plan d.eau/;

function findTrackModel(track: Track): ReturnType<typeof findTideModel> {
  const points = track.flat();
  const step = Math.ceil(points.length / TRACK_SAMPLE_COUNT);
  for (let index = 0; index < points.length; index += step) {
    const model = findTideModel(getCoordinates(points[index]!), SHORE_RADIUS_M);
    if (model) return model;
  }
  return undefined;
}

/** Returns null for a place away from a tidal coast. */
export async function findPlaceTideModel(
  dependencies: Dependencies,
  place: Coordinates &
    Pick<PlaceRow, 'id' | 'name' | 'category' | 'descriptionFr' | 'descriptionEn'>,
): Promise<TideModel | null> {
  const isHike = place.category === 'trail';
  if (place.category === 'lake' || (!isHike && INLAND_WATER_NAME.test(place.name))) return null;
  if (LAKE_BATHING_TEXT.test(place.descriptionFr ?? '')) return null;
  const trackData = isHike ? await findTrackData(dependencies.database, place.id) : undefined;
  return findSiteTideModel(dependencies, place, trackData && decodeTrack(trackData).track);
}

/** Returns null when neither `place` nor `track` is on a tidal coast. */
export async function findSiteTideModel(
  dependencies: Dependencies,
  place: Coordinates & Pick<PlaceRow, 'name' | 'category' | 'descriptionFr' | 'descriptionEn'>,
  track: Track | undefined,
): Promise<TideModel | null> {
  const shoreModel =
    findTideModel(place, WIDER_RADII_M[place.category] ?? SHORE_RADIUS_M) ??
    (track && findTrackModel(track));
  if (!shoreModel && !findTideModel(place, PASSAGE_RADIUS_M)) return null;
  const passage = locateTidalPassage(place, track, await listTidalWays(dependencies));
  const model = (passage && findTideModel(passage, PASSAGE_RADIUS_M)) ?? shoreModel;
  if (!model) return null;
  return { ...model, hasTidalPassage: passage !== undefined, isOnIslet: isOnIslet(place) };
}

export async function getPlaceTides(
  dependencies: Dependencies & Pick<ServerDependencies, 'clock'>,
  placeId: string,
  { from = getParisDate(dependencies.clock.getNow()), days }: TideQuery,
): Promise<TideReport> {
  const place = await getPublishedPlace(dependencies.database, placeId);
  const model = await findPlaceTideModel(dependencies, place);
  if (!model) throw new NotFoundError('tides of place', placeId);
  return predictTides(model, from, days);
}
