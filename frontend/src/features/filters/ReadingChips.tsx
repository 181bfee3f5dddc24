import { capitalizeText } from '@vadrouille/domain/i18n/capitalize-text';
import { type ReadingPart, removeReadingPart } from '@vadrouille/domain/search/query-reading';
import type { ReactElement } from 'react';

import { useFormatters } from '@/i18n/useFormatters';
import { CATEGORY_ICONS } from '@/theme/categories';
import type { IconName } from '@/theme/icons';

import { updateFilters } from './filtersStore';
import { RemovableChip } from './RemovableChip';

const PART_ICONS: Record<ReadingPart['kind'], IconName> = {
  what: 'place',
  town: 'location-city',
  area: 'terrain',
  how: 'tune',
  when: 'event',
  words: 'search',
};

interface ReadingChipsProps {
  /** The text of the request that returned `parts`, whose ranges refer to it. */
  text: string;
  parts: readonly ReadingPart[];
}

/** One chip for each part of the search text that applies. Removing it deletes its words. */
export function ReadingChips({ text, parts }: ReadingChipsProps): ReactElement {
  const { formatDistance } = useFormatters();
  return (
    <>
      {parts
        .filter(({ isDropped }) => !isDropped)
        .map((part) => {
          const label = capitalizeText(part.label);
          return (
            <RemovableChip
              key={`${part.kind}-${part.start}`}
              icon={part.category ? CATEGORY_ICONS[part.category] : PART_ICONS[part.kind]}
              label={part.radiusKm ? `${formatDistance(part.radiusKm)} · ${label}` : label}
              onRemove={() => updateFilters({ text: removeReadingPart(text, part) })}
            />
          );
        })}
    </>
  );
}
