import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET, radii, spacing } from '@/theme/metrics';
import type { TextVariant } from '@/theme/typography';

import { PressableScale } from './PressableScale';
import { SwitchIndicator } from './SwitchIndicator';
import { Text, type TextProps } from './Text';

interface SwitchProps {
  label: string;
  labelVariant?: TextVariant;
  labelAlign?: TextProps['align'];
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the control; the indicator only displays the value. */
export function Switch({
  label,
  labelVariant,
  labelAlign,
  value,
  onValueChange,
  disabled,
}: SwitchProps): ReactElement {
  return (
    <PressableScale
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      style={styles.row}
    >
      <Text variant={labelVariant} align={labelAlign} style={styles.label}>
        {label}
      </Text>
      <View aria-hidden style={styles.indicator}>
        <SwitchIndicator value={value} />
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
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
  },
  label: { flexShrink: 1 },
  indicator: { pointerEvents: 'none' },
});
