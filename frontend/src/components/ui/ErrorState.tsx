import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isConnectionError } from '@/services/api/ApiError';
import { useIsOnline } from '@/services/connectivity';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const cause = !isOnline || isConnectionError(error) ? 'connection' : 'server';
  return (
    <EmptyState
      icon={cause === 'connection' ? 'cloud-off' : 'error-outline'}
      title={t(`errors.${cause}.title`)}
      message={t(`errors.${cause}.message`)}
      action={{ label: t('actions.retry'), onPress: onRetry }}
    />
  );
}
