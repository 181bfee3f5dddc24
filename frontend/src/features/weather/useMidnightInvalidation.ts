import { useQueryClient } from '@tanstack/react-query';
import { getParisDayStart } from '@vadrouille/domain/weather/paris-days';
import { useEffect } from 'react';

import { matchesAnyKey, PLACE_KEYS, WEATHER_KEYS } from '@/services/api/queryKeys';

import { useParisDate } from './useParisDate';

/** The queries whose responses depend on the date. */
const DATED_KEYS = [...PLACE_KEYS, ...WEATHER_KEYS];

/** Invalidates the weather fetched before the last Paris midnight. */
export function useMidnightInvalidation(): void {
  const queryClient = useQueryClient();
  const today = useParisDate();
  useEffect(() => {
    const dayStartMs = getParisDayStart(today).getTime();
    void queryClient.invalidateQueries(
      {
        predicate: (query) =>
          matchesAnyKey(query, DATED_KEYS) &&
          query.state.data !== undefined &&
          query.state.dataUpdatedAt < dayStartMs,
      },
      { cancelRefetch: false },
    );
  }, [queryClient, today]);
}
