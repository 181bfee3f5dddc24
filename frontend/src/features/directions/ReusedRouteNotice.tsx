import type { RouteJunction } from '@vadrouille/domain/offline/route-reuse';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useFormatters } from '@/i18n/useFormatters';

import { MIN_REPORTED_GAP_M } from './routeGaps';

export function ReusedRouteNotice({ offsetM, remainingDistanceM }: RouteJunction): ReactElement {
  const { t } = useTranslation('directions');
  const { formatDistance } = useFormatters();
  return (
    <Banner
      icon="history"
      title={t('reused.title')}
      message={t(offsetM < MIN_REPORTED_GAP_M ? 'reused.onRoute' : 'reused.nearRoute', {
        offset: formatDistance(offsetM / 1000),
        remaining: formatDistance(remainingDistanceM / 1000),
      })}
    />
  );
}
