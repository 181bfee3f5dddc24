import { usePathname } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useLocale } from '@/i18n/useLocale';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { contentColumn, radii, spacing } from '@/theme/metrics';

import { describeNotification } from './describeNotification';
import { useReadMutation, useUnreadSummary } from './notificationQueries';
import { isRecentNotification } from './presentNotifications';
import { useOpenNotification } from './useOpenNotification';

/** During navigation the banner covers the next instruction, so it must hide without a press. */
const NAVIGATION_TIMEOUT_MS = 6000;

/** Floats over every screen while a recent danger alert is unread. */
export function DangerAlertBanner(): ReactElement | null {
  const { t } = useTranslation('notifications');
  const styles = useStyles();
  const locale = useLocale();
  const { top } = useSafeAreaInsets();
  const isNavigating = usePathname() === '/navigation';
  const openNotification = useOpenNotification();
  const { mutate: markRead } = useReadMutation();
  const [hiddenIds, setHiddenIds] = useState<string[]>([]);
  const alert = useUnreadSummary()?.items.find(
    (item) =>
      item.payload.kind === 'danger' && isRecentNotification(item) && !hiddenIds.includes(item.id),
  );
  const id = alert?.id;
  const description = alert && describeNotification(alert.payload, locale);
  const label = description && `${description.title}, ${description.body}`;
  useAnnouncement(label);

  useEffect(() => {
    if (!isNavigating || !id) return;
    const timer = setTimeout(() => setHiddenIds((ids) => [...ids, id]), NAVIGATION_TIMEOUT_MS);
    return (): void => clearTimeout(timer);
  }, [id, isNavigating]);

  if (!id || !description) return null;
  return (
    <View style={[styles.host, { top: top + spacing.sm }]}>
      <View key={id} role="alert" aria-live="assertive" style={styles.banner}>
        <PressableScale
          aria-label={label}
          onPress={() => {
            setHiddenIds([...hiddenIds, id]);
            openNotification({ id, href: description.href });
          }}
          style={styles.content}
        >
          <View style={styles.iconCircle}>
            <Icon name="warning" size={22} color="danger" />
          </View>
          <View style={styles.texts}>
            <Text variant="bodyStrong" color="onDanger">
              {description.title}
            </Text>
            <Text variant="caption" color="onDanger" numberOfLines={2}>
              {description.body}
            </Text>
          </View>
        </PressableScale>
        <IconButton
          icon="close"
          color="onDanger"
          label={t('dismissAlert')}
          onPress={() => {
            setHiddenIds([...hiddenIds, id]);
            markRead({ id });
          }}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  host: {
    ...contentColumn,
    position: 'absolute',
    paddingHorizontal: spacing.sm,
    pointerEvents: 'box-none',
  },
  banner: {
    ...shadows.raised,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderRadius: radii.lg,
    backgroundColor: colors.danger,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.lg,
  },
  iconCircle: { padding: spacing.sm, borderRadius: radii.pill, backgroundColor: colors.onDanger },
  texts: { flex: 1 },
}));
