import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { ColorToken } from '@/theme/colors';
import type { IconName } from '@/theme/icons';
import { MIN_TOUCH_TARGET, radii, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

import { Icon } from './Icon';
import { PressableScale, type PressableScaleProps } from './PressableScale';
import { Text } from './Text';

type ButtonVariant = 'primary' | 'secondary' | 'accent' | 'danger' | 'text';

const VARIANT_COLORS: Record<ButtonVariant, { foreground: ColorToken; fill?: ColorToken }> = {
  primary: { foreground: 'onPrimary', fill: 'primary' },
  secondary: { foreground: 'primary', fill: 'primaryContainer' },
  accent: { foreground: 'onAccent', fill: 'accent' },
  danger: { foreground: 'onDanger', fill: 'danger' },
  text: { foreground: 'accentText' },
};

interface ButtonProps extends Omit<PressableScaleProps, 'children' | 'onPress'> {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** Overrides the variant's label and icon color. */
  color?: ColorToken;
  icon?: IconName;
  loading?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  color,
  icon,
  loading = false,
  disabled,
  style,
  ...pressableProps
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { fill } = VARIANT_COLORS[variant];
  const foreground = color ?? VARIANT_COLORS[variant].foreground;
  return (
    <PressableScale
      aria-label={label}
      aria-busy={loading}
      {...pressableProps}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[styles.button, fill && [styles.filled, { backgroundColor: colors[fill] }], style]}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!loading && icon && <Icon name={icon} size={20} color={foreground} />}
      <Text
        variant={fill ? 'bodyStrong' : 'label'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_TARGET,
    minWidth: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.lg,
  },
  filled: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  label: { flexShrink: 1 },
});
