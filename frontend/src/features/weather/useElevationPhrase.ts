import type { WeatherReport } from '@vadrouille/domain/weather/weather';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/i18n/useFormatters';

/** Returns the elevation to which weather values apply, with its preposition: "for about 450 m". */
export function useElevationPhrase({
  elevationM,
  isElevationEstimated,
}: Pick<WeatherReport, 'elevationM' | 'isElevationEstimated'>): string {
  const { t } = useTranslation('weather');
  const elevation = useFormatters().formatElevation(elevationM);
  if (elevationM === 0) return t('elevation.seaLevel');
  return t(isElevationEstimated ? 'elevation.estimated' : 'elevation.exact', { elevation });
}
