import { MIN_REPORTED_GAP_M } from '@vadrouille/domain/routing/limits';
import type { Route } from '@vadrouille/domain/routing/route';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { MANEUVER_ICONS } from '@/features/directions/maneuverIcons';
import { GAP_ICONS, getGapKind } from '@/features/directions/routeGaps';
import { WARNING_STYLES } from '@/features/directions/routeWarnings';
import { TripSummary } from '@/features/directions/TripSummary';
import { TidalPassageBanner } from '@/features/tides/TidalPassageBanner';
import { useFormatters } from '@/i18n/useFormatters';

interface RouteDetailsProps {
  route: Route;
  /** Shown after the route's own warnings, which matter more. */
  notices: ReactElement;
}

export function RouteDetails({ route, notices }: RouteDetailsProps): ReactElement {
  const { t } = useTranslation('directions');
  const { formatDistance, formatElevation } = useFormatters();
  const { gainM, originGapM, destinationGapM } = route;
  const gapKind = getGapKind(route);
  return (
    <>
      <TripSummary
        durationS={route.durationS}
        distanceM={route.distanceM}
        detail={gainM ? t('gain', { elevation: formatElevation(gainM) }) : undefined}
      />
      {route.warnings.map((warning) =>
        warning === 'tidal' ? (
          <TidalPassageBanner key={warning} route={route} />
        ) : (
          <Banner key={warning} {...WARNING_STYLES[warning]} message={t(`warnings.${warning}`)} />
        ),
      )}
      {route.avoidsClosure && <Banner icon="alt-route" message={t('detour')} />}
      {route.isDemo && <Banner tone="warning" icon="science" message={t('demo')} />}
      {originGapM >= MIN_REPORTED_GAP_M && (
        <Banner
          icon="trip-origin"
          message={t('originGap', { distance: formatDistance(originGapM / 1000) })}
        />
      )}
      {gapKind && (
        <Banner
          tone={route.destinationObstacle ? 'warning' : 'info'}
          icon={GAP_ICONS[gapKind]}
          message={t(`destinationGap.${gapKind}`, {
            distance: formatDistance(destinationGapM / 1000),
          })}
        />
      )}
      {notices}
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
