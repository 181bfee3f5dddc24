import { capitalizeText } from '@vadrouille/domain/i18n/capitalize-text';
import type { StationReference, TideExtreme } from '@vadrouille/domain/tides/tide';
import { addDays, getParisDate } from '@vadrouille/domain/weather/paris-days';
import { useTranslation } from 'react-i18next';

import { useParisDate } from '@/features/weather/useParisDate';
import { useDateFormatter } from '@/i18n/useDateFormatter';
import { useFormatters } from '@/i18n/useFormatters';

/** Nearer than this, the station is the place's own. */
const LOCAL_STATION_MAX_KM = 1;
const FAR_STATION_MIN_KM = 15;

interface TideText {
  /** Names the day when it is not `date`. */
  formatTideTime: (time: string, date: string) => string;
  describeExtremes: (extremes: readonly TideExtreme[], date: string) => string;

  describePassage: (
    lowWaters: readonly string[],
    date: string,
    station?: StationReference,
  ) => string;
  describeStation: (station: StationReference) => string;
}

export function useTideText(): TideText {
  const { t } = useTranslation('tides');
  const { formatDistance } = useFormatters();
  const formatDate = useDateFormatter();
  const today = useParisDate();

  function formatTideTime(instant: string, date: string): string {
    const time = formatDate(instant, 'parisTime');
    const tideDate = getParisDate(new Date(instant));
    if (tideDate === date) return time;
    if (tideDate === addDays(today, 1)) return t('tomorrow', { time });
    return `${formatDate(tideDate, 'dayAndMonth')} ${time}`;
  }

  return {
    formatTideTime,
    describeExtremes: (extremes, date) =>
      capitalizeText(
        extremes
          .map(({ kind, time }) => t(`extreme.${kind}`, { time: formatTideTime(time, date) }))
          .join(', '),
      ),
    describePassage(lowWaters, date, station) {
      if (lowWaters.length === 0) return t('passage');
      const times = lowWaters.map((time) => formatTideTime(time, date)).join(t('and'));
      const text = t('passageWithTimes', { times });
      // The hour is the station's, which can be far from that of the passage.
      return station && station.distanceKm > LOCAL_STATION_MAX_KM
        ? `${text} (${station.name})`
        : text;
    },
    describeStation({ name, distanceKm, isAcrossInlet }) {
      const key = distanceKm > LOCAL_STATION_MAX_KM ? 'station' : 'localStation';
      const isFar = distanceKm >= FAR_STATION_MIN_KM;
      const note = isAcrossInlet ? t('inletNote') : isFar && t('farNote');
      return [t(key, { name, distance: formatDistance(distanceKm) }), note]
        .filter(Boolean)
        .join(' ');
    },
  };
}
