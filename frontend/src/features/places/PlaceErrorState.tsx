import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { isNotFoundError } from '@/services/api/ApiError';

interface PlaceErrorStateProps {
  /** The error of a request under `/places/:id`. */
  error: Error;
  onRetry: () => void;
}

export function PlaceErrorState({ error, onRetry }: PlaceErrorStateProps): ReactElement {
  const { t } = useTranslation(['placeDetail', 'common']);
  if (!isNotFoundError(error)) return <ErrorState error={error} onRetry={onRetry} />;
  return (
    <EmptyState
      icon="wrong-location"
      title={t('notFound.title')}
      message={t('notFound.message')}
      action={{ label: t('common:notFound.action'), onPress: () => router.dismissTo('/') }}
    />
  );
}
