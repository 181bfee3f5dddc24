import type { Challenge } from '@vadrouille/domain/challenges/challenge';
import { getLastDate } from '@vadrouille/domain/challenges/schedule';
import { getParisDate } from '@vadrouille/domain/weather/paris-days';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/i18n/useFormatters';
import { useLocale } from '@/i18n/useLocale';

type ChallengeText = Record<'theme' | 'rules' | 'schedule', string>;

export function useChallengeText({
  theme,
  rules,
  status,
  startsAt,
  endsAt,
}: Challenge): ChallengeText {
  const { t } = useTranslation('challenges');
  const { formatDate } = useFormatters();
  const locale = useLocale();
  const date =
    status === 'upcoming' ? getParisDate(new Date(startsAt)) : getLastDate(new Date(endsAt));
  return {
    theme: theme[locale],
    rules: [rules[locale], t('rules')].filter(Boolean).join('\n'),
    // Local noon keeps the Paris date in every time zone.
    schedule: t(`schedule.${status}`, { date: formatDate(`${date}T12:00:00`) }),
  };
}
