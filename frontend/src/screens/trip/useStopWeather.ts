import type { SavedPlace } from '@vadrouille/domain/checklists/saved-place';
import { addDays, getMonth } from '@vadrouille/domain/weather/paris-days';
import { type SkyCondition, WEATHER_DAY_COUNT } from '@vadrouille/domain/weather/weather';
import { useTranslation } from 'react-i18next';

import { useSnapshotQuery } from '@/features/trips/tripSnapshot';
import { useClimateQuery } from '@/features/weather/climate/climateQueries';
import { useParisDate } from '@/features/weather/useParisDate';
import { usePlaceWeather } from '@/features/weather/usePlaceWeather';
import { useDateFormatter } from '@/i18n/useDateFormatter';
import { useFormatters } from '@/i18n/useFormatters';
import { useIsOfflineMode } from '@/services/offline/offlineMode';

interface StopWeather {
  text: string;
  /** Names the source of `text`. */
  note?: string;
  /** The short form for the map. */
  markerText?: string;
  /** Set for a forecast only. */
  condition?: SkyCondition;
}

/** Describes `date` at `place`: by a forecast if one covers it, or else by the month's averages. */
export function useStopWeather(tripId: string, place: SavedPlace, date: string): StopWeather {
  const { t } = useTranslation(['tripScreen', 'weather']);
  const { formatDegrees, formatSpeed } = useFormatters();
  const formatDate = useDateFormatter();
  const today = useParisDate();
  const isOffline = useIsOfflineMode();
  const saved = useSnapshotQuery(tripId).data?.weather[place.id];
  const { data: entry, isError, isFetching } = usePlaceWeather(place);
  const weather = saved && saved.fetchedAt > (entry?.fetchedAt ?? 0) ? saved : entry;
  const forecast = weather?.report.days.find(
    (day) => day.date === date && day.source === 'forecast',
  );
  const isForecastPending = !weather && isFetching && date < addDays(today, WEATHER_DAY_COUNT);
  const climateQuery = useClimateQuery(place.id, {
    isEnabled: !forecast && !isForecastPending && date >= today,
  });

  if (date < today) return { text: t('weather.past') };
  if (weather && forecast) {
    const [low, high] = [
      formatDegrees(forecast.minTemperatureC),
      formatDegrees(forecast.maxTemperatureC),
    ];
    const condition = t(`weather:condition.${forecast.condition}`);
    const notes = [
      t(weather.report.forecast?.isDemo ? 'weather.demo' : 'weather:forecast'),
      (isOffline || isError) &&
        t('weather:lastUpdated', { time: formatDate(weather.fetchedAt, 'deviceDateTime') }),
    ];
    return {
      text: t('weather.forecast', { condition, low, high, wind: formatSpeed(forecast.windKmh) }),
      note: notes.filter(Boolean).join(' · '),
      markerText: high,
      condition: forecast.condition,
    };
  }

  const normals = (climateQuery.data ?? saved?.climate)?.months[getMonth(date) - 1];
  if (normals && !isForecastPending) {
    const high = formatDegrees(normals.avgHighC);
    return {
      text: t('weather.typical', { low: formatDegrees(normals.avgLowC), high }),
      note: t('weather:typical'),
      markerText: t('weather:card.climatology', { high }),
    };
  }
  if (!climateQuery.isError) return { text: t('weather:loading') };
  return { text: t(isOffline ? 'weather:unavailableOffline' : 'weather:loadFailed') };
}
