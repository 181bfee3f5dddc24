import type { Place } from '@vadrouille/domain/places/place';
import { PLACE_LABELS } from '@vadrouille/domain/places/place-label';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BadgeRow } from './BadgeRow';

export function LabelsSection({ place }: { place: Place }): ReactElement | null {
  const { t } = useTranslation('placeDetail');
  // A newer server may send a code that this release cannot translate.
  const knownLabels = PLACE_LABELS.filter((label) => place.labels.includes(label));
  if (knownLabels.length === 0) return null;

  const distinctions = knownLabels.filter((label) => label !== 'private_property');

  return (
    <>
      {distinctions.length > 0 && (
        <BadgeRow
          labels={distinctions.map((label) => t(`labels.${label}`))}
          icon="workspace-premium"
          tone="warning"
        />
      )}
      {knownLabels.includes('private_property') && place.access !== 'open' && (
        <BadgeRow labels={[t('labels.private_property')]} icon="lock-outline" tone="danger" />
      )}
    </>
  );
}
