import { getTrailShape } from '@vadrouille/domain/trails/hike-filter';
import type { Trail } from '@vadrouille/domain/trails/trail';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/i18n/useFormatters';
import type { IconName } from '@/theme/icons';

import { SHAPE_ICONS } from './trailIcons';
import {
  formatStatistic,
  formatTrailDistance,
  formatTrailDuration,
  hasPublishedDuration,
} from './trailText';

interface TrailStatistic {
  icon: IconName;
  label: string;
  /** Replaces an abbreviated `label` for screen readers. */
  accessibilityLabel?: string;
  /** Null when unknown. */
  value: string | null;
}

export function useTrailStatistics(trail: Trail): TrailStatistic[] {
  const { t } = useTranslation('trails');
  const formatters = useFormatters();
  const { formatElevation, formatPercent } = formatters;
  const isPublished = trail.figureSource === 'publisher';
  return [
    {
      icon: 'straighten',
      label: t('statistics.distance'),
      value: formatTrailDistance(trail, formatters),
    },
    {
      icon: 'schedule',
      label: t(
        hasPublishedDuration(trail) ? 'statistics.publishedDuration' : 'statistics.duration',
      ),
      value: formatTrailDuration(trail, formatters),
    },
    {
      icon: 'north-east',
      label: t(isPublished ? 'statistics.publishedGain' : 'statistics.gain'),
      accessibilityLabel: t('statisticNames.gain'),
      value: formatStatistic(trail, trail.gainM, formatElevation),
    },
    {
      icon: 'south-east',
      label: t(isPublished ? 'statistics.publishedLoss' : 'statistics.loss'),
      accessibilityLabel: t('statisticNames.loss'),
      value: formatStatistic(trail, trail.lossM, formatElevation),
    },
    {
      icon: 'trending-up',
      label: t('statistics.maxSlope'),
      accessibilityLabel: t('statisticNames.maxSlope'),
      value: formatStatistic(trail, trail.maxSlopePct, formatPercent),
    },
    {
      icon: 'show-chart',
      label: t('statistics.avgSlope'),
      accessibilityLabel: t('statisticNames.avgSlope'),
      // It depends on the track's length, even when the gain and the loss are the publisher's.
      value: formatStatistic({ ...trail, figureSource: 'track' }, trail.avgSlopePct, formatPercent),
    },
    {
      icon: 'texture',
      label: t('statistics.surface'),
      value: trail.surface && t(`surface.${trail.surface}`),
    },
    {
      icon: 'speed',
      label: t('statistics.difficulty'),
      value: trail.difficulty && t(`difficulty.${trail.difficulty}`),
    },
  ];
}

/** Returns the shape of a hike, then its known altitudes. */
export function useTrailBadges(trail: Trail): { icon?: IconName; label: string }[] {
  const { t } = useTranslation('trails');
  const { formatElevation } = useFormatters();
  const shape = getTrailShape(trail);
  const highest = formatStatistic(trail, trail.maxElevationM, formatElevation);
  const lowest = formatStatistic(trail, trail.minElevationM, formatElevation);
  return [
    { icon: SHAPE_ICONS[shape], label: t(`shapes.${shape}`) },
    ...(highest ? [{ icon: 'terrain' as const, label: t('highest', { elevation: highest }) }] : []),
    ...(lowest ? [{ label: t('lowest', { elevation: lowest }) }] : []),
  ];
}
