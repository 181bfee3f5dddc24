import { useMutation } from '@tanstack/react-query';
import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import type { Destination } from '@vadrouille/domain/navigation/navigation-plan';
import type { Route, TravelMode } from '@vadrouille/domain/routing/route';
import { useTranslation } from 'react-i18next';

import { findRoute } from '@/features/directions/findRoute';
import { useRouteErrorText } from '@/features/directions/useRouteErrorText';
import { useNavigationSession } from '@/features/navigation/session/useNavigationSession';
import { useApi } from '@/services/api/useApi';
import { showToast } from '@/services/toasts';

interface ModeChange {
  changeMode: (mode: TravelMode) => void;
  pendingMode?: TravelMode;
}

/** Replaces the active route with one in another mode. A failure or an unmount keeps the route. */
export function useModeChange(from: Coordinates, destination: Destination): ModeChange {
  const { t } = useTranslation('navigation');
  const api = useApi();
  const session = useNavigationSession();
  const describeRouteError = useRouteErrorText();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (mode: TravelMode) => findRoute(api, { from, to: destination }, mode),
  });

  async function startRoute(route: Route): Promise<void> {
    const outcome = await session.startNavigation({ kind: 'route', destination, route });
    if (outcome !== 'started') showToast({ tone: 'error', message: t(`start.${outcome}`) });
  }

  return {
    changeMode: (mode) =>
      mutate(mode, {
        onSuccess: ({ route }) => void startRoute(route),
        onError: (error) => showToast({ tone: 'error', message: describeRouteError(error, mode) }),
      }),
    pendingMode: isPending ? variables : undefined,
  };
}
