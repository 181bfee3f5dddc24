import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import type { IconName } from '@/theme/icons';
import { MIN_TOUCH_TARGET, radii, spacing } from '@/theme/metrics';

import { Icon } from './Icon';
import { PressableScale, type PressableScaleProps } from './PressableScale';
import { Text } from './Text';

interface ChipProps extends Omit<PressableScaleProps, 'children' | 'onPress'> {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Color of `icon` while the chip is not selected. */
  iconTint?: string;
  trailingIcon?: IconName;
  /** Makes the chip a checkbox. Omit it for a chip that acts as a button. */
  selected?: boolean;
}

export function Chip({
  label,
  onPress,
  icon,
  iconTint,
  trailingIcon,
  selected,
  role = selected === undefined ? 'button' : 'checkbox',
  style,
  ...pressableProps
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = selected ? 'onPrimary' : 'text';
  return (
    <PressableScale
      aria-label={label}
      aria-checked={role === 'button' ? undefined : selected}
      {...pressableProps}
      role={role}
      onPress={() => onPress()}
      style={[styles.touchTarget, style]}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && (
          <Icon name={icon} size={17} color={color} tint={selected ? undefined : iconTint} />
        )}
        <Text variant="label" color={color} numberOfLines={2} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={17} color={color} />}
      </View>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  touchTarget: {
    minWidth: MIN_TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  chip: {
    minHeight: MIN_TOUCH_TARGET - 2 * spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1, paddingHorizontal: spacing.xxs },
}));
