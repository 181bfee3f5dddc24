import { type ReactElement, type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  clampZoom,
  DOUBLE_TAP_SCALE,
  IDENTITY_ZOOM,
  scaleAroundPoint,
  type ZoomBounds,
} from './zoomTransform';

interface ZoomViewProps extends ZoomBounds {
  /** While true, a drag moves the content, and the parent must not scroll. False resets the zoom. */
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  children: ReactNode;
}

/** Pinch, double-tap and drag. Load it with `useGestureViews`: its libraries are large. */
export function ZoomView({
  isZoomed,
  onZoomChange,
  children,
  ...bounds
}: ZoomViewProps): ReactElement {
  const zoom = useSharedValue({ ...IDENTITY_ZOOM });
  const size = { width: bounds.width, height: bounds.height };

  useEffect(() => {
    if (!isZoomed) zoom.set(withTiming({ ...IDENTITY_ZOOM }));
  }, [isZoomed, zoom]);

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      zoom.set(scaleAroundPoint(zoom.get(), scaleChange, { x: focalX, y: focalY }, bounds));
    })
    .onEnd(() => scheduleOnRN(onZoomChange, zoom.get().scale > 1));

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      zoom.set(clampZoom({ scale, x: x + changeX, y: y + changeY }, bounds));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart((point) => {
      if (!isZoomed)
        zoom.set(withTiming(scaleAroundPoint(IDENTITY_ZOOM, DOUBLE_TAP_SCALE, point, bounds)));
      scheduleOnRN(onZoomChange, !isZoomed);
    });

  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureHandlerRootView style={size}>
      <GestureDetector
        gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}
        touchAction={isZoomed ? 'none' : 'pan-x'}
      >
        <View collapsable={false} style={{ ...size, overflow: 'hidden' }}>
          <Animated.View style={animatedStyle}>{children}</Animated.View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
