import { capitalizeText } from '@vadrouille/domain/i18n/capitalize-text';
import type { Place } from '@vadrouille/domain/places/place';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/Section';
import { useMarketDayNames } from '@/features/places/useMarketDayNames';

import { BadgeRow } from './BadgeRow';

export function MarketDaysSection({ place }: { place: Place }): ReactElement | null {
  const { t } = useTranslation('placeDetail');
  const dayNames = useMarketDayNames(place, 'longWeekday');
  if (dayNames.length === 0) return null;
  return (
    <Section title={t('marketDays')}>
      <BadgeRow labels={dayNames.map(capitalizeText)} icon="event" tone="primary" />
    </Section>
  );
}
