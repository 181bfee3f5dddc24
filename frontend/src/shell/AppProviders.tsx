import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useState } from 'react';

import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { createApiClient } from '@/services/api/apiClient';
import { createQueryClient } from '@/services/api/queryClient';
import { ApiContext } from '@/services/api/useApi';
import { addOfflineFallback } from '@/services/offline/addOfflineFallback';
import { type AppServices, ServicesContext } from '@/services/ServicesContext';

import { addWalkReplies } from './addWalkReplies';
import { PreferencesProvider } from './PreferencesProvider';

interface AppProvidersProps {
  services: AppServices;
  children: ReactNode;
}

/** Wraps the router, so that the error boundary has the theme, language and services too. */
export function AppProviders({ services, children }: AppProvidersProps): ReactElement {
  const [apiClient] = useState(() =>
    addWalkReplies(addOfflineFallback(createApiClient(services.apiUrl))),
  );
  const [queryClient] = useState(() => createQueryClient(services.crashReporter));
  return (
    <ServicesContext value={services}>
      <ApiContext value={apiClient}>
        <QueryClientProvider client={queryClient}>
          <PreferencesProvider>
            <DoubleTapGuard>{children}</DoubleTapGuard>
          </PreferencesProvider>
        </QueryClientProvider>
      </ApiContext>
    </ServicesContext>
  );
}
