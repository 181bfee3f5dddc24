import type { RelatedPlace } from '@vadrouille/domain/places/place';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { getAccessRestriction } from '@/features/places/accessRestriction';
import { openPlace } from '@/features/places/placeNavigation';
import { CATEGORY_ICONS } from '@/theme/categories';

interface RelatedPlaceRowProps {
  place: RelatedPlace;
  description?: string;
}

export function RelatedPlaceRow({ place, description }: RelatedPlaceRowProps): ReactElement {
  const { t } = useTranslation('places');
  const restriction = getAccessRestriction(place);
  return (
    <ListRow
      icon={CATEGORY_ICONS[place.category]}
      label={place.name}
      description={description}
      value={restriction && t(`access.${restriction.access}`)}
      onPress={() => openPlace(place.id)}
    />
  );
}
