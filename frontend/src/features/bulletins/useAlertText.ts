import {
  BULLETIN_LEVELS,
  type BulletinKind,
  type PlaceAlert,
} from '@vadrouille/domain/bulletins/bulletin';
import { addDays, getParisDate } from '@vadrouille/domain/weather/paris-days';
import { useTranslation } from 'react-i18next';

import { useDateFormatter } from '@/i18n/useDateFormatter';
import { useNowMs } from '@/services/useNowMs';

export function useLevelFormatter(): (kind: BulletinKind, level: number) => string {
  const { t } = useTranslation('alerts');
  return (kind, level) =>
    kind === 'avalanche'
      ? t('avalanche', { level })
      : t(`${kind}.level${Math.min(level, BULLETIN_LEVELS.red) as 1 | 2 | 3 | 4}`);
}

/** Words the highest of `alerts` that has not expired, and the earliest of equals. */
export function useAlertText(alerts: readonly PlaceAlert[] = []): string | undefined {
  const { t } = useTranslation('alerts');
  const formatLevel = useLevelFormatter();
  const formatDate = useDateFormatter();
  const nowMs = useNowMs({ isEnabled: alerts.length > 0 });
  if (alerts.length === 0) return undefined;
  const today = getParisDate(new Date(nowMs));
  const [alert] = alerts
    .filter(({ date, endsAt }) => date >= today && Date.parse(endsAt) > nowMs)
    .sort((left, right) => right.level - left.level || left.date.localeCompare(right.date));
  if (!alert) return undefined;
  const level = formatLevel(alert.kind, alert.level);
  const weekday = formatDate(alert.date, 'longWeekday');
  const dayKey = alert.date === addDays(today, 1) ? 'tomorrow' : 'onDay';
  const text = alert.date === today ? level : t(dayKey, { level, weekday });
  return alert.isDemo ? t('demo', { text }) : text;
}
