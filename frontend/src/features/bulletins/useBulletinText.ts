import type { Bulletin, Rating } from '@vadrouille/domain/bulletins/bulletin';
import { getTopRating } from '@vadrouille/domain/bulletins/day-bulletins';
import { getParisDate } from '@vadrouille/domain/weather/paris-days';
import { useTranslation } from 'react-i18next';

import { useDateFormatter } from '@/i18n/useDateFormatter';
import { useFormatters } from '@/i18n/useFormatters';

import { useLevelFormatter } from './useAlertText';

interface BulletinText {
  /** The highest level and its cause. */
  describeBulletin: (bulletin: Bulletin) => string;
  /** Adds the hours of a rating that is shorter than its bulletin. */
  describeRating: (bulletin: Bulletin, rating: Rating) => string;
  describeValidity: (bulletin: Bulletin) => string;
  /** The end of the highest rating, with its day when that is not `date`. */
  describeEnd: (bulletin: Bulletin, date: string) => string;
}

export function useBulletinText(): BulletinText {
  const { t } = useTranslation(['bulletins', 'alerts']);
  const { formatElevation } = useFormatters();
  const formatDate = useDateFormatter();
  const formatLevel = useLevelFormatter();

  function describeLevel(
    { kind }: Bulletin,
    { level, phenomenon, aboveM, belowM }: Rating,
  ): string {
    const detail =
      kind === 'avalanche'
        ? t(`avalancheLevels.level${level as 1 | 2 | 3 | 4 | 5}`)
        : phenomenon && t(`phenomena.${phenomenon}`);
    const levelText = formatLevel(kind, level);
    const text = detail ? t('withDetail', { level: levelText, detail }) : levelText;
    if (aboveM !== undefined) return t('above', { text, elevation: formatElevation(aboveM) });
    return belowM === undefined ? text : t('below', { text, elevation: formatElevation(belowM) });
  }

  function formatEndTime(time: string): string {
    const text = formatDate(time, 'parisTime');
    return /^(00|24):00$/.test(text) ? t('midnight') : text;
  }

  function formatDay(timeMs: number): string {
    return formatDate(getParisDate(new Date(timeMs)), 'dayAndMonth');
  }

  /** Midnight belongs to the day that it ends. */
  function formatEnd(time: string): string {
    return `${formatDay(Date.parse(time) - 1)} ${formatEndTime(time)}`;
  }

  return {
    describeBulletin(bulletin) {
      const text = describeLevel(bulletin, getTopRating(bulletin));
      return bulletin.isDemo ? t('alerts:demo', { text }) : text;
    },
    describeRating(bulletin, rating) {
      const { startsAt, endsAt } = rating;
      const text = describeLevel(bulletin, rating);
      if (startsAt === bulletin.startsAt && endsAt === bulletin.endsAt) return text;
      return t('period', {
        text,
        start: formatDate(startsAt, 'parisTime'),
        end: formatEndTime(endsAt),
      });
    },
    describeEnd(bulletin, date) {
      const { endsAt } = getTopRating(bulletin);
      const isSameDay = getParisDate(new Date(Date.parse(endsAt) - 1)) === date;
      return t('until', { end: isSameDay ? formatEndTime(endsAt) : formatEnd(endsAt) });
    },
    describeValidity: ({ zoneName, issuedAt, endsAt }) =>
      t('validity', {
        zone: zoneName,
        end: formatEnd(endsAt),
        issued: `${formatDay(Date.parse(issuedAt))} ${formatDate(issuedAt, 'parisTime')}`,
      }),
  };
}
