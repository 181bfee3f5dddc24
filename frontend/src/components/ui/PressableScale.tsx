import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { type KeyboardEvent, type ReactElement, type Ref, useState } from 'react';
import {
  Animated,
  type GestureResponderEvent,
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { blockSecondTap } from './DoubleTapGuard';
import { HAS_NATIVE_DRIVER, useIsMotionReduced } from './motion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_SCALE = 0.97;
const PRESSED_OPACITY = 0.8;
const DISABLED_OPACITY = 0.45;
const SCALE_DURATION_MS = 100;

export interface PressableScaleProps extends Omit<PressableProps, 'style'> {
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
  /** Accepts taps in quick succession, as a stepper must. Otherwise a double tap is one press. */
  isRepeatable?: boolean;
}

/** react-native-web ignores Space on a toggle, and Enter on a link that has no `href`. */
function activateOnKeyDown(event: KeyboardEvent<HTMLElement>): void {
  const control = event.currentTarget;
  const activationKey = control.getAttribute('role') === 'link' ? 'Enter' : ' ';
  if (event.key !== activationKey || event.target !== control || control.hasAttribute('href'))
    return;
  event.preventDefault();
  if (!event.repeat) control.click();
}

function playPressHaptics(): void {
  // A device without a vibration motor rejects, which must not affect the press.
  if (Platform.OS !== 'web') impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}

/** The base of every control. The web's focus ring is in `shell/useSystemAppearance.web.ts`. */
export function PressableScale({
  role = 'button',
  isRepeatable = false,
  style,
  disabled,
  onPress,
  onPressIn,
  onPressOut,
  ...pressableProps
}: PressableScaleProps): ReactElement {
  const [isPressed, setIsPressed] = useState(false);
  const [scale] = useState(() => new Animated.Value(1));
  const isMotionReduced = useIsMotionReduced();
  const needsKeyHandler = Platform.OS === 'web' && role !== 'button';

  function animateScale(toValue: number): void {
    Animated.timing(scale, {
      toValue,
      duration: SCALE_DURATION_MS,
      useNativeDriver: HAS_NATIVE_DRIVER,
    }).start();
  }

  function handlePress(event: GestureResponderEvent): void {
    if (!isRepeatable) blockSecondTap(event);
    playPressHaptics();
    onPress?.(event);
  }

  function handlePressIn(event: GestureResponderEvent): void {
    setIsPressed(true);
    if (!isMotionReduced) animateScale(PRESSED_SCALE);
    onPressIn?.(event);
  }

  function handlePressOut(event: GestureResponderEvent): void {
    setIsPressed(false);
    animateScale(1);
    onPressOut?.(event);
  }

  return (
    <AnimatedPressable
      {...pressableProps}
      {...(needsKeyHandler && { onKeyDown: activateOnKeyDown })}
      role={role}
      disabled={disabled}
      onPress={handlePress}
      onPressIn={handlePressIn}
      onPressOut={handlePressOut}
      style={[
        style,
        { transform: [{ scale }] },
        isPressed && { opacity: PRESSED_OPACITY },
        disabled && { opacity: DISABLED_OPACITY },
      ]}
    />
  );
}
