import type { ClimateSummary } from '@vadrouille/domain/climate/climate';

import type { Tone } from '@/theme/colors';
import type { IconName } from '@/theme/icons';

export type MonthRating = 'best' | 'avoid';

export const RATING_STYLES: Record<MonthRating, { icon: IconName; tone: Tone }> = {
  best: { icon: 'star', tone: 'primary' },
  avoid: { icon: 'block', tone: 'danger' },
};

export function findMonthRating(climate: ClimateSummary, month: number): MonthRating | undefined {
  if (climate.bestMonths.includes(month)) return 'best';
  return climate.avoidMonths.includes(month) ? 'avoid' : undefined;
}
