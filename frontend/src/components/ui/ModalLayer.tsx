import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Animated, KeyboardAvoidingView, Modal, Platform, StyleSheet } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

import { blockSecondTap } from './DoubleTapGuard';
import { IosModal } from './IosModal';
import { HAS_NATIVE_DRIVER, useIsMotionReduced } from './motion';

const FADE_DURATION_MS = 200;

interface ModalLayerProps {
  visible: boolean;
  label: string;
  alignment: 'center' | 'flex-end';
  /** Called for the backdrop, Android's back button, VoiceOver's escape gesture and Escape. */
  onClose: () => void;
  children: ReactNode;
}

/** react-native-web returns the focus to a modal's opener only if no field has `autoFocus`. */
function WebFocusRestorer(): null {
  const [opener] = useState(() => document.activeElement);
  useEffect(
    () => (): void => {
      if (opener instanceof HTMLElement && document.activeElement === document.body) {
        opener.focus({ preventScroll: true });
      }
    },
    [opener],
  );
  return null;
}

/** A responder and not a Pressable, which would take the dialog's initial focus. */
function Backdrop({ fadesIn, onPress }: { fadesIn: boolean; onPress: () => void }): ReactElement {
  const { colors } = useTheme();
  const [opacity] = useState(() => new Animated.Value(fadesIn ? 0 : 1));
  useEffect(() => {
    if (!fadesIn) return;
    Animated.timing(opacity, {
      toValue: 1,
      duration: FADE_DURATION_MS,
      useNativeDriver: HAS_NATIVE_DRIVER,
    }).start();
  }, [fadesIn, opacity]);

  return (
    <Animated.View
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderRelease={(event) => {
        // Stops a touch browser from sending a click to the screen underneath.
        event.preventDefault();
        blockSecondTap(event);
        onPress();
      }}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop, opacity }]}
    />
  );
}

/** The backdrop and keyboard handling that sheets and dialogs share. */
export function ModalLayer({
  visible,
  label,
  alignment,
  onClose,
  children,
}: ModalLayerProps): ReactElement | null {
  // A modal covers the window, while the inset is relative to the area below the app's top bars.
  const paddingTop = useSafeAreaFrame().y + useSafeAreaInsets().top + spacing.xl;
  const isMotionReduced = useIsMotionReduced();
  const isIos = Platform.OS === 'ios';
  const modalProps = {
    'aria-label': label,
    transparent: true,
    statusBarTranslucent: true,
    navigationBarTranslucent: true,
    onRequestClose: onClose,
    children: (
      <>
        {Platform.OS === 'web' && <WebFocusRestorer />}
        <Backdrop fadesIn={isIos && !isMotionReduced} onPress={onClose} />
        {/* An edge-to-edge Android window is not resized for the keyboard, so it needs padding too. */}
        <KeyboardAvoidingView
          behavior="padding"
          onAccessibilityEscape={onClose}
          style={[styles.layer, { justifyContent: alignment, paddingTop }]}
        >
          {children}
        </KeyboardAvoidingView>
      </>
    ),
  };
  if (isIos) return visible ? <IosModal {...modalProps} /> : null;
  return (
    <Modal {...modalProps} visible={visible} animationType={isMotionReduced ? 'none' : 'fade'} />
  );
}

const styles = StyleSheet.create({ layer: { flex: 1, pointerEvents: 'box-none' } });
