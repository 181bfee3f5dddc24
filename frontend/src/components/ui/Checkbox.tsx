import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { MIN_TOUCH_TARGET, radii, spacing } from '@/theme/metrics';

import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface CheckboxProps {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  strikeWhenChecked?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Checkbox({
  label,
  checked,
  onChange,
  strikeWhenChecked = false,
  style,
}: CheckboxProps): ReactElement {
  const isStruck = checked && strikeWhenChecked;
  return (
    <PressableScale
      role="checkbox"
      isRepeatable
      aria-label={label}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={[styles.row, style]}
    >
      <Icon
        name={checked ? 'check-box' : 'check-box-outline-blank'}
        size={24}
        color={checked ? 'primary' : 'textSecondary'}
      />
      <Text
        color={isStruck ? 'textSecondary' : 'text'}
        style={[styles.label, isStruck && styles.struck]}
      >
        {label}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radii.sm,
  },
  label: { flex: 1 },
  struck: { textDecorationLine: 'line-through' },
});
