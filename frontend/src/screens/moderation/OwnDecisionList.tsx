import { ACCOUNT_ENDPOINTS } from '@vadrouille/domain/api/accounts';
import { isReasonRequired } from '@vadrouille/domain/moderation/decision';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { usePagedQuery } from '@/services/api/usePagedQuery';

import { DecisionCard } from './DecisionCard';

export function OwnDecisionList(): ReactElement {
  const { t } = useTranslation(['moderation', 'profile']);
  const query = usePagedQuery(ACCOUNT_ENDPOINTS.listOwnDecisions);
  return (
    <PagedList
      query={query}
      renderItem={(decision) => (
        <DecisionCard decision={decision}>
          {isReasonRequired(decision.action) && (
            <Button
              variant="secondary"
              label={t('profile:suspension.appeal')}
              onPress={() => router.push('/contact')}
            />
          )}
        </DecisionCard>
      )}
      emptyState={<EmptyState icon="gavel" title={t('log.emptyTitle')} message={t('own.empty')} />}
    />
  );
}
