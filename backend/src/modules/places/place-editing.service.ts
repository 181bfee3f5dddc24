import type { Decision } from '@vadrouille/domain/moderation/decision';
import type { PlaceEdit } from '@vadrouille/domain/moderation/edits';

import type { AdministrativeAreas } from '../../geography/create-geography';
import { isInFrance } from '../../geography/is-in-france';
import { InvalidInputError, NotFoundError } from '../../http/http-error';
import type { Database } from '../../infrastructure/database/database';
import { findPlaceElevation, type PlaceSite } from '../elevation/elevation.service';
import type { PlaceElevation } from '../elevation/select-place-elevation';
import { findAdministrativeAreas } from '../towns/gazetteer.service';
import { listPlaceSites } from './derived-columns.repository';
import { refreshSchedules, refreshStationProximity } from './derived-columns.service';
import { recomposeDescription } from './descriptions/recompose-description';
import { addPlaceOverrides } from './imported-places.repository';
import { lockPlace, updatePlace } from './place-editing.repository';
import { refreshPlaceWeather } from './place-weather.service';
import { OVERRIDE_COLUMN_GROUPS } from './places.tables';
import { indexPlaces } from './search-index.repository';

export {
  deletePlaces,
  insertPendingPlace,
  lockPlace,
  replacePlaceStatus,
  saveTrailSummaries,
} from './place-editing.repository';

/** Returns the columns that follow from the position of a place. Outside France is a 422. */
export async function locatePlace(
  database: Database,
  site: PlaceSite,
): Promise<AdministrativeAreas & PlaceElevation> {
  if (!isInFrance(site)) {
    throw new InvalidInputError(`site (${site.lon},${site.lat}) is outside metropolitan France`, {
      lat: 'outside_france',
      lon: 'outside_france',
    });
  }
  const areas = await findAdministrativeAreas(database, site);
  return { ...areas, ...(await findPlaceElevation(database, site)) };
}

/** Rebuilds the search data of a place. Call it after inserting or editing one. */
export async function refreshSearchData(transaction: Database, placeId: string): Promise<void> {
  await indexPlaces(transaction, [placeId]);
  await refreshSchedules(transaction, [placeId]);
  await refreshStationProximity(transaction, placeId);
  await refreshPlaceWeather(transaction, [placeId]);
}

/**
 * Returns the previous values of the changed columns, whose new values override those of later
 * imports. `description` replaces the French text, or the English one when that is the only text.
 */
export async function editPlace(
  transaction: Database,
  placeId: string,
  changes: Omit<PlaceEdit, 'reason'>,
): Promise<Decision['previousValues']> {
  const place = await lockPlace(transaction, placeId);
  if (!place) throw new NotFoundError('place', placeId);
  const {
    name,
    access,
    description,
    descriptionEn,
    category = place.category,
    lat = place.lat,
    lon = place.lon,
  } = changes;
  const site = { category, lat, lon };
  const hasMoved = lat !== place.lat || lon !== place.lon;
  const [storedSite] = hasMoved ? await listPlaceSites(transaction, [placeId]) : [];
  const trackData = storedSite?.trackData;
  const descriptionColumn =
    place.descriptionEn && !place.descriptionFr ? 'descriptionEn' : 'descriptionFr';
  await updatePlace(transaction, placeId, {
    name,
    access,
    ...site,
    ...(hasMoved && (await locatePlace(transaction, { ...site, trackData }))),
    ...(description !== undefined && { [descriptionColumn]: description || null }),
    ...(descriptionEn !== undefined && { descriptionEn: descriptionEn || null }),
  });

  const editedPlace = (await lockPlace(transaction, placeId))!;
  const changedColumns = OVERRIDE_COLUMN_GROUPS.filter((group) =>
    group.some((column) => editedPlace[column] !== place[column]),
  ).flat();
  const pickChangedColumns = (row: typeof place): Decision['previousValues'] =>
    Object.fromEntries(changedColumns.map((column) => [column, row[column]]));
  await addPlaceOverrides(transaction, placeId, pickChangedColumns(editedPlace));
  await recomposeDescription(transaction, editedPlace, place);
  await refreshSearchData(transaction, placeId);
  return pickChangedColumns(place);
}
