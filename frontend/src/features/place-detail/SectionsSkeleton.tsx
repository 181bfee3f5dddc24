import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';
import { radii, spacing } from '@/theme/metrics';

export function SectionsSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.skeleton}>
      <Skeleton height={16} />
      <Skeleton height={16} />
      <Skeleton height={16} width="60%" />
      <Skeleton height={180} radius={radii.lg} style={styles.card} />
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.sm },
  card: { marginTop: spacing.lg },
});
