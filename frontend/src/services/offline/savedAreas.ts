import { isInArea } from '@vadrouille/domain/areas/area';
import type { AreaGuide } from '@vadrouille/domain/areas/area-guide';
import type { AreaList } from '@vadrouille/domain/areas/area-reference';
import { findArea } from '@vadrouille/domain/areas/area-table';
import {
  createAreaGuide,
  createGuideFilter,
  type GuideSubject,
} from '@vadrouille/domain/areas/create-area-guide';
import { listPlaceAreaReferences } from '@vadrouille/domain/areas/related-areas';
import { suggestAreas } from '@vadrouille/domain/areas/suggest-areas';
import type { PlaceEntry } from '@vadrouille/domain/offline/archive-format';
import { searchIndexedPlaces } from '@vadrouille/domain/offline/place-search';
import { findNameMatch } from '@vadrouille/domain/search/find-name-match';

import { getParisToday } from '../getParisToday';
import { registerSavedImage } from './savedImages';
import { isInSavedRegion, listSavedPlaces } from './savedPlaces';
import { listViewedTowns } from './viewedTowns';

type SavedGuide = AreaGuide & { isSaved: true };

/** The user has opened these towns, so they precede every area. */
const VIEWED_TOWN_SORT_KEY = Number.MAX_SAFE_INTEGER;

async function readSavedGuide(subject: GuideSubject): Promise<SavedGuide | null> {
  const savedPlaces = await listSavedPlaces();
  const summaries = searchIndexedPlaces(savedPlaces, createGuideFilter(subject), getParisToday());
  if (summaries.length === 0) return null;
  const summaryIds = new Set(summaries.map(({ id }) => id));
  const candidates = savedPlaces.filter(({ id }) => summaryIds.has(id));
  const guide = await createAreaGuide(subject, candidates, async (placeIds) => {
    const places = summaries.filter(({ id }) => placeIds.includes(id));
    await Promise.all(places.map(({ id, thumbnailUrl }) => registerSavedImage(id, thumbnailUrl)));
    return places;
  });
  return { ...guide, isSaved: true };
}

export async function readSavedAreaGuide(areaId: string): Promise<SavedGuide | null> {
  const area = findArea(areaId);
  return area ? readSavedGuide({ area }) : null;
}

export async function readSavedTownGuide(townId: string): Promise<SavedGuide | null> {
  const town = listViewedTowns().find(({ id }) => String(id) === townId);
  return town ? readSavedGuide({ town }) : null;
}

/** Suggests only the areas and towns whose page has saved places. */
export async function readSavedSuggestions(text: string): Promise<AreaList> {
  const places = await listSavedPlaces();
  const towns = listViewedTowns()
    .filter((town) => isInSavedRegion(town) && findNameMatch(town.name, text) >= 0)
    .map((town) => ({ ...town, sortKey: VIEWED_TOWN_SORT_KEY }));
  return {
    items: suggestAreas(text, towns, (area) => places.some((place) => isInArea(place, area))),
  };
}

export function readSavedPlaceAreas({ place }: PlaceEntry): AreaList {
  return { items: listPlaceAreaReferences(place, listViewedTowns()) };
}
