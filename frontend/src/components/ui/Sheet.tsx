import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Easing, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { contentColumn, radii, spacing } from '@/theme/metrics';

import { Heading } from './Heading';
import { IconButton } from './IconButton';
import { ModalLayer } from './ModalLayer';
import { HAS_NATIVE_DRIVER, useIsMotionReduced } from './motion';

const SLIDE_DISTANCE = 80;
const SLIDE_DURATION_MS = 220;

export interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  /** For a search, whose field would otherwise move as the number of results changes. */
  isFullHeight?: boolean;
}

export function Sheet({
  visible,
  title,
  onClose,
  children,
  footer,
  isFullHeight,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useIsMotionReduced();
  const [translateY] = useState(() => new Animated.Value(0));
  const closeButtonRef = useRef<View>(null);

  // A new page unmounts the focused control, and a browser then moves the focus out of the sheet.
  useEffect(() => {
    if (Platform.OS === 'web' && document.activeElement === document.body) {
      closeButtonRef.current?.focus();
    }
  }, [title]);

  useLayoutEffect(() => {
    if (!visible || isMotionReduced) return;
    translateY.setValue(SLIDE_DISTANCE);
    Animated.timing(translateY, {
      toValue: 0,
      duration: SLIDE_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: HAS_NATIVE_DRIVER,
    }).start();
  }, [visible, isMotionReduced, translateY]);

  return (
    <ModalLayer visible={visible} label={title} alignment="flex-end" onClose={onClose}>
      <Animated.View
        style={[
          styles.sheet,
          isFullHeight && styles.fullHeight,
          { paddingBottom: insets.bottom, transform: [{ translateY }] },
        ]}
      >
        <View style={styles.header}>
          <Heading level={2} numberOfLines={3} style={styles.title}>
            {title}
          </Heading>
          <IconButton
            ref={closeButtonRef}
            icon="close"
            label={t('actions.close')}
            onPress={onClose}
          />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </ModalLayer>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  sheet: {
    ...contentColumn,
    flexShrink: 1,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.surface,
  },
  fullHeight: { flexGrow: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingTop: spacing.md,
  },
  title: { flex: 1 },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
  footer: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
