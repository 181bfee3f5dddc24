import type { Trail } from '@vadrouille/domain/trails/trail';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/i18n/useFormatters';
import type { IconName } from '@/theme/icons';

import { formatStatistic, markApproximate } from './trailText';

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
  const { formatDuration, formatElevation, formatPercent, formatTrackDistance } = useFormatters();
  const isPublished = trail.figureSource === 'publisher';
  return [
    {
      icon: 'straighten',
      label: t('statistics.distance'),
      value: markApproximate(formatTrackDistance(trail.distanceKm), trail.isApproximate),
    },
    {
      icon: 'schedule',
      label: t(isPublished ? 'statistics.publishedDuration' : 'statistics.duration'),
      value: formatStatistic(trail, trail.durationMin, formatDuration),
    },
    {
      icon: 'north-east',
      label: t('statistics.gain'),
      accessibilityLabel: t('statisticNames.gain'),
      value: formatStatistic(trail, trail.gainM, formatElevation),
    },
    {
      icon: 'south-east',
      label: t('statistics.loss'),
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
