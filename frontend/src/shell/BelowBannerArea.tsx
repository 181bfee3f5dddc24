import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

/**
 * Fills the space under its sibling banners, and removes the part of the top inset that they cover.
 * A nested `SafeAreaProvider` does so on phones only.
 */
export function BelowBannerArea({ children }: { children: ReactNode }): ReactElement {
  const parentInsets = useSafeAreaInsets();
  const parentFrame = useSafeAreaFrame();
  const [offsetY, setOffsetY] = useState(0);
  const insets = useMemo(
    () => ({ ...parentInsets, top: Math.max(0, parentInsets.top - offsetY) }),
    [parentInsets, offsetY],
  );
  const frame = useMemo(
    () => ({ ...parentFrame, y: parentFrame.y + offsetY, height: parentFrame.height - offsetY }),
    [parentFrame, offsetY],
  );
  return (
    <View style={styles.fill} onLayout={({ nativeEvent }) => setOffsetY(nativeEvent.layout.y)}>
      <SafeAreaFrameContext value={frame}>
        <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
      </SafeAreaFrameContext>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
