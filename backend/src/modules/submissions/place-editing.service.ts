import type { PlaceFields } from '@vadrouille/domain/submissions/submission';

import { type AdministrativeAreas, createGeography } from '../../geography/create-geography';
import { isInFrance } from '../../geography/is-in-france';
import { InvalidInputError, NotFoundError } from '../../http/http-error';
import { listBoundaries } from '../../importers/boundaries/boundaries.repository';
import type { Database } from '../../infrastructure/database/database';
import { listNearestLocalities } from '../elevation/elevation.repository';
import { findPlaceElevation, type PlaceSite } from '../elevation/elevation.service';
import type { PlaceElevation } from '../elevation/select-place-elevation';
import { refreshMarketSchedules } from '../places/derived-columns.service';
import { indexPlaces } from '../places/search-index.repository';
import { findTrackData } from '../trails/trails.repository';
import { refreshPlaceWeather } from '../weather/place-weather.service';
import { lockPlace, updatePlace } from './place-editing.repository';

/** Enough gazetteer entries around a position to include the communes of its nearest hamlets. */
const LOCAL_GAZETTEER_SIZE = 500;

/** Returns the columns that follow from the position of a place. Outside France is a 422. */
export async function locatePlace(
  database: Database,
  site: PlaceSite,
): Promise<AdministrativeAreas & PlaceElevation> {
  if (!isInFrance(site)) {
    throw new InvalidInputError('lat and lon must be in metropolitan France', {
      lat: 'outside_france',
      lon: 'outside_france',
    });
  }
  const gazetteer = await listNearestLocalities(database, site, LOCAL_GAZETTEER_SIZE);
  const departmentCodes = new Set(gazetteer.flatMap(({ departmentCode }) => departmentCode ?? []));
  const geography = createGeography({
    gazetteer,
    departments: await listBoundaries(database, 'department', [...departmentCodes]),
    regions: [],
  });
  return { ...geography.findAreas(site), ...(await findPlaceElevation(database, site)) };
}

/** Rebuilds what searches need of a place. Call it after inserting or editing one. */
export async function refreshSearchData(transaction: Database, placeId: string): Promise<void> {
  await indexPlaces(transaction, [placeId]);
  await refreshMarketSchedules(transaction, [placeId]);
  await refreshPlaceWeather(transaction, [placeId]);
}

/** `description` replaces the French text, or the English one when that is the only text. */
export async function editPlace(
  transaction: Database,
  placeId: string,
  changes: Partial<PlaceFields>,
): Promise<void> {
  const place = await lockPlace(transaction, placeId);
  if (!place) throw new NotFoundError('place', placeId);
  const {
    name,
    description,
    category = place.category,
    lat = place.lat,
    lon = place.lon,
  } = changes;
  const site = { category, lat, lon };
  const hasMoved = lat !== place.lat || lon !== place.lon;
  const trackData = hasMoved ? await findTrackData(transaction, placeId) : undefined;
  const descriptionColumn =
    place.descriptionEn && !place.descriptionFr ? 'descriptionEn' : 'descriptionFr';
  await updatePlace(transaction, placeId, {
    name,
    ...site,
    ...(hasMoved && (await locatePlace(transaction, { ...site, trackData }))),
    ...(description !== undefined && { [descriptionColumn]: description || null }),
  });
  await refreshSearchData(transaction, placeId);
}
