import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';

import { getWalkSummaryHref } from './walkSummaryNavigation';

export function WalkSummaryRow({ walkId }: { walkId: string }): ReactElement {
  const { t } = useTranslation('recording');
  return (
    <ListGroup>
      <ListRow
        icon="sports-score"
        label={t('summary.row')}
        onPress={() => router.navigate(getWalkSummaryHref(walkId))}
      />
    </ListGroup>
  );
}
