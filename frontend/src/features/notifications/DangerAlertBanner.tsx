import { usePathname } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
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
import { useNowMs } from '@/services/useNowMs';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { contentColumn, spacing } from '@/theme/metrics';

import { describeNotification } from './describeNotification';
import { useReadMutation, useUnreadSummary } from './notificationQueries';
import { isPresentable } from './presentNotifications';
import { useOpenNotification } from './useOpenNotification';

/** During navigation the banner shrinks the map, so it must hide without a press. */
const NAVIGATION_TIMEOUT_MS = 6000;

/** Shows above every screen while the recent alert of an active danger is unread. */
export function DangerAlertBanner(): ReactElement | null {
  const { t } = useTranslation('notifications');
  const styles = useStyles();
  const locale = useLocale();
  const { top } = useSafeAreaInsets();
  const isNavigating = usePathname() === '/navigation';
  const openNotification = useOpenNotification();
  const { mutate: markRead } = useReadMutation();
  const [hiddenIds, setHiddenIds] = useState<string[]>([]);
  const alerts = useUnreadSummary()?.items.filter(({ payload }) => payload.kind === 'danger') ?? [];
  const nowMs = useNowMs({ isEnabled: alerts.length > 0 });
  const alert = alerts.find((item) => isPresentable(item, nowMs) && !hiddenIds.includes(item.id));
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
    <View key={id} role="alert" aria-live="assertive" style={[styles.banner, { paddingTop: top }]}>
      <StatusBar style="light" />
      <View style={styles.row}>
        <PressableScale
          aria-label={label}
          onPress={() => {
            setHiddenIds([...hiddenIds, id]);
            openNotification({ id, href: description.href });
          }}
          style={styles.content}
        >
          <Icon name="warning" size={24} color="onScrim" />
          <View style={styles.texts}>
            <Text variant="label" color="onScrim">
              {description.title}
            </Text>
            <Text variant="caption" color="onScrim" numberOfLines={2}>
              {description.body}
            </Text>
          </View>
        </PressableScale>
        <IconButton
          icon="close"
          color="onScrim"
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

const useStyles = createThemedStyles(({ colors }) => ({
  banner: { backgroundColor: colors.alertSurface },
  row: { ...contentColumn, flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
}));
