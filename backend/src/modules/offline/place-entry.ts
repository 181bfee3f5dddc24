import { PAGE_LIMIT_MAX } from '@vadrouille/domain/http/pagination';
import { type PlaceEntry, placeEntrySchema } from '@vadrouille/domain/offline/archive-format';
import { createSavedHours } from '@vadrouille/domain/offline/saved-hours';
import { WEATHER_DAY_COUNT } from '@vadrouille/domain/weather/weather';

import { getPhotoKey } from '../../infrastructure/images/photo-files';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { listNearbyAmenities } from '../amenities/amenities.service';
import { getBulletinReport } from '../bulletins/bulletins.service';
import { convertPhotoRow, findPublicPhoto } from '../photos/photos.service';
import { getPlace } from '../places/places.service';
import { findPlaceTideModel } from '../tides/tides.service';
import { listPlaceHikes } from '../trails/trail-discovery.service';
import { getTrailHours } from '../trails/trail-hours.service';
import {
  getHighestPointWeather,
  getTrail,
  getTrailAmenities,
  listTrailPlaces,
} from '../trails/trails.service';
import { getPlaceClimate, getPlaceHours, getPlaceWeather } from '../weather/weather.service';
import type { RegionPlaceRow } from './region-places.repository';

const WEEK_QUERY = { days: WEATHER_DAY_COUNT };

/** Reads a place as a visitor gets it. `archivedPlaceIds` limits the places along its trail. */
export async function readPlaceEntry(
  dependencies: ServerDependencies,
  { id, coverPhotoId }: RegionPlaceRow,
  archivedPlaceIds: ReadonlySet<string>,
): Promise<{ entry: PlaceEntry; thumbnail: Buffer | null }> {
  const { database, objectStorage, clock } = dependencies;
  const place = await getPlace(dependencies, id);
  const photoRow = coverPhotoId ? await findPublicPhoto(database, coverPhotoId) : undefined;
  const thumbnail = photoRow
    ? await objectStorage.getObject(getPhotoKey(photoRow.id, 'thumbnail'))
    : null;
  const coverPhoto = photoRow && thumbnail ? convertPhotoRow(dependencies, photoRow) : null;
  const trail = place.trail ? await getTrail(dependencies, id) : null;
  const trailPlaces = trail ? (await listTrailPlaces(dependencies, id)).items : [];
  const hikes = trail ? [] : (await listPlaceHikes(dependencies, id)).items;

  // As in a reply, parsing drops the columns that the schemas omit.
  const entry = placeEntrySchema.parse({
    place: { ...place, thumbnailUrl: coverPhoto?.thumbnailUrl ?? null },
    coverPhoto,
    climate: await getPlaceClimate(dependencies, id),
    weather: await getPlaceWeather(dependencies, id),
    weatherFetchedAt: clock.getNow().toISOString(),
    savedHours: createSavedHours(
      await getPlaceHours(dependencies, id, WEEK_QUERY),
      trail ? await getTrailHours(dependencies, id, WEEK_QUERY) : undefined,
    ),
    bulletinReport: await getBulletinReport(dependencies, id),
    tideModel: await findPlaceTideModel(dependencies, place),
    trail,
    highestPointWeather: trail?.highestPoint
      ? await getHighestPointWeather(dependencies, id)
      : null,
    trailPlaces: trailPlaces.filter((trailPlace) => archivedPlaceIds.has(trailPlace.id)),
    amenities: (await listNearbyAmenities(database, place, { limit: PAGE_LIMIT_MAX })).items,
    trailAmenities: trail ? await getTrailAmenities(dependencies, id) : undefined,
    hikeIds: hikes.map((hike) => hike.id).filter((hikeId) => archivedPlaceIds.has(hikeId)),
  } satisfies PlaceEntry);
  return { entry, thumbnail };
}
