import {
  type SkipToken,
  skipToken,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Endpoint } from '@vadrouille/domain/api/endpoint';

import type {
  OptionsParameter,
  Reply,
  UntypedRequest,
  UntypedSender,
  UrlArguments,
} from './apiClient';
import { getQueryKey } from './queryKeys';
import { useApi } from './useApi';

type ApiQueryOptions<Entry, Data> = Partial<
  Omit<UseQueryOptions<Reply<Entry>, Error, Data>, 'queryFn'>
> &
  Pick<UntypedRequest, 'token' | 'userId'>;

/**
 * Reads an entry of the endpoint table. The other options are those of `useQuery`. `skipToken` as
 * `query` disables it until a required parameter is known. `userId` is also part of the key.
 */
export function useApiQuery<Entry extends Endpoint, Data = Reply<Entry>>(
  endpoint: Entry,
  ...options: OptionsParameter<UrlArguments<Entry, SkipToken> & ApiQueryOptions<Entry, Data>>
): UseQueryResult<NoInfer<Data>>;
export function useApiQuery(endpoint: Endpoint, options: object = {}): UseQueryResult {
  const { params, query, token, userId, ...queryOptions }: UntypedRequest = options;
  const sendRequest = useApi().sendRequest as UntypedSender;
  return useQuery({
    queryKey: getQueryKey(endpoint, { params, query, userId } as object),
    queryFn:
      (query as unknown) === skipToken
        ? skipToken
        : ({ signal }) => sendRequest(endpoint, { params, query, token, userId, signal }),
    ...queryOptions,
  });
}
