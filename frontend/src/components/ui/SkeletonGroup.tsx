import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/theme/metrics';

/** Stacks skeletons, which screen readers ignore, and announces them as one loading indicator. */
export function SkeletonGroup({ style, ...viewProps }: ViewProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      {...viewProps}
      style={[styles.group, style]}
    />
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.md } });
