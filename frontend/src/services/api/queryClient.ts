import { MutationCache, onlineManager, QueryCache, QueryClient } from '@tanstack/react-query';

import type { CrashReporter } from '../crashReporting/crashReporter';
import { ApiError } from './ApiError';
import { invalidateAfterWrite } from './invalidation';

/** Milliseconds during which a cached response is shown without being fetched again. */
export const STALE_TIME_MS = 5 * 60_000;
/** Automatic retries of a transient failure before the screen shows its error state. */
const MAX_RETRY_COUNT = 1;

function shouldRetryQuery(failureCount: number, error: Error): boolean {
  if (failureCount >= MAX_RETRY_COUNT || !(error instanceof ApiError)) return false;
  if (error.status === null) return error.code === 'network' && onlineManager.isOnline();
  return error.status >= 500;
}

/** Connection failures and error statuses are expected. Anything else is a defect. */
function isDefect(error: Error): boolean {
  if (error instanceof ApiError) return error.status !== null && error.status < 400;
  return onlineManager.isOnline();
}

export function createQueryClient(crashReporter: CrashReporter): QueryClient {
  return new QueryClient({
    mutationCache: new MutationCache({
      onSettled: async (_data, error, _variables, _result, _mutation, context): Promise<void> => {
        const writeKind = context.meta?.writeKind;
        if (!writeKind) return;
        if (!error) await invalidateAfterWrite(context.client, writeKind);
        // The write may have been applied despite the error, or rejected because the data is stale.
        else if (error instanceof ApiError) void invalidateAfterWrite(context.client, writeKind);
      },
    }),
    queryCache: new QueryCache({
      onError: (error: Error): void => {
        if (isDefect(error)) crashReporter.reportError(error);
      },
    }),
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        retry: shouldRetryQuery,
        // The default pauses a query while offline, which would leave a skeleton on screen.
        networkMode: 'always',
        refetchOnReconnect: true,
      },
      mutations: { networkMode: 'always' },
    },
  });
}
