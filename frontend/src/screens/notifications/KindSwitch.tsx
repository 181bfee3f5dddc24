import { ALERT_RADIUS_M } from '@vadrouille/domain/notifications/alert-position';
import type { NotificationKind } from '@vadrouille/domain/notifications/notification';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Switch } from '@/components/ui/Switch';
import { Text } from '@/components/ui/Text';
import { useSettingsMutation } from '@/features/notifications/notificationQueries';
import { useFormatters } from '@/i18n/useFormatters';
import { showToast } from '@/services/toasts';
import { spacing } from '@/theme/metrics';

interface KindSwitchProps {
  kind: NotificationKind;
  savedValue: boolean;
  onEnable?: () => void;
}

/** Shows the new value while it is being saved, and reverts to `savedValue` after a failure. */
export function KindSwitch({ kind, savedValue, onEnable }: KindSwitchProps): ReactElement {
  const { t } = useTranslation('notifications');
  const { formatDistance } = useFormatters();
  const { mutate, isPending, variables } = useSettingsMutation();

  function saveValue(value: boolean): void {
    mutate(
      { [kind]: value },
      { onError: () => showToast({ tone: 'error', message: t('saveFailed') }) },
    );
    if (value) onEnable?.();
  }

  return (
    <View style={styles.row}>
      <Switch
        label={t(`kinds.${kind}.label`)}
        labelVariant="bodyStrong"
        value={isPending ? variables[kind] === true : savedValue}
        onValueChange={saveValue}
      />
      <Text variant="caption" color="textSecondary" style={styles.description}>
        {t(`kinds.${kind}.description`, { radius: formatDistance(ALERT_RADIUS_M / 1000) })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  description: { marginTop: -spacing.xs, pointerEvents: 'none' },
});
