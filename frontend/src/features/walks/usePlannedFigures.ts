import { computeDurationMin } from '@vadrouille/domain/trails/duration';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/i18n/useFormatters';

interface PlannedFigures {
  distanceKm: number;
  gainM: number | null;
  durationMin: number | null;
}

/** Returns a function that words the figures on one line. Without a climb, the time is a minimum. */
export function usePlannedFigures(): (figures: PlannedFigures) => string {
  const { t } = useTranslation(['walkPlanning', 'directions']);
  const { formatTrackDistance, formatElevation, formatDuration } = useFormatters();
  return function formatFigures({ distanceKm, gainM, durationMin }): string {
    const climbTexts =
      gainM === null || durationMin === null
        ? [t('unknownGain'), `≥\u00A0${formatDuration(computeDurationMin(distanceKm, 0, 0))}`]
        : [
            t('directions:gain', { elevation: formatElevation(gainM) }),
            formatDuration(durationMin),
          ];
    return [formatTrackDistance(distanceKm), ...climbTexts].join('\u00A0· ');
  };
}
