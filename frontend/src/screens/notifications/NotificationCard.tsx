import type {
  InboxNotification,
  NotificationKind,
} from '@vadrouille/domain/notifications/notification';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { describeNotification } from '@/features/notifications/describeNotification';
import { useOpenNotification } from '@/features/notifications/useOpenNotification';
import { useFormatters } from '@/i18n/useFormatters';
import { useLocale } from '@/i18n/useLocale';
import { createThemedStyles } from '@/theme/createThemedStyles';
import type { IconName } from '@/theme/icons';
import { radii, spacing } from '@/theme/metrics';

const KIND_ICONS: Record<NotificationKind, IconName> = {
  danger: 'warning',
  submission: 'add-location-alt',
  moderation: 'gavel',
  reply: 'chat-bubble',
  challenge: 'emoji-events',
};

export function NotificationCard({
  notification,
}: {
  notification: InboxNotification;
}): ReactElement {
  const { id, payload, isRead, createdAt } = notification;
  const { t } = useTranslation('notifications');
  const styles = useStyles();
  const { formatDate, formatTime } = useFormatters();
  const openNotification = useOpenNotification();
  const { title, body, href } = describeNotification(payload, useLocale());
  const time = `${formatDate(createdAt)} · ${formatTime(Date.parse(createdAt))}`;
  const isDanger = payload.kind === 'danger';
  return (
    <PressableScale
      aria-label={[!isRead && t('unread'), title, body, time].filter(Boolean).join(', ')}
      onPress={() => openNotification({ id, href })}
    >
      <Card style={styles.card}>
        <View style={[styles.iconTile, isDanger && styles.dangerIconTile]}>
          <Icon name={KIND_ICONS[payload.kind]} size={20} color={isDanger ? 'danger' : 'primary'} />
        </View>
        <View style={styles.texts}>
          <Text variant={isRead ? 'body' : 'bodyStrong'}>{title}</Text>
          <Text variant="caption">{body}</Text>
          <Text variant="caption" color="textSecondary">
            {time}
          </Text>
        </View>
        {!isRead && <Icon name="circle" size={12} color="danger" />}
      </Card>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  iconTile: {
    padding: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.primaryContainer,
  },
  dangerIconTile: { backgroundColor: colors.dangerContainer },
  texts: { flex: 1, gap: spacing.xxs },
}));
