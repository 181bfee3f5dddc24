import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { KeyboardAvoidingView, Modal, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

import { useIsMotionReduced } from './motion';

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

/** The backdrop and keyboard handling that sheets and dialogs share. */
export function ModalLayer({
  visible,
  label,
  alignment,
  onClose,
  children,
}: ModalLayerProps): ReactElement {
  const { colors } = useTheme();
  // A modal covers the window, while the inset is relative to the area below the app's top bars.
  const paddingTop = useSafeAreaFrame().y + useSafeAreaInsets().top + spacing.xl;
  const isMotionReduced = useIsMotionReduced();
  return (
    <Modal
      aria-label={label}
      visible={visible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      {Platform.OS === 'web' && <WebFocusRestorer />}
      {/* A responder and not a Pressable, which would take the dialog's initial focus. */}
      <View
        aria-hidden
        onStartShouldSetResponder={() => true}
        onResponderRelease={(event) => {
          // Stops a touch browser from sending a click to the screen underneath.
          event.preventDefault();
          onClose();
        }}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
      />
      {/* An edge-to-edge Android window is not resized for the keyboard, so it needs padding too. */}
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[styles.layer, { justifyContent: alignment, paddingTop }]}
      >
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1, pointerEvents: 'box-none' } });
