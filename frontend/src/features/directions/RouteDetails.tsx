import type { Route, RouteWarning } from '@vadrouille/domain/routing/route';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useFormatters } from '@/i18n/useFormatters';
import type { IconName } from '@/theme/icons';

import { MANEUVER_ICONS } from './maneuverIcons';
import { MIN_REPORTED_GAP_M } from './routeGaps';
import { TripSummary } from './TripSummary';

const WARNING_ICONS: Record<RouteWarning, IconName> = {
  demanding_path: 'terrain',
  ferry: 'directions-boat',
  toll: 'toll',
};

export function RouteDetails({ route }: { route: Route }): ReactElement {
  const { t } = useTranslation('directions');
  const { formatDistance, formatElevation } = useFormatters();
  const { mode, gainM, originGapM, destinationGapM } = route;
  return (
    <>
      <TripSummary
        durationS={route.durationS}
        distanceM={route.distanceM}
        detail={gainM ? t('gain', { elevation: formatElevation(gainM) }) : undefined}
      />
      {route.warnings.map((warning) => (
        <Banner
          key={warning}
          tone={warning === 'demanding_path' ? 'danger' : 'info'}
          icon={WARNING_ICONS[warning]}
          message={t(`warnings.${warning}`)}
        />
      ))}
      {route.isDemo && <Banner tone="warning" icon="science" message={t('demo')} />}
      {originGapM >= MIN_REPORTED_GAP_M && (
        <Banner
          icon="trip-origin"
          message={t('originGap', { distance: formatDistance(originGapM / 1000) })}
        />
      )}
      {destinationGapM >= MIN_REPORTED_GAP_M && (
        <Banner
          icon="directions-walk"
          message={t(`destinationGap.${mode}`, {
            distance: formatDistance(destinationGapM / 1000),
          })}
        />
      )}
      <ListGroup title={t('steps')}>
        {route.maneuvers.map(({ type, instruction, distanceM }, index) => (
          <ListRow
            key={index}
            icon={MANEUVER_ICONS[type]}
            label={instruction}
            // `formatDistance` rounds to 10 m.
            description={distanceM >= 5 ? formatDistance(distanceM / 1000) : undefined}
          />
        ))}
      </ListGroup>
    </>
  );
}
