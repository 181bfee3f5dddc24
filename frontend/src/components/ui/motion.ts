import { AccessibilityInfo, Platform } from 'react-native';
import { create } from 'zustand';

/** The `useNativeDriver` option of `Animated`. The web has no native driver. */
export const HAS_NATIVE_DRIVER = Platform.OS !== 'web';

/** True while the system's "reduce motion" setting is on. All controls share one subscription. */
export const useIsMotionReduced = create<boolean>((setIsMotionReduced) => {
  void AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
  AccessibilityInfo.addEventListener('reduceMotionChanged', setIsMotionReduced);
  return false;
});
