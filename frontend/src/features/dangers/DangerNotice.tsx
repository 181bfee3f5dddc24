import type { DangerWarning } from '@vadrouille/domain/dangers/danger-warnings';
import { DANGER_REACHED_M } from '@vadrouille/domain/dangers/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/i18n/useFormatters';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { radii, spacing } from '@/theme/metrics';

/** The on-screen warning of a navigation. */
export function DangerNotice({ danger, distanceM }: DangerWarning): ReactElement {
  const { t } = useTranslation('dangers');
  const styles = useStyles();
  const distance = useFormatters().formatDistance(distanceM / 1000);
  const type = t(`types.${danger.type}`);
  return (
    <View style={styles.notice}>
      <Icon name="warning" color="danger" />
      {/* The distance changes with each fix, which a screen reader must not repeat. */}
      <View aria-live="off" style={styles.texts}>
        <Text variant="bodyStrong" color="danger">
          {t(distanceM <= DANGER_REACHED_M ? 'here' : 'ahead', { type, distance })}
        </Text>
        {danger.note !== '' && (
          <Text variant="caption" numberOfLines={3}>
            {danger.note}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  notice: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.lg,
    borderWidth: 2,
    borderColor: colors.danger,
    backgroundColor: colors.dangerContainer,
    ...shadows.raised,
  },
  texts: { flex: 1 },
}));
