import { MIN_REPORTED_GAP_M } from '@vadrouille/domain/routing/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useFormatters } from '@/i18n/useFormatters';
import type { ReusedRoute } from '@/services/offline/recentRoutes';

interface ReusedRouteNoticeProps extends Pick<ReusedRoute, 'junction'> {
  /** `junction` is then that of the picked point, which says nothing of the user's position. */
  isOriginPicked: boolean;
}

export function ReusedRouteNotice({
  junction: { offsetM, remainingDistanceM },
  isOriginPicked,
}: ReusedRouteNoticeProps): ReactElement {
  const { t } = useTranslation('directions');
  const { formatDistance } = useFormatters();
  const relation = offsetM < MIN_REPORTED_GAP_M ? 'onRoute' : 'nearRoute';
  const junctionText = t(`reused.${isOriginPicked ? 'picked' : 'position'}.${relation}`, {
    offset: formatDistance(offsetM / 1000),
    remaining: formatDistance(remainingDistanceM / 1000),
  });
  return (
    <Banner
      icon="history"
      title={t('reused.title')}
      message={`${t('reused.reason')} ${junctionText}`}
    />
  );
}
