import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { radii, spacing } from '@/theme/metrics';

export function SectionsSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton height={16} />
      <Skeleton height={16} />
      <Skeleton height={16} width="60%" />
      <Skeleton height={180} radius={radii.lg} style={styles.card} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.sm },
  card: { marginTop: spacing.lg },
});
