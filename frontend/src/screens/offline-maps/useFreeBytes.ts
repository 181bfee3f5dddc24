import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useRegionDownloads, useRegions } from '@/services/regions/regionsStore';
import { regionStorage } from '@/services/regions/regionStorage';

/** Returns undefined while the free space is unknown. */
export function useFreeBytes(): number | undefined {
  const regionCount = useRegions().length;
  const downloadCount = useRegionDownloads().length;
  const { data } = useQuery({
    queryKey: ['freeBytes', regionCount, downloadCount],
    queryFn: () => regionStorage.getFreeBytes(),
    placeholderData: keepPreviousData,
    staleTime: 0,
  });
  return Number.isFinite(data) ? data : undefined;
}
