import type { Place } from '@vadrouille/domain/places/place';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/Section';

import { BadgeRow } from './BadgeRow';

/** In ISO order: index 0 is weekday 1. */
const WEEKDAYS = [
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
  'sunday',
] as const;

export function MarketDaysSection({ place }: { place: Place }): ReactElement | null {
  const { t } = useTranslation('placeDetail');
  const weekdays = WEEKDAYS.filter((_, index) => place.marketWeekdays.includes(index + 1));
  if (weekdays.length === 0) return null;

  const labels =
    weekdays.length === WEEKDAYS.length
      ? [t('market.everyDay')]
      : weekdays.map((weekday) => t(`market.weekdays.${weekday}`));
  return (
    <Section title={t('market.title')}>
      <BadgeRow labels={labels} icon="event" tone="primary" />
    </Section>
  );
}
