import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';

import { useQueueCounts } from './useQueueCounts';

/** A moderator's entry on Profile. */
export function ModerationRow(): ReactElement {
  const { t } = useTranslation('decisions');
  const count = Object.values(useQueueCounts() ?? []).reduce((sum, length) => sum + length, 0);
  return (
    <ListGroup>
      <ListRow
        icon="shield"
        label={t('title')}
        value={count > 0 ? t('waitingCount', { count }) : undefined}
        onPress={() => router.push('/moderation')}
      />
    </ListGroup>
  );
}
