import { computeCircleBoundingBox } from '@vadrouille/domain/geo/circle';
import type { Coordinates } from '@vadrouille/domain/geo/coordinates';

import {
  type AdministrativeAreas,
  createGeography,
  type Geography,
} from '../../geography/create-geography';
import { OFFSHORE_MAX_DISTANCE_M } from '../../geography/find-outlined-commune';
import { METROPOLITAN_BBOX } from '../../geography/is-in-france';
import type { Database } from '../../infrastructure/database/database';
import { listCommuneOutlines, listCommunes } from './communes.repository';
import {
  listBoundaries,
  listGazetteerEntries,
  listNearestLocalities,
  listPopulatedEntries,
} from './gazetteer.repository';
import { selectTowns } from './select-towns';
import { replaceTowns } from './towns.repository';

export { saveCommunes } from './communes.repository';
export {
  hasGazetteer,
  listLocalityNames,
  listNearestLocalities,
  saveBoundaries,
  saveGazetteerEntries,
} from './gazetteer.repository';

/** Enough gazetteer entries around a position to include the communes of its nearest hamlets. */
const LOCAL_GAZETTEER_SIZE = 500;

/** Loads every gazetteer entry and boundary. */
export async function loadGeography(database: Database): Promise<Geography> {
  return createGeography({
    gazetteer: await listGazetteerEntries(database),
    departments: await listBoundaries(database, 'department'),
    regions: await listBoundaries(database, 'region'),
    communeOutlines: await listCommuneOutlines(database, METROPOLITAN_BBOX),
  });
}

export async function findAdministrativeAreas(
  database: Database,
  position: Coordinates,
): Promise<AdministrativeAreas> {
  const gazetteer = await listNearestLocalities(database, position, LOCAL_GAZETTEER_SIZE);
  const departmentCodes = new Set(gazetteer.flatMap(({ departmentCode }) => departmentCode ?? []));
  const departments = await listBoundaries(database, 'department', [...departmentCodes]);
  const bbox = computeCircleBoundingBox(position, OFFSHORE_MAX_DISTANCE_M);
  const communeOutlines = await listCommuneOutlines(database, bbox);
  return createGeography({ gazetteer, departments, regions: [], communeOutlines }).findAreas(
    position,
  );
}

/** Derives the searchable towns from the gazetteer and the communes. */
export async function refreshTowns(database: Database): Promise<void> {
  const towns = selectTowns(await listPopulatedEntries(database), await listCommunes(database));
  await replaceTowns(database, towns);
}
