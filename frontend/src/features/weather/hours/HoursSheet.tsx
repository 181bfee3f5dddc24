import { capitalizeText } from '@vadrouille/domain/i18n/capitalize-text';
import { HOUR_MS } from '@vadrouille/domain/units/durations';
import { classifyHour } from '@vadrouille/domain/weather/hour-condition';
import type { WeatherDay } from '@vadrouille/domain/weather/weather';
import type { HourlyReport, WeatherHour } from '@vadrouille/domain/weather/weather-hour';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { RetryBanner } from '@/components/ui/RetryBanner';
import { Sheet } from '@/components/ui/Sheet';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { Text } from '@/components/ui/Text';
import { useDateFormatter } from '@/i18n/useDateFormatter';
import { useFormatters } from '@/i18n/useFormatters';
import { useIsOfflineMode } from '@/services/offline/offlineMode';
import { spacing } from '@/theme/metrics';

import { usePlaceHours } from '../usePlaceHours';
import { Note, SourceNotes } from '../WeatherNotes';
import { HourChart } from './HourChart';
import { findMaxSnowDepthCm, hasStormRisk, listStormRanges } from './hourGroups';
import { SavedForecastBanner } from './SavedForecastBanner';
import { TimeStepper } from './TimeStepper';

interface DayProps {
  placeId: string;
  day: WeatherDay;
}

/** Returns the current hour, or else the middle of the day. */
function findInitialIndex(hours: readonly WeatherHour[]): number {
  const index = Math.floor((Date.now() - Date.parse(hours[0]!.time)) / HOUR_MS);
  return index >= 0 && index < hours.length ? index : Math.floor(hours.length / 2);
}

function StormBanner({ hours }: { hours: readonly WeatherHour[] }): ReactElement | null {
  const { t } = useTranslation('hours');
  const formatDate = useDateFormatter();
  const ranges = listStormRanges(hours).map(({ startIndex, endIndex }) =>
    t('range', {
      start: formatDate(hours[startIndex]!.time, 'parisTime'),
      end: formatDate(Date.parse(hours[endIndex - 1]!.time) + HOUR_MS, 'parisTime'),
    }),
  );
  if (ranges.length === 0) return null;
  const risk = hours.some(({ stormRisk }) => stormRisk === 'high') ? 'high' : 'moderate';
  const message = t(`storm.${risk}`, { ranges: ranges.join(', ') });
  return <Banner tone="warning" icon="thunderstorm" message={message} />;
}

function HourDetails({ report, day }: { report: HourlyReport; day: WeatherDay }): ReactElement {
  const { t } = useTranslation(['hours', 'weather']);
  const { formatElevation, formatSnowDepth } = useFormatters();
  const formatDate = useDateFormatter();
  const { hours, snowElevationM } = report;
  const [storedIndex, setIndex] = useState(() => findInitialIndex(hours));
  const index = Math.min(storedIndex, hours.length - 1);
  const hour = hours[index]!;
  const condition = classifyHour(hour);
  const stepHours = Math.max(...hours.map((item) => item.stepHours));
  const snowDepthCm = findMaxSnowDepthCm(hours);
  const sky = condition && t(condition === 'clear' ? 'clearSky' : `weather:condition.${condition}`);
  return (
    <>
      <StormBanner hours={hours} />
      <TimeStepper
        title={formatDate(hour.time, 'parisTime')}
        caption={hasStormRisk(hour) ? t('weather:stormRisk') : (sky ?? t('weather:outlook.dry'))}
        earlier={{ label: t('previousHour'), isDisabled: index === 0 }}
        later={{ label: t('nextHour'), isDisabled: index === hours.length - 1 }}
        onStep={(direction) => setIndex(index + direction)}
      />
      <HourChart day={day} hours={hours} selectedIndex={index} onSelect={setIndex} />
      <View style={styles.notes}>
        <Note
          name="thermostat"
          color="info"
          text={
            hour.freezingLevelM > 0
              ? t('freezingLevel', { elevation: formatElevation(hour.freezingLevelM) })
              : t('freezingAtSeaLevel')
          }
        />
        {snowDepthCm > 0 && snowElevationM !== null && (
          <Note
            name="ac-unit"
            color="info"
            text={t('snowDepth', {
              depth: formatSnowDepth(snowDepthCm),
              elevation: formatElevation(Math.round(snowElevationM / 100) * 100),
            })}
          />
        )}
        {hour.stormRisk === null && (
          <Note name="thunderstorm" color="cloud" text={t('storm.unknown')} />
        )}
        {stepHours > 1 && <Note name="schedule" color="cloud" text={t('steps', { stepHours })} />}
        <SourceNotes report={report} suffix={t('weather:source.uv')} />
      </View>
    </>
  );
}

function ForecastHours({ placeId, day }: DayProps): ReactElement {
  const { t } = useTranslation(['hours', 'weather']);
  const isOnline = !useIsOfflineMode();
  const { data: report, isFetching, refetch } = usePlaceHours(placeId, day.date);
  if (!report) {
    if (isFetching) {
      return (
        <SkeletonGroup aria-label={t('weather:loading')}>
          <Skeleton height={460} />
        </SkeletonGroup>
      );
    }
    const message = t(isOnline ? 'weather:loadFailed' : 'unavailableOffline');
    return <RetryBanner message={message} onRetry={() => void refetch()} />;
  }
  if (report.hours.length === 0) return <Banner icon="schedule" message={t('noHours')} />;
  return (
    <>
      <SavedForecastBanner savedAt={report.savedAt} />
      <HourDetails report={report} day={day} />
    </>
  );
}

function TypicalDay({ dryChancePct }: WeatherDay): ReactElement {
  const { t } = useTranslation(['hours', 'weather']);
  const { formatPercent } = useFormatters();
  return (
    <>
      {dryChancePct !== undefined && (
        <Text variant="subtitle">
          {t('weather:dryChance', { chance: formatPercent(dryChancePct) })}
        </Text>
      )}
      <Text color="textSecondary">{t('typical')}</Text>
    </>
  );
}

/** Mount it only while it is open, so that it requests no hours before. */
export function HoursSheet({
  placeId,
  day,
  onClose,
}: DayProps & { onClose: () => void }): ReactElement {
  const formatDate = useDateFormatter();
  return (
    <Sheet visible title={capitalizeText(formatDate(day.date, 'longDay'))} onClose={onClose}>
      {day.source === 'forecast' ? (
        <ForecastHours placeId={placeId} day={day} />
      ) : (
        <TypicalDay {...day} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ notes: { gap: spacing.xs } });
