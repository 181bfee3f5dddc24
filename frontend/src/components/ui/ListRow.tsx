import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import type { IconName } from '@/theme/icons';
import { MIN_TOUCH_TARGET, radii, spacing } from '@/theme/metrics';

import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface ListRowProps {
  label: string;
  icon?: IconName;
  description?: string;
  value?: string;
  /** Without it the row is plain text. */
  onPress?: () => void;
  destructive?: boolean;
  hasChevron?: boolean;
  /** Replaces the chevron of a row that does not navigate. */
  actionIcon?: IconName;
}

export function ListRow({
  label,
  icon,
  description,
  value,
  onPress,
  destructive = false,
  actionIcon,
  hasChevron = !actionIcon,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      {icon && (
        <View style={[styles.iconTile, destructive && styles.destructiveIconTile]}>
          <Icon name={icon} size={20} color={destructive ? 'danger' : 'primary'} />
        </View>
      )}
      <View style={styles.texts}>
        <View style={styles.labelLine}>
          <Text color={destructive ? 'danger' : 'text'} style={styles.label}>
            {label}
          </Text>
          {value !== undefined && (
            <Text variant="caption" color="textSecondary" style={styles.label}>
              {value}
            </Text>
          )}
        </View>
        {description !== undefined && (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
    </>
  );

  if (!onPress)
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  return (
    <PressableScale
      aria-label={[label, value, description].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
      {actionIcon && <Icon name={actionIcon} color="primary" />}
      {hasChevron && <Icon name="chevron-right" color="textSecondary" />}
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: MIN_TOUCH_TARGET + spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.sm,
  },
  iconTile: {
    padding: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.primaryContainer,
  },
  destructiveIconTile: { backgroundColor: colors.dangerContainer },
  texts: { flex: 1, paddingVertical: spacing.xs },
  // The value wraps under the label when both do not fit on one line.
  labelLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  label: { maxWidth: '100%' },
}));
