import type { UseQueryResult } from '@tanstack/react-query';
import { AREA_ENDPOINTS } from '@vadrouille/domain/api/areas';
import type { AreaGuide } from '@vadrouille/domain/areas/area-guide';
import { type PlaceCategory, placeCategorySchema } from '@vadrouille/domain/places/category';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import { useApiQuery } from '@/services/api/useApiQuery';
import type { Savable } from '@/services/offline/savedReplies';
import { recordTownView } from '@/services/offline/viewedTowns';

/** Reads the guide of the route, which is below `/area/[areaId]` or `/town/[townId]`. */
export function useAreaGuide(): UseQueryResult<Savable<AreaGuide>> {
  const { areaId = '', townId } = useLocalSearchParams<{ areaId?: string; townId?: string }>();
  const endpoint = townId ? AREA_ENDPOINTS.getTownGuide : AREA_ENDPOINTS.getAreaGuide;
  const query = useApiQuery(endpoint, { params: { id: townId ?? areaId } });
  const town = query.data?.town;
  useEffect(() => {
    if (town) recordTownView(town);
  }, [town]);
  return query;
}

/** The selected category is a route parameter, so that it survives a reload. */
export function useCategoryParam(): [
  category: PlaceCategory | undefined,
  selectCategory: (category: PlaceCategory | undefined) => void,
] {
  const category = placeCategorySchema.safeParse(useLocalSearchParams().category).data;
  return [category, (selection): void => router.setParams({ category: selection })];
}
