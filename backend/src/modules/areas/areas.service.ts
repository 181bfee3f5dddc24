import type { AreaGuide } from '@vadrouille/domain/areas/area-guide';
import type { AreaList } from '@vadrouille/domain/areas/area-reference';
import { findArea } from '@vadrouille/domain/areas/area-table';
import {
  createAreaGuide,
  createGuideFilter,
  type GuideSubject,
} from '@vadrouille/domain/areas/create-area-guide';
import { listPlaceAreaReferences } from '@vadrouille/domain/areas/related-areas';
import { AREA_SUGGESTION_COUNT, suggestAreas } from '@vadrouille/domain/areas/suggest-areas';
import { splitSearchWords } from '@vadrouille/domain/search/normalize-search-text';
import { getParisDate } from '@vadrouille/domain/weather/paris-days';

import { NotFoundError } from '../../http/http-error';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { listPlaceSummaries } from '../places/place-summaries.service';
import { createPlaceCriteria } from '../places/place-conditions.sql';
import { getPublishedPlace } from '../places/places.service';
import { listMatchingTowns } from '../towns/towns.service';
import { findTown, listGuideCandidates, listNearTowns } from './areas.repository';

type Dependencies = Pick<ServerDependencies, 'database' | 'clock'>;

async function readGuide(
  { database, clock }: Dependencies,
  subject: GuideSubject,
): Promise<AreaGuide> {
  const today = getParisDate(clock.getNow());
  const criteria = createPlaceCriteria(createGuideFilter(subject), today);
  return createAreaGuide(subject, await listGuideCandidates(database, criteria), (placeIds) =>
    listPlaceSummaries(database, placeIds, { today, origin: subject.town }),
  );
}

export async function getAreaGuide(dependencies: Dependencies, id: string): Promise<AreaGuide> {
  const area = findArea(id);
  if (!area) throw new NotFoundError('area', id);
  return readGuide(dependencies, { area });
}

export async function getTownGuide(dependencies: Dependencies, id: string): Promise<AreaGuide> {
  const town = await findTown(dependencies.database, Number(id));
  if (!town) throw new NotFoundError('town', id);
  return readGuide(dependencies, { town });
}

export async function listAreaSuggestions(
  { database }: Dependencies,
  text: string,
): Promise<AreaList> {
  const words = splitSearchWords(text);
  const towns = await listMatchingTowns(database, { words, rowCount: AREA_SUGGESTION_COUNT });
  return { items: suggestAreas(text, towns) };
}

export async function listPlaceAreas(
  { database }: Dependencies,
  placeId: string,
): Promise<AreaList> {
  const place = await getPublishedPlace(database, placeId);
  return { items: listPlaceAreaReferences(place, await listNearTowns(database, place)) };
}
