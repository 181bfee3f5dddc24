import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';

import { useOpenSubmitPlace } from './useOpenSubmitPlace';

/** Follows a search that found nothing. */
export function SubmitPlacePrompt(): ReactElement {
  const { t } = useTranslation('submissions');
  const openSubmitPlace = useOpenSubmitPlace();
  return (
    <ListGroup>
      <ListRow
        icon="add-location-alt"
        label={t('title')}
        description={t('prompt')}
        onPress={openSubmitPlace}
      />
    </ListGroup>
  );
}
