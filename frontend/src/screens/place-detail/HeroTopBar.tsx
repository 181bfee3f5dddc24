import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { goBack } from '@/services/navigation';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { contentColumn, spacing } from '@/theme/metrics';

import { TOP_BAR_HEIGHT } from './layout';

export interface HeroTopBarProps {
  /** Undefined while loading, when the bar has only its back button. */
  title: string | undefined;
  renderActions: (variant: 'plain' | 'scrim') => ReactNode;
  /** True for an opaque bar with the name, false for translucent buttons over the picture. */
  isCompact: boolean;
}

export function HeroTopBar({ title, renderActions, isCompact }: HeroTopBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const variant = isCompact ? 'plain' : 'scrim';

  return (
    <View
      style={[
        styles.bar,
        isCompact && styles.compactBar,
        { height: TOP_BAR_HEIGHT + insets.top, paddingTop: insets.top },
      ]}
    >
      {title !== undefined && isFocused && !isCompact && (
        <>
          <StatusBar style="light" />
          <View style={[styles.statusBarScrim, { height: insets.top }]} />
        </>
      )}
      <IconButton icon="arrow-back" label={t('actions.back')} variant={variant} onPress={goBack} />
      <Text variant="heading" numberOfLines={1} aria-hidden style={styles.title}>
        {isCompact && title}
      </Text>
      {renderActions(variant)}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    ...contentColumn,
    position: 'absolute',
    top: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
  compactBar: {
    pointerEvents: 'auto',
    backgroundColor: colors.background,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  statusBarScrim: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.backdrop,
  },
  title: { flex: 1 },
}));
