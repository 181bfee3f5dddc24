import { useSegments } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Toast } from '@/components/ui/Toast';
import { useToasts } from '@/services/toasts';
import { contentColumn, MIN_TOUCH_TARGET, spacing } from '@/theme/metrics';

import { useTabBarHeight } from './useTabBarHeight';

/** Floats above the tab bar, and above an action bar, which is slightly taller. */
export function ToastHost(): ReactElement {
  const toasts = useToasts();
  // The action bar of Place detail can have a second row.
  const extraHeight = useSegments().join('/') === 'place/[id]' ? MIN_TOUCH_TARGET + spacing.sm : 0;
  const bottom = useTabBarHeight() + spacing.xl + extraHeight;
  return (
    <View aria-live="polite" style={[styles.host, { bottom }]}>
      {toasts.map((toast) => (
        <Toast key={toast.tone} toast={toast} />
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
