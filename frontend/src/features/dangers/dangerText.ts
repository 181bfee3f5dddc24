import { type Danger, type DangerType, dangerTypeSchema } from '@vadrouille/domain/dangers/danger';
import { locateOnTrail } from '@vadrouille/domain/dangers/danger-location';
import { DANGER_TRAIL_RADIUS_M } from '@vadrouille/domain/dangers/limits';
import type { Trail } from '@vadrouille/domain/trails/trail';
import { convertKmToMiles } from '@vadrouille/domain/units/conversions';
import { useTranslation } from 'react-i18next';

import type { ListOption } from '@/components/ui/OptionList';
import { useFormatters } from '@/i18n/useFormatters';
import { usePreferences } from '@/services/preferences';
import { useNowMs } from '@/services/useNowMs';
import type { IconName } from '@/theme/icons';

/** An older report shows its date. */
const MAX_RELATIVE_AGE_H = 48;

const TYPE_ICONS: Record<DangerType, IconName> = {
  rockfall: 'landslide',
  flooding: 'flood',
  closed_path: 'block',
  aggressive_animal: 'pets',
  other: 'warning',
};

export function useDangerTypeOptions(): ListOption<DangerType>[] {
  const { t } = useTranslation('dangers');
  return dangerTypeSchema.options.map((value) => ({
    value,
    label: t(`types.${value}`),
    icon: TYPE_ICONS[value],
  }));
}

/** Such as "Rockfall at km 3.2". */
export function useDangerTitle(danger: Danger, trail?: Trail): string {
  const { t } = useTranslation('dangers');
  const { formatDistance, formatNumber } = useFormatters();
  const { units } = usePreferences();
  const type = t(`types.${danger.type}`);
  if (!trail) return type;
  const { distanceM, offsetM } = locateOnTrail(trail, danger);
  if (offsetM > DANGER_TRAIL_RADIUS_M) {
    // The real path of an approximate track may well pass there.
    if (trail.isApproximate) return type;
    return t('offTrail', { type, distance: formatDistance(offsetM / 1000) });
  }
  const distance = units === 'metric' ? distanceM / 1000 : convertKmToMiles(distanceM / 1000);
  return t(`atDistance.${units}`, { type, value: formatNumber(distance, 1) });
}

/** Such as "Reported 2 h ago". */
export function useDangerAge({ observedAt }: Danger): string {
  const { t } = useTranslation('dangers');
  const { formatDate } = useFormatters();
  const ageMin = Math.floor((useNowMs() - Date.parse(observedAt)) / 60_000);
  const ageH = Math.floor(ageMin / 60);
  if (ageMin < 1) return t('reported.now');
  if (ageH < 1) return t('reported.minutes', { value: ageMin });
  if (ageH < MAX_RELATIVE_AGE_H) return t('reported.hours', { value: ageH });
  return t('reported.date', { value: formatDate(observedAt) });
}

export function useDangerValidity({ expiresAt }: Danger): string {
  const { t } = useTranslation('dangers');
  const { formatDate, formatTime } = useFormatters();
  if (expiresAt === null) return t('confirmed');
  return t('expiry', { date: formatDate(expiresAt), time: formatTime(Date.parse(expiresAt)) });
}
