import type { Assessment, OutingPlace, Reason } from '@vadrouille/domain/conditions/outing';
import { getClockTimeMs } from '@vadrouille/domain/conditions/visit-times';
import { capitalizeText } from '@vadrouille/domain/i18n/capitalize-text';
import { DAY_MINUTE_COUNT, type TimeRange } from '@vadrouille/domain/places/opening-periods';
import type { WeatherProblem } from '@vadrouille/domain/planning/plan-day';
import { listLowWaters } from '@vadrouille/domain/tides/tide';
import { createDayOutlook } from '@vadrouille/domain/weather/day-outlook';
import { addDays } from '@vadrouille/domain/weather/paris-days';
import { WEATHER_DAY_COUNT, type WeatherDay } from '@vadrouille/domain/weather/weather';
import { useTranslation } from 'react-i18next';

import { useBulletinText } from '@/features/bulletins/useBulletinText';
import { useTideText } from '@/features/tides/useTideText';
import { useDayOutlookFormatter } from '@/features/weather/useDayOutlookFormatter';
import { useParisDate } from '@/features/weather/useParisDate';
import { useDateFormatter } from '@/i18n/useDateFormatter';
import { useFormatters } from '@/i18n/useFormatters';

import { listKeyReasons, selectHeadline } from './answerStyle';

interface TextOptions {
  /** Names the day in the text of a weather problem, for a headline that does not. */
  isDated?: boolean;
}

interface AnswerText {
  formatDay: (date: string) => string;
  describeHeadline: (assessment: Assessment) => string;
  describeDatedHeadline: (assessment: Assessment) => string;
  describeReason: (reason: Reason, date: string) => string;
  describeKeyReasons: (assessment: Assessment) => string[];
  describeHighestPoint: (day: WeatherDay) => string;
}

export function useAnswerText(
  { category }: Pick<OutingPlace, 'category'>,
  { isDated = false }: TextOptions = {},
): AnswerText {
  const { t } = useTranslation(['conditions', 'bulletins', 'dangers']);
  const { formatPrecipitation, formatSpeed, formatTemperature } = useFormatters();
  const { describeBulletin } = useBulletinText();
  const { describeExtremes, describePassage } = useTideText();
  const formatOutlook = useDayOutlookFormatter();
  const formatDate = useDateFormatter();
  const today = useParisDate();
  const formatTime = (timeMs: number): string => formatDate(timeMs, 'parisTime');

  function formatDay(date: string): string {
    if (date === today) return t('today');
    if (date === addDays(today, 1)) return t('tomorrow');
    const isWithinWeek = date < addDays(today, WEATHER_DAY_COUNT);
    return capitalizeText(formatDate(date, isWithinWeek ? 'longWeekday' : 'dayAndMonth'));
  }

  function describeProblem(
    { kind, value, isAtHighestPoint }: WeatherProblem,
    date: string,
  ): string {
    const formatValue =
      { rain: formatPrecipitation, wind: formatSpeed }[kind as string] ?? formatTemperature;
    const weekday = formatDate(date, 'longWeekday');
    const when = date === today ? t('problem.today') : t('problem.onDay', { weekday });
    const problem = t(`problem.${kind}`, {
      value: formatValue(value),
      when: isDated ? when : '',
    }).trim();
    return isAtHighestPoint ? t('problem.atHighestPoint', { problem }) : problem;
  }

  function describeOpening(ranges: readonly TimeRange[], date: string): string {
    const isMarket = category === 'market';
    if (ranges.length === 0) return t(isMarket ? 'marketDay' : 'open');
    if (ranges.some(([start, end]) => end - start >= DAY_MINUTE_COUNT)) return t('openAllDay');
    const times = ranges
      .map((range) => range.map((minutes) => formatTime(getClockTimeMs(date, minutes))).join('–'))
      .join(', ');
    return t(isMarket ? 'marketAt' : 'openAt', { times });
  }

  function describeReason(reason: Reason, date: string): string {
    switch (reason.kind) {
      case 'access':
        return t(`access.${reason.access}`);
      case 'open':
        return describeOpening(reason.times, date);
      case 'bulletin':
        return describeBulletin(reason.bulletin);
      case 'bulletin_missing':
        return t(`bulletins:missing.${reason.coverage.kind}`);
      case 'danger':
        return t('danger', { type: t(`dangers:types.${reason.type}`).toLowerCase() });
      case 'outlook':
        return formatOutlook(createDayOutlook(reason.day));
      case 'weather':
        return describeProblem(reason.problem, date);
      case 'window': {
        const { startMs, endMs, problem } = reason;
        const key = startMs === null ? 'before' : endMs === null ? 'after' : 'between';
        const [start, end] = [formatTime(startMs ?? 0), formatTime(endMs ?? 0)];
        // The amount of rain tells a shower from a soaked path.
        if (problem.kind === 'rain')
          return t(`rainWindow.${key}`, { start, end, rain: describeProblem(problem, date) });
        // A hike must end by that time, not start by it.
        const windowKey = key === 'before' && category === 'trail' ? 'back' : key;
        return t(`window.${windowKey}`, { start, end, hazard: t(`hazards.${problem.kind}`) });
      }
      case 'tide':
        return describeExtremes(reason.extremes, date);
      case 'islet':
        return t('islet', { tides: describeExtremes(reason.extremes, date) }).trim();
      case 'tidal_passage':
        return describePassage(listLowWaters(reason.extremes), date, reason.station);
      case 'sunset':
      case 'dark':
      case 'too_late':
      case 'too_long':
        return t(`daylight.${reason.kind}`, { time: formatTime(reason.sunsetMs) });
      default:
        return t(`plain.${reason.kind}`);
    }
  }

  const getHeadline = (assessment: Assessment): string =>
    t(`headlines.${selectHeadline(assessment)}`);
  return {
    formatDay,
    describeReason,
    describeHeadline: (assessment) => capitalizeText(getHeadline(assessment)),
    describeDatedHeadline: (assessment) =>
      t('dated', { day: formatDay(assessment.date), headline: getHeadline(assessment) }),
    // The departments of a hike can have the same bulletin.
    describeKeyReasons: (assessment) => [
      ...new Set(
        listKeyReasons(assessment, category).map((reason) =>
          describeReason(reason, assessment.date),
        ),
      ),
    ],
    describeHighestPoint: (day) =>
      t('highestPoint', { outlook: formatOutlook(createDayOutlook(day)).toLowerCase() }),
  };
}
