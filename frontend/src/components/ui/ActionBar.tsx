import { useFocusEffect } from 'expo-router';
import { type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useActionBarStore } from '@/services/toasts';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { spacing } from '@/theme/metrics';

/** Relative, because the next screen may gain the focus before this one loses it. */
function addBarHeight(delta: number): void {
  useActionBarStore.setState(({ height }) => ({ height: height + delta }));
}

/** The bar at the bottom of a screen. It reports its height, so that no toast covers it. */
export function ActionBar({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(0);

  useFocusEffect(
    useCallback(() => {
      addBarHeight(height);
      return (): void => addBarHeight(-height);
    }, [height]),
  );

  return (
    <View
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}
      onLayout={({ nativeEvent }) => setHeight(Math.ceil(nativeEvent.layout.height))}
    >
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    paddingTop: spacing.md,
    backgroundColor: colors.surface,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
}));
