import { useMutation } from '@tanstack/react-query';
import { MAP_ENDPOINTS } from '@vadrouille/domain/api/maps';
import type { StopOrder } from '@vadrouille/domain/trips/stop-order';
import { getTravelDate, sortStops, type Trip, type TripStop } from '@vadrouille/domain/trips/trip';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useRouteErrorText } from '@/features/directions/useRouteErrorText';
import { getFutureDate } from '@/features/trips/fetchLeg';
import { updateTrip } from '@/features/trips/tripsStore';
import { useApi } from '@/services/api/useApi';
import { getPreferences } from '@/services/preferences';
import { showToast } from '@/services/toasts';

/** Exceeds the routing engine's own timeout. */
const ORDER_TIMEOUT_MS = 40_000;

export function OrderButton({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation(['tripScreen', 'common']);
  const api = useApi();
  const describeRouteError = useRouteErrorText();

  function requestOrder(stops: TripStop[]): Promise<StopOrder> {
    const body = {
      stops: stops.map(({ place: { lon, lat } }) => ({ lon, lat })),
      date: getFutureDate(getTravelDate(trip, 0)),
      avoid: getPreferences().routeAvoidances,
    };
    return api.sendRequest(MAP_ENDPOINTS.orderStops, { body, timeoutMs: ORDER_TIMEOUT_MS });
  }

  function applyOrder({ order, legDurationsS }: StopOrder, stops: TripStop[]): void {
    if (legDurationsS.every((durationS) => durationS === null)) {
      return showToast({ tone: 'error', message: t('order.noRoute') });
    }
    if (order.every((stopIndex, index) => stopIndex === index)) {
      return showToast({ message: t('order.unchanged') });
    }
    const previousIds = stops.map(({ place }) => place.id);
    const setOrder = (placeIds: string[]): void =>
      updateTrip(trip.id, (current) => sortStops(current, placeIds));
    setOrder(order.flatMap((stopIndex) => previousIds[stopIndex] ?? []));
    showToast({
      message: t('order.changed'),
      action: { label: t('common:actions.undo'), onPress: () => setOrder(previousIds) },
    });
  }

  const { mutate, isPending } = useMutation({
    mutationFn: requestOrder,
    onSuccess: applyOrder,
    onError: (error) => showToast({ tone: 'error', message: describeRouteError(error, 'car') }),
  });
  return (
    <Button
      variant="secondary"
      icon="alt-route"
      label={t('order.action')}
      loading={isPending}
      onPress={() => mutate(trip.stops)}
    />
  );
}
