import { memo, type ReactElement, type Ref, useImperativeHandle } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
  PointerType,
} from 'react-native-gesture-handler';
import Animated, { interpolate, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { radii } from '@/theme/metrics';

/** Points of travel after which a touch is a drag (horizontal) or the page's scroll (vertical). */
const DRAG_THRESHOLD = 6;
const SCROLL_THRESHOLD = 8;
const THUMB_SIZE = 14;

export interface ScrubViewHandle {
  moveCursor: (x: number) => void;
}

interface ScrubViewProps {
  ref: Ref<ScrubViewHandle>;
  width: number;
  /** The line that the thumb follows, in points. `xs` is ascending. */
  curve: { xs: number[]; ys: number[] };
  onScrub: (x: number) => void;
}

/** Fills its parent with a cursor that follows a drag, a tap or the mouse on the UI thread. */
export const ScrubView = memo(function ScrubView({
  ref,
  width,
  curve: { xs, ys },
  onScrub,
}: ScrubViewProps): ReactElement {
  const styles = useStyles();
  // A share of `width`, which stays valid when the window is resized.
  const cursorRatio = useSharedValue<number | null>(null);
  useImperativeHandle(ref, () => ({ moveCursor: (x) => cursorRatio.set(x / width) }));

  const followPointer = (event: { x: number }): void => {
    'worklet';
    const x = Math.min(Math.max(event.x, 0), width);
    cursorRatio.set(x / width);
    scheduleOnRN(onScrub, x);
  };
  const pan = Gesture.Pan()
    .withTestId('scrub')
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-SCROLL_THRESHOLD, SCROLL_THRESHOLD])
    .onStart(followPointer)
    .onUpdate(followPointer);
  const tap = Gesture.Tap().maxDistance(DRAG_THRESHOLD).onStart(followPointer);
  const hover = Gesture.Hover().onUpdate((event) => {
    if (event.pointerType !== PointerType.TOUCH) followPointer(event);
  });

  const cursorStyle = useAnimatedStyle(() => ({
    opacity: cursorRatio.get() === null ? 0 : 1,
    transform: [{ translateX: (cursorRatio.get() ?? 0) * width }],
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: interpolate((cursorRatio.get() ?? 0) * width, xs, ys, 'clamp') }],
  }));

  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={Gesture.Simultaneous(pan, tap, hover)} touchAction="pan-y">
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <Animated.View testID="scrub-cursor" style={[styles.cursor, cursorStyle]}>
            <Animated.View style={[styles.thumb, thumbStyle]} />
          </Animated.View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  cursor: {
    width: 1,
    height: '100%',
    alignItems: 'center',
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginTop: -THUMB_SIZE / 2,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.text,
  },
}));
