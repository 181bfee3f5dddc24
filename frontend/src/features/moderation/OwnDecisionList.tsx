import { decisionSchema } from '@vadrouille/domain/moderation/decision';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { usePagedQuery } from '@/services/api/usePagedQuery';

import { DecisionCard } from './DecisionCard';

export function OwnDecisionList(): ReactElement {
  const { t } = useTranslation('moderation');
  const query = usePagedQuery(['me', 'decisionList'], '/me/moderation-decisions', decisionSchema);
  return (
    <PagedList
      query={query}
      renderItem={(decision) => <DecisionCard decision={decision} />}
      emptyState={<EmptyState icon="gavel" title={t('log.emptyTitle')} message={t('own.empty')} />}
    />
  );
}
