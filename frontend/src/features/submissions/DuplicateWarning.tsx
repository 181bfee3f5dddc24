import type { DuplicatePlace } from '@vadrouille/domain/submissions/submission';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { openPlace } from '@/features/places/placeNavigation';
import { useFormatters } from '@/i18n/useFormatters';

export function DuplicateWarning({ place }: { place: DuplicatePlace }): ReactElement {
  const { t } = useTranslation(['submissions', 'uploads']);
  const { formatDistance } = useFormatters();
  const message = t('duplicate', {
    name: place.name,
    distance: formatDistance(place.distanceM / 1000),
  });
  useAnnouncement(message);
  return (
    <Banner
      tone="warning"
      message={message}
      action={{ label: t('uploads:view'), onPress: () => openPlace(place.id) }}
    />
  );
}
