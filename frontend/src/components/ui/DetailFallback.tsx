import type { UseQueryResult } from '@tanstack/react-query';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { isNotFoundError } from '@/services/api/ApiError';
import { radii, spacing } from '@/theme/metrics';

import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';
import { SkeletonGroup } from './SkeletonGroup';

interface DetailFallbackProps {
  query: UseQueryResult;
  missingState: ComponentProps<typeof EmptyState>;
}

/** The loading, missing and error states of a screen that shows one record. */
export function DetailFallback({ query, missingState }: DetailFallbackProps): ReactElement {
  const { error, refetch } = query;
  if (isNotFoundError(error)) return <EmptyState {...missingState} />;
  if (error) return <ErrorState error={error} onRetry={() => void refetch()} />;
  return (
    <SkeletonGroup style={styles.skeletons}>
      <Skeleton height={220} radius={radii.lg} />
      <Skeleton height={120} radius={radii.lg} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeletons: { padding: spacing.lg, paddingTop: spacing.xs },
});
