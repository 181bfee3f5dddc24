import { OPERATOR_ENDPOINTS } from '@vadrouille/domain/api/operator';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/ui/ErrorState';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { useApiQuery } from '@/services/api/useApiQuery';
import { showToast } from '@/services/toasts';
import { radii } from '@/theme/metrics';

export function OperatorDetails(): ReactElement {
  const { t } = useTranslation('legal');
  const { data, error, refetch } = useApiQuery(OPERATOR_ENDPOINTS.getOperator);

  if (!data) {
    return error ? (
      <ErrorState error={error} onRetry={() => void refetch()} />
    ) : (
      <SkeletonGroup>
        <Skeleton height={200} radius={radii.lg} />
      </SkeletonGroup>
    );
  }
  const { name, email, postalAddress, hostingProvider } = data;

  function composeEmail(): void {
    openURL(`mailto:${email}`).catch(() =>
      showToast({ tone: 'error', message: t('operator.noMailApp', { email }) }),
    );
  }

  return (
    <ListGroup title={t('operator.title')}>
      {name !== null && <ListRow icon="business" label={t('operator.name')} description={name} />}
      <ListRow icon="mail" label={t('operator.email')} description={email} onPress={composeEmail} />
      {postalAddress !== null && (
        <ListRow icon="place" label={t('operator.postalAddress')} description={postalAddress} />
      )}
      {hostingProvider !== null && (
        <ListRow icon="dns" label={t('operator.hostingProvider')} description={hostingProvider} />
      )}
    </ListGroup>
  );
}
