import { useTranslation } from 'react-i18next';

import { MANEUVER_ICONS } from '@/features/directions/maneuverIcons';
import { GAP_ICONS, getGapKind } from '@/features/directions/routeGaps';
import { getCompassPoint } from '@/features/location/compassPoint';
import { useFormatters } from '@/i18n/useFormatters';
import type { IconName } from '@/theme/icons';

import { formatTurn } from './session/announcementText';
import type { Guidance } from './session/guidance';

interface Instruction {
  icon: IconName;
  title: string;
  detail: string;
  /** The `title` of a maneuver is a distance, which changes with each fix. */
  kind: 'maneuver' | 'status' | 'alert';
}

export function useInstruction(guidance: Guidance): Instruction {
  const { t } = useTranslation(['navigation', 'directions']);
  const { t: translateGuidance } = useTranslation('guidance');
  const { formatDistance } = useFormatters();
  const { plan, offRoute, nextManeuver, nextTurn } = guidance;
  const { name } = plan.destination;

  if (guidance.hasArrived) {
    const gapKind = plan.kind === 'route' && !guidance.isAtDestination && getGapKind(plan.route);
    if (gapKind) {
      const distance = formatDistance(plan.route.destinationGapM / 1000);
      const detail = t(`directions:destinationGap.${gapKind}`, { distance });
      return { kind: 'status', icon: GAP_ICONS[gapKind], title: t('route.ended'), detail };
    }
    return { kind: 'status', icon: 'sports-score', title: t(`${plan.kind}.arrived`), detail: name };
  }
  if (guidance.isGpsLost) {
    return { kind: 'alert', icon: 'gps-off', title: t('gps.lost'), detail: t('gps.advice') };
  }
  if (!guidance.position) {
    return { kind: 'status', icon: 'gps-not-fixed', title: t('gps.searching'), detail: name };
  }
  if (offRoute) {
    const hasStrayed = offRoute.reason === 'strayed';
    return {
      kind: hasStrayed ? 'alert' : 'status',
      icon: hasStrayed ? 'wrong-location' : 'explore',
      title: t(offRoute.reason === 'track_gap' ? 'trail.gap' : `${plan.kind}.${offRoute.reason}`),
      detail: t(`${plan.kind}.offset`, {
        distance: formatDistance(offRoute.distanceM / 1000),
        direction: t(`compass.${getCompassPoint(offRoute.bearingDeg)}`),
      }),
    };
  }
  if (guidance.isWrongWay) {
    return {
      kind: 'alert',
      icon: 'u-turn-left',
      title: t('wrongWay.title'),
      detail: t('wrongWay.advice'),
    };
  }
  if (guidance.reachedEnd && plan.kind === 'trail') {
    const walked = formatDistance(guidance.walkedDistanceM / 1000);
    return {
      kind: 'status',
      icon: 'flag',
      title: t(`trail.reached.${guidance.reachedEnd}`),
      detail: t('trail.walked', { walked, total: formatDistance(plan.trail.distanceKm) }),
    };
  }
  if (nextTurn) {
    return {
      kind: 'maneuver',
      icon: MANEUVER_ICONS[nextTurn.type],
      title: formatDistance(nextTurn.distanceM / 1000),
      detail: formatTurn(translateGuidance, nextTurn),
    };
  }
  if (guidance.hasTurnedBack) {
    return { kind: 'status', icon: 'hiking', title: t('trail.turnedBack'), detail: name };
  }
  if (nextManeuver) {
    return {
      kind: 'maneuver',
      icon: MANEUVER_ICONS[nextManeuver.maneuver.type],
      title: formatDistance(nextManeuver.distanceM / 1000),
      detail: nextManeuver.maneuver.instruction,
    };
  }
  const icon = plan.kind === 'trail' ? 'hiking' : 'straight';
  return { kind: 'status', icon, title: t(`${plan.kind}.follow`), detail: name };
}
