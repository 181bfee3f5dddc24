import type { ClimateMonth, ClimateSummary } from '@vadrouille/domain/climate/climate';
import { groupConsecutiveMonths } from '@vadrouille/domain/climate/month-ranges';
import { capitalizeText } from '@vadrouille/domain/i18n/capitalize-text';
import { useTranslation } from 'react-i18next';

import { getMonthTimestamp, useDateFormatter } from '@/i18n/useDateFormatter';
import { useFormatters } from '@/i18n/useFormatters';

import { findMonthRating, type MonthRating } from './monthRating';

/** Fewer consecutive months are listed instead of being written as a range. */
const MIN_RANGE_LENGTH = 3;

interface MonthFact {
  label: string;
  value: string;
}

interface ClimateText {
  /** The best months and those to avoid, as sentences. */
  summary: string;
  formatMonthTitle: (month: number) => string;
  listFacts: (values: ClimateMonth) => MonthFact[];
  /** Returns the text alternative of one bar. */
  describeMonth: (values: ClimateMonth) => string;
}

export function useClimateText(climate: ClimateSummary): ClimateText {
  const { t } = useTranslation('climate');
  const { formatDegrees, formatPrecipitation } = useFormatters();
  const formatDate = useDateFormatter();
  const getMonthName = (month: number): string => formatDate(getMonthTimestamp(month), 'monthName');

  function formatMonthTitle(month: number): string {
    return capitalizeText(getMonthName(month));
  }

  function formatSentence(rating: MonthRating, months: readonly number[]): string {
    const ranges = groupConsecutiveMonths(months);
    const names = ranges.flat().map(getMonthName);
    const [first, last] = [names[0], names[names.length - 1]];
    if (!first) return '';
    if (ranges.length === 1 && names.length >= MIN_RANGE_LENGTH) {
      return t(`${rating}.${/^[aeiou]/i.test(first) ? 'elidedRange' : 'range'}`, { first, last });
    }
    const leadingNames = names.slice(0, -1).join(', ');
    return t(`${rating}.list`, {
      months: leadingNames ? t('pair', { first: leadingNames, last }) : first,
    });
  }

  function listFacts({ avgHighC, avgLowC, rainMm, sunnyDays }: ClimateMonth): MonthFact[] {
    return [
      { label: t('facts.high'), value: formatDegrees(avgHighC) },
      { label: t('facts.low'), value: formatDegrees(avgLowC) },
      { label: t('facts.rain'), value: formatPrecipitation(Math.round(rainMm)) },
      { label: t('facts.sunshine'), value: t('facts.days', { count: sunnyDays }) },
    ];
  }

  function describeMonth(values: ClimateMonth): string {
    const rating = findMonthRating(climate, values.month);
    return [
      formatMonthTitle(values.month),
      ...(rating ? [t(`${rating}.label`)] : []),
      t('score', { score: values.score }),
      ...listFacts(values).map(({ label, value }) => `${label} ${value}`),
    ].join(', ');
  }

  const { bestMonths, avoidMonths } = climate;
  const summary =
    bestMonths.length === 0
      ? t('avoidAllYear')
      : `${formatSentence('best', bestMonths)}\n${formatSentence('avoid', avoidMonths)}`.trim();
  return { summary, formatMonthTitle, listFacts, describeMonth };
}
