import { getTrailShape } from '@vadrouille/domain/trails/hike-filter';
import type { TrailSummary } from '@vadrouille/domain/trails/trail-summary';
import { useTranslation } from 'react-i18next';

import type { Formatters } from '@/i18n/formatters';
import { useFormatters } from '@/i18n/useFormatters';

function markApproximate(text: string, isApproximate: boolean): string {
  return isApproximate ? `≈\u00A0${text}` : text;
}

/** Formats a statistic that depends on elevation. A publisher's does not come from the track. */
export function formatStatistic(
  { isApproximate, figureSource }: TrailSummary,
  value: number | null,
  formatValue: (value: number) => string,
): string | null {
  if (value === null) return null;
  return markApproximate(formatValue(value), isApproximate && figureSource === 'track');
}

/** In a summary that an older release saved, every figure has the same source. */
export function hasPublishedDuration(trail: TrailSummary): boolean {
  return trail.isDurationPublished ?? trail.figureSource === 'publisher';
}

export function formatTrailDistance(
  trail: TrailSummary,
  { formatTrackDistance }: Formatters,
): string {
  const text = formatTrackDistance(trail.distanceKm);
  return trail.isDistanceMinimum ? `≥\u00A0${text}` : markApproximate(text, trail.isApproximate);
}

export function formatTrailDuration(
  trail: TrailSummary,
  { formatDuration }: Formatters,
): string | null {
  const { durationMin, isDistanceMinimum } = trail;
  return durationMin !== null && isDistanceMinimum && !hasPublishedDuration(trail)
    ? `≥\u00A0${formatDuration(durationMin)}`
    : formatStatistic(trail, durationMin, formatDuration);
}

/** Returns the known statistics of a hike on one line, such as "4.0 km · D+ 400 m · 1 h 48 min". */
export function useTrailSummaryText(trail: TrailSummary | undefined): string | undefined {
  const { t } = useTranslation('trails');
  const formatters = useFormatters();
  if (!trail) return undefined;
  const gain = formatStatistic(trail, trail.gainM, formatters.formatElevation);
  const duration = formatTrailDuration(trail, formatters);
  const isOneWay = getTrailShape(trail) === 'one_way' && !hasPublishedDuration(trail);
  return [
    formatTrailDistance(trail, formatters),
    gain && `${t('statistics.gain')} ${gain}`,
    duration && isOneWay ? t('card.oneWayDuration', { duration }) : duration,
  ]
    .flatMap((part) => (part ? part.replaceAll(' ', '\u00A0') : []))
    .join('\u00A0· ');
}
