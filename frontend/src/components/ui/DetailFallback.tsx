import type { UseQueryResult } from '@tanstack/react-query';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isNotFoundError } from '@/services/api/ApiError';
import { radii, spacing } from '@/theme/metrics';

import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

interface DetailFallbackProps {
  query: UseQueryResult;
  missingState: ComponentProps<typeof EmptyState>;
}

/** The loading, missing and error states of a screen that shows one record. */
export function DetailFallback({ query, missingState }: DetailFallbackProps): ReactElement {
  const { t } = useTranslation();
  const { error, refetch } = query;
  if (isNotFoundError(error)) return <EmptyState {...missingState} />;
  if (error) return <ErrorState error={error} onRetry={() => void refetch()} />;
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.skeletons}>
      <Skeleton height={220} radius={radii.lg} />
      <Skeleton height={120} radius={radii.lg} />
    </View>
  );
}

const styles = StyleSheet.create({
  skeletons: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
});
