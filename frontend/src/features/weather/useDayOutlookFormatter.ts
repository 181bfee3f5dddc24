import type { DayOutlook } from '@vadrouille/domain/weather/day-outlook';
import type { SkyCondition } from '@vadrouille/domain/weather/weather';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/i18n/useFormatters';

const DRY_CONDITIONS: readonly SkyCondition[] = ['clear', 'partly_cloudy', 'cloudy'];

/** Formats a forecast as "Dry, 24°, light wind", and climatology as "Usually 24° this season". */
export function useDayOutlookFormatter(): (outlook: DayOutlook) => string {
  const { t } = useTranslation('weather');
  const { formatDegrees } = useFormatters();
  return ({ source, condition, maxTemperatureC, windLevel }) =>
    t(`outlook.${source}`, {
      precipitation: DRY_CONDITIONS.includes(condition)
        ? t('outlook.dry')
        : t(`condition.${condition}`),
      high: formatDegrees(maxTemperatureC),
      wind: t(`outlook.wind.${windLevel}`),
    });
}
