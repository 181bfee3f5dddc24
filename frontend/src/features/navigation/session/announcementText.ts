import { DANGER_REACHED_M } from '@vadrouille/domain/dangers/limits';
import { LANGUAGE_TAGS, type Locale } from '@vadrouille/domain/i18n/locale';
import type { Announcement } from '@vadrouille/domain/navigation/announcements';
import type { NavigationPlan } from '@vadrouille/domain/navigation/navigation-plan';
import { OFF_ROUTE_THRESHOLD_M } from '@vadrouille/domain/navigation/thresholds';
import type { NextTurn } from '@vadrouille/domain/navigation/trail-cues';
import { convertKmToMiles, convertMetersToFeet } from '@vadrouille/domain/units/conversions';
import type { UnitSystem } from '@vadrouille/domain/units/unit-system';
import type { TFunction } from 'i18next';

import { i18n } from '@/i18n/i18n';

/** A nearer turn (m) is spoken without its distance. */
const IMMEDIATE_TURN_M = 20;

type SpokenUnit = 'meter' | 'kilometer' | 'foot' | 'mile';

/** Rounds more coarsely than the screen does, since the distance changes while it is spoken. */
function roundDistance(distanceM: number, units: UnitSystem): [count: number, unit: SpokenUnit] {
  const isMetric = units === 'metric';
  const shortDistance = isMetric ? distanceM : convertMetersToFeet(distanceM);
  const step = shortDistance < 100 ? 10 : 50;
  const shortCount = Math.round(shortDistance / step) * step;
  if (shortCount < 1000) return [shortCount, isMetric ? 'meter' : 'foot'];
  const longDistance = isMetric ? distanceM / 1000 : convertKmToMiles(distanceM / 1000);
  return [Number(longDistance.toFixed(longDistance < 10 ? 1 : 0)), isMetric ? 'kilometer' : 'mile'];
}

function lowercaseInitial(text: string): string {
  return text.charAt(0).toLowerCase() + text.slice(1);
}

/** Words a turn of a trail, without its distance or a full stop. */
export function formatTurn(t: TFunction<'guidance'>, turn: NextTurn): string {
  const { type, wayName, followingType } = turn;
  const action = t(`turns.${type}`);
  if (followingType) {
    return t('turnSequence', { action, next: lowercaseInitial(t(`turns.${followingType}`)) });
  }
  return wayName ? t('turnOnto', { action, wayName }) : action;
}

export function formatAnnouncement(
  announcement: Announcement,
  plan: NavigationPlan,
  locale: Locale,
  units: UnitSystem,
): string {
  const t = i18n.getFixedT(locale, 'guidance');

  function formatDistance(distanceM: number): string {
    const [count, unit] = roundDistance(distanceM, units);
    return t(`units.${unit}`, { count, value: count.toLocaleString(LANGUAGE_TAGS[locale]) });
  }

  switch (announcement.type) {
    case 'maneuver_alert':
      return t('maneuverAlert', {
        distance: formatDistance(announcement.distanceM),
        instruction: announcement.maneuver.spokenAlert,
      });
    case 'maneuver_instruction':
      return announcement.maneuver.spokenInstruction;
    case 'turn': {
      const { turn } = announcement;
      const instruction = formatTurn(t, turn);
      if (turn.distanceM < IMMEDIATE_TURN_M) return `${instruction}.`;
      const distance = formatDistance(turn.distanceM);
      return t('maneuverAlert', { distance, instruction: `${lowercaseInitial(instruction)}.` });
    }
    case 'on_route':
      return t(`${plan.kind}.onRoute`, {
        distance: formatDistance(announcement.remainingDistanceM),
      });
    case 'off_route': {
      const { reason, distanceM } = announcement.offRoute;
      const distance = formatDistance(distanceM);
      return t(reason === 'track_gap' ? 'trackGap' : `${plan.kind}.${reason}`, { distance });
    }
    case 'danger': {
      const { dangerType, distanceM } = announcement;
      const type = i18n.getFixedT(locale, 'dangers')(`types.${dangerType}`);
      const distance = formatDistance(distanceM);
      return t(distanceM <= DANGER_REACHED_M ? 'dangerHere' : 'dangerAhead', { type, distance });
    }
    case 'turned_back':
      return t('trail.turnedBack', { distance: formatDistance(announcement.remainingDistanceM) });
    case 'trail_end':
      return t(`trail.${announcement.end}`);
    case 'wrong_way':
      return t('wrongWay');
    case 'after_sunset':
      return t('afterSunset');
    case 'tidal_way':
      return t('tidalWay');
    case 'gps_lost':
      return t('gpsLost');
    case 'arrival':
      if (announcement.isAtDestination) return t('route.arrival');
      return plan.kind === 'route' && plan.route.destinationGapM > OFF_ROUTE_THRESHOLD_M
        ? t('destinationGap', { distance: formatDistance(plan.route.destinationGapM) })
        : t(`${plan.kind}.arrival`);
  }
}
