import type { ReactElement } from 'react';
import { Switch as NativeSwitch, Platform, StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET, radii, spacing } from '@/theme/metrics';
import type { TextVariant } from '@/theme/typography';
import { useTheme } from '@/theme/useTheme';

import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface SwitchProps {
  label: string;
  labelVariant?: TextVariant;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the control; the platform's switch only displays the value. */
export function Switch({
  label,
  labelVariant,
  value,
  onValueChange,
  disabled,
}: SwitchProps): ReactElement {
  const { colors } = useTheme();
  const isWeb = Platform.OS === 'web';
  return (
    <PressableScale
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      style={styles.row}
    >
      <Text variant={labelVariant} style={styles.label}>
        {label}
      </Text>
      <View aria-hidden {...(isWeb && { inert: true })} style={styles.indicator}>
        <NativeSwitch
          value={value}
          trackColor={{ false: colors.borderStrong, true: colors.primary }}
          ios_backgroundColor={colors.borderStrong}
          thumbColor={colors.onScrim}
          {...(isWeb && { activeThumbColor: colors.onScrim })}
        />
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    borderRadius: radii.sm,
  },
  label: { flexShrink: 1 },
  indicator: { pointerEvents: 'none' },
});
