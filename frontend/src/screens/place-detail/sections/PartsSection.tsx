import type { Place } from '@vadrouille/domain/places/place';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';

import { RelatedPlaceRow } from './RelatedPlaceRow';

const COLLAPSED_ROW_COUNT = 4;

export function PartsSection({ place: { parts = [] } }: { place: Place }): ReactElement | null {
  const { t } = useTranslation('placeDetail');
  const [isExpanded, setIsExpanded] = useState(false);
  if (parts.length === 0) return null;
  const isCollapsed = !isExpanded && parts.length > COLLAPSED_ROW_COUNT;
  return (
    <Section title={t('parts.title')}>
      <ListGroup>
        {parts.slice(0, isCollapsed ? COLLAPSED_ROW_COUNT - 1 : undefined).map((part) => (
          <RelatedPlaceRow key={part.id} place={part} />
        ))}
        {isCollapsed && (
          <ListRow
            label={t('parts.showAll', { partCount: parts.length })}
            actionIcon="expand-more"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListGroup>
    </Section>
  );
}
