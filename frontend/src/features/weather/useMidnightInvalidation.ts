import { useQueryClient } from '@tanstack/react-query';
import { getParisDayStart } from '@vadrouille/domain/weather/paris-days';
import { useEffect } from 'react';

import { useParisDate } from './useParisDate';

/** The first key element of the queries whose responses depend on the date. */
const DATED_QUERY_ROOTS: unknown[] = ['places', 'weather'];

/** Invalidates the weather fetched before the last Paris midnight. */
export function useMidnightInvalidation(): void {
  const queryClient = useQueryClient();
  const today = useParisDate();
  useEffect(() => {
    const dayStartMs = getParisDayStart(today).getTime();
    void queryClient.invalidateQueries(
      {
        predicate: ({ queryKey, state }) =>
          DATED_QUERY_ROOTS.includes(queryKey[0]) &&
          state.data !== undefined &&
          state.dataUpdatedAt < dayStartMs,
      },
      { cancelRefetch: false },
    );
  }, [queryClient, today]);
}
