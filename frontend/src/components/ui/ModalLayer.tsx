import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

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

/** The backdrop and keyboard handling that sheets and dialogs share. */
export function ModalLayer({
  visible,
  label,
  alignment,
  onClose,
  children,
}: ModalLayerProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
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
        style={[styles.layer, { justifyContent: alignment, paddingTop: insets.top + spacing.xl }]}
      >
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1, pointerEvents: 'box-none' } });
