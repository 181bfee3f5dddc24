import { usePathname } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useIsOnline } from '@/services/connectivity';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { spacing } from '@/theme/metrics';

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // The navigation screen has its own offline notice.
  const isNavigating = usePathname() === '/navigation';
  const message = useIsOnline() || isNavigating ? null : t('offlineBanner');
  useAnnouncement(message);

  if (message === null) return null;
  return (
    <View role="alert" aria-live="polite" style={[styles.banner, { paddingTop: insets.top }]}>
      <StatusBar style="light" />
      <Icon name="cloud-off" size={16} color="onScrim" />
      <Text variant="micro" color="onScrim" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.offlineSurface,
  },
  message: { flexShrink: 1, paddingVertical: spacing.sm },
}));
