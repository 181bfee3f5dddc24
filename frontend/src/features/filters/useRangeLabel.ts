import { convertKmToMiles, convertMetersToFeet } from '@vadrouille/domain/units/conversions';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/i18n/useFormatters';
import { usePreferences } from '@/services/preferences';

import { type HikeRangeName, parseRange } from './hikeRanges';

/** Returns a function that words a range, such as "5 to 10 km". */
export function useRangeLabel(): (name: HikeRangeName, range: string) => string {
  const { t } = useTranslation('filters');
  const { formatNumber } = useFormatters();
  const isMetric = usePreferences().units === 'metric';
  return (name, range) => {
    const { min, max } = parseRange(range);
    const [metricUnit, imperialUnit] = name === 'length' ? ['km', 'mi'] : ['m', 'ft'];
    const convertLimit = (limit: number): number =>
      name === 'length'
        ? convertKmToMiles(limit)
        : Math.round(convertMetersToFeet(limit) / 10) * 10;
    const formatLimit = (limit = 0): string => formatNumber(isMetric ? limit : convertLimit(limit));
    const values = {
      min: formatLimit(min),
      max: formatLimit(max),
      unit: isMetric ? metricUnit : imperialUnit,
    };
    if (min === undefined) return t('hikes.range.upTo', values);
    return t(max === undefined ? 'hikes.range.from' : 'hikes.range.between', values);
  };
}
