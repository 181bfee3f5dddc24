import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { MAP_ENDPOINTS } from '@vadrouille/domain/api/maps';
import { PLACE_ENDPOINTS } from '@vadrouille/domain/api/places';
import type { BoundingBox } from '@vadrouille/domain/geo/coordinates';
import type { ArchiveEstimate } from '@vadrouille/domain/offline/archive';
import { MAX_REGION_BYTES } from '@vadrouille/domain/offline/limits';
import type { PlaceSummary } from '@vadrouille/domain/places/place';
import { useTranslation } from 'react-i18next';

import type { Action } from '@/components/ui/action';
import { showRegionList } from '@/features/offline-maps/regionNavigation';
import { useRegionText } from '@/features/offline-maps/useRegionText';
import { useErrorText } from '@/i18n/useErrorText';
import { getQueryKey } from '@/services/api/queryKeys';
import { useApi } from '@/services/api/useApi';
import { useApiQuery } from '@/services/api/useApiQuery';
import { fetchArchiveEstimate } from '@/services/regions/archiveRequests';
import { computeRequiredBytes } from '@/services/regions/freeSpace';
import { findRegionValidationError } from '@/services/regions/regionActions';
import { waitForDelay } from '@/services/waitForDelay';

import { useFreeBytes } from './useFreeBytes';

/** A move of the map within this delay cancels the estimate, which is costly for the server. */
const DEBOUNCE_DELAY_MS = 400;
/** The most popular places of an area decide its name. */
const NAME_SAMPLE_SIZE = 20;

interface AreaPreview {
  estimate?: ArchiveEstimate;
  suggestedName: string;
  isTooLarge: boolean;
  /** Why the area cannot be downloaded. */
  problem?: { message: string; action?: Action };
}

function findMostFrequentCommune(places: PlaceSummary[]): string | undefined {
  const counts = new Map<string, number>();
  for (const { commune } of places) {
    if (commune) counts.set(commune, (counts.get(commune) ?? 0) + 1);
  }
  return [...counts].sort((first, second) => second[1] - first[1])[0]?.[0];
}

export function useAreaPreview(bbox: BoundingBox | undefined): AreaPreview {
  const { t } = useTranslation(['offlineMaps', 'common']);
  const api = useApi();
  const { describeError } = useErrorText();
  const { formatSize, describeRegionError } = useRegionText();
  const freeBytes = useFreeBytes() ?? Infinity;
  const validationError = bbox && findRegionValidationError(bbox);

  const {
    data: estimate,
    error,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: [...getQueryKey(MAP_ENDPOINTS.estimateArchive), bbox],
    queryFn:
      bbox && !validationError
        ? async ({ signal }): Promise<ArchiveEstimate> => {
            await waitForDelay(DEBOUNCE_DELAY_MS, signal);
            return fetchArchiveEstimate(bbox, { api, signal });
          }
        : skipToken,
  });

  const { data: placePage } = useApiQuery(PLACE_ENDPOINTS.searchPlaces, {
    query: { bbox: bbox?.join(), limit: NAME_SAMPLE_SIZE },
    enabled: bbox !== undefined && !validationError,
    placeholderData: keepPreviousData,
  });

  const isTooLarge = validationError
    ? validationError === 'region_too_large'
    : estimate?.isTooLarge === true;

  function findProblem(): AreaPreview['problem'] {
    const manageAction = { label: t('manage'), onPress: showRegionList };
    if (isTooLarge) {
      return { message: t('new.tooLarge', { maxSize: formatSize(MAX_REGION_BYTES) }) };
    }
    if (validationError) {
      const action = validationError === 'limit_reached' ? manageAction : undefined;
      return { message: describeRegionError(validationError), action };
    }
    if (!estimate) {
      if (!error || isFetching) return undefined;
      const action = { label: t('common:actions.retry'), onPress: (): void => void refetch() };
      return { message: describeError(error), action };
    }
    const requiredBytes = computeRequiredBytes(estimate.sizeBytes);
    if (requiredBytes <= freeBytes) return undefined;
    const sizes = { required: formatSize(requiredBytes), free: formatSize(freeBytes) };
    return { message: t('new.insufficientSpace', sizes), action: manageAction };
  }

  return {
    estimate,
    isTooLarge,
    suggestedName: findMostFrequentCommune(placePage?.items ?? []) ?? t('new.defaultName'),
    problem: findProblem(),
  };
}
