import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDocumentTitle } from '@/services/useDocumentTitle';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { contentColumn, spacing } from '@/theme/metrics';

import { ActionBar } from './ActionBar';

interface ScreenProps {
  /** Names the browser tab. */
  title?: string;
  /** Puts the children in a padded scroll view. Leave it off for a virtualized list. */
  scrollable?: boolean;
  /** For a child that scrolls across the whole window and applies `contentColumn` itself. */
  fullWidth?: boolean;
  /** The vertical safe-area edges to stay clear of. The tab bar already covers the bottom. */
  edges?: readonly ('top' | 'bottom')[];
  /** Stays fixed above the content. */
  header?: ReactNode;
  /** An action bar below the content. It covers the bottom safe area itself. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({
  title,
  scrollable = false,
  fullWidth = false,
  edges = ['top'],
  header,
  footer,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  useDocumentTitle(title);

  const safeAreaPadding = {
    paddingTop: edges.includes('top') ? insets.top : 0,
    paddingBottom: edges.includes('bottom') ? insets.bottom : 0,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View role="main" style={[styles.screen, safeAreaPadding]}>
      {Boolean(header) && <View style={contentColumn}>{header}</View>}
      {scrollable ? (
        // iOS insets the scroll view for the keyboard; an edge-to-edge Android window needs padding.
        <KeyboardAvoidingView
          behavior="padding"
          enabled={Platform.OS === 'android'}
          keyboardVerticalOffset={frame.y}
          style={styles.fill}
        >
          <ScrollView
            tabIndex={Platform.OS === 'web' ? 0 : undefined}
            automaticallyAdjustKeyboardInsets
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.scrollContent}
          >
            {children}
          </ScrollView>
        </KeyboardAvoidingView>
      ) : (
        <View style={fullWidth ? styles.fill : styles.content}>{children}</View>
      )}
      {Boolean(footer) && (
        <ActionBar>
          <View style={styles.footerContent}>{footer}</View>
        </ActionBar>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  footerContent: { ...contentColumn, gap: spacing.sm, paddingHorizontal: spacing.lg },
  content: { ...contentColumn, flex: 1 },
  scrollContent: {
    ...contentColumn,
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
}));
