import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { blockSecondTap } from '@/components/ui/DoubleTapGuard';
import { IconButton } from '@/components/ui/IconButton';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { radii, spacing } from '@/theme/metrics';

interface MapPreviewFrameProps {
  onOpen: () => void;
  style?: StyleProp<ViewStyle>;
  /** A map that is not interactive. */
  children: ReactNode;
}

/** A static map for a scrolling page. A press opens it in full. */
export function MapPreviewFrame({ onOpen, style, children }: MapPreviewFrameProps): ReactElement {
  const { t } = useTranslation('map');
  const styles = useStyles();
  // Place screens stack without limit, while a browser allows about 16 WebGL contexts.
  const isFocused = useIsFocused();

  return (
    <View style={[styles.frame, style]}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={(event) => {
          blockSecondTap(event);
          onOpen();
        }}
        style={StyleSheet.absoluteFill}
      >
        {isFocused && children}
      </Pressable>
      <IconButton
        variant="surface"
        icon="fullscreen"
        label={t('place.open')}
        onPress={onOpen}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    height: 190,
    overflow: 'hidden',
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.primaryContainer,
  },
  button: { position: 'absolute', top: spacing.sm, right: spacing.sm },
}));
