import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Toast } from '@/components/ui/Toast';
import { useActionBarStore, useToasts } from '@/services/toasts';
import { contentColumn, spacing } from '@/theme/metrics';

import { useTabBarHeight } from './useTabBarHeight';

/** Floats above the tab bar or the screen's action bar. */
export function ToastHost(): ReactElement {
  const toasts = useToasts();
  const actionBarHeight = useActionBarStore(({ height }) => height);
  const bottom = Math.max(useTabBarHeight() + spacing.xl, actionBarHeight + spacing.md);
  return (
    <View aria-live="polite" style={[styles.host, { bottom }]}>
      {toasts.map((toast) => (
        <Toast key={toast.restorers ? 'removal' : toast.tone} toast={toast} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    ...contentColumn,
    position: 'absolute',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
});
