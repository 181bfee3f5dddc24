import type { TrailSummary } from '@vadrouille/domain/trails/trail-summary';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/i18n/useFormatters';

export function markApproximate(text: string, isApproximate: boolean): string {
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

/** Returns the known statistics of a hike on one line, such as "4.0 km · D+ 400 m · 1 h 48 min". */
export function useTrailSummaryText(trail: TrailSummary | undefined): string | undefined {
  const { t } = useTranslation('trails');
  const { formatDuration, formatElevation, formatTrackDistance } = useFormatters();
  if (!trail) return undefined;
  const gain = formatStatistic(trail, trail.gainM, formatElevation);
  return [
    markApproximate(formatTrackDistance(trail.distanceKm), trail.isApproximate),
    gain && `${t('statistics.gain')} ${gain}`,
    formatStatistic(trail, trail.durationMin, formatDuration),
  ]
    .flatMap((part) => (part ? part.replaceAll(' ', '\u00A0') : []))
    .join('\u00A0· ');
}
