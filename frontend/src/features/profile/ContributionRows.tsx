import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';

/** The lists of a signed-in user. */
export function ContributionRows(): ReactElement {
  const { t } = useTranslation(['moderation', 'reviews']);
  return (
    <ListGroup>
      <ListRow
        icon="rate-review"
        label={t('reviews:own.title')}
        onPress={() => router.push('/my-reviews')}
      />
      <ListRow icon="gavel" label={t('own.title')} onPress={() => router.push('/my-decisions')} />
    </ListGroup>
  );
}
