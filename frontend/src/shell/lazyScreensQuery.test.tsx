import { onlineManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { renderHook, waitFor } from '@testing-library/react-native';

import { LAZY_SCREENS_QUERY, usePrefetchLazyScreens } from './lazyScreensQuery';

it('retries a failed download of the screens on reconnection', async () => {
  const screens = {};
  jest
    .spyOn(LAZY_SCREENS_QUERY, 'queryFn')
    .mockRejectedValueOnce(new Error('Network error'))
    .mockResolvedValue(screens);
  const client = new QueryClient({
    defaultOptions: { queries: { retry: false, gcTime: Infinity } },
  });
  const getState = () => client.getQueryState(LAZY_SCREENS_QUERY.queryKey);
  await renderHook(usePrefetchLazyScreens, {
    wrapper: ({ children }) => (
      <QueryClientProvider client={client}>{children}</QueryClientProvider>
    ),
  });

  await client.fetchQuery({ queryKey: ['places'], queryFn: () => [] });
  await waitFor(() => expect(getState().status).toBe('error'));
  onlineManager.setOnline(false);
  onlineManager.setOnline(true);

  await waitFor(() => expect(getState().data).toBe(screens));
});
