import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { radii, spacing } from '@/theme/metrics';

import { useUnreadSummary } from './notificationQueries';

const BADGE_MAX_COUNT = 99;

export function InboxButton(): ReactElement {
  const { t } = useTranslation('notifications');
  const styles = useStyles();
  const count = useUnreadSummary()?.unreadCount ?? 0;
  return (
    <View>
      <IconButton
        variant="surface"
        icon="notifications-none"
        label={count > 0 ? `${t('title')}, ${t('unreadCount', { count })}` : t('title')}
        onPress={() => router.push('/notifications')}
      />
      {count > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text variant="micro" color="onDanger" align="center">
            {count > BADGE_MAX_COUNT ? `${BADGE_MAX_COUNT}+` : count}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    end: -spacing.xs,
    minWidth: 20,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.danger,
    pointerEvents: 'none',
  },
}));
