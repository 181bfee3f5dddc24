import type { WalkSummary } from '@vadrouille/domain/walks/walk';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/i18n/useFormatters';

/** Returns how and when the walk was created, such as "Drawn on 3 May 2027". */
export function useWalkOriginText({ origin, createdAt }: WalkSummary): string {
  const { t } = useTranslation('walks');
  const { formatDate } = useFormatters();
  return t(`origins.${origin}`, { date: formatDate(new Date(createdAt).toISOString()) });
}
