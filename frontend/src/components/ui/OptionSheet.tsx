import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import type { IconName } from '@/theme/icons';
import { MIN_TOUCH_TARGET, radii, spacing } from '@/theme/metrics';

import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Sheet } from './Sheet';
import { Text } from './Text';

export interface SheetOption<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  disabled?: boolean;
}

interface OptionSheetProps<Value> {
  visible: boolean;
  title: string;
  options: readonly SheetOption<Value>[];
  value: Value;
  onSelect: (value: Value) => void;
  /** Also called after a selection. */
  onClose: () => void;
}

export function OptionSheet<Value>({
  visible,
  title,
  options,
  value,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  const styles = useStyles();

  function renderOption(option: SheetOption<Value>): ReactElement {
    const isSelected = option.value === value;
    return (
      <PressableScale
        key={String(option.value)}
        role="radio"
        aria-label={[option.label, option.description].filter(Boolean).join(', ')}
        aria-checked={isSelected}
        disabled={option.disabled}
        onPress={() => {
          onClose();
          onSelect(option.value);
        }}
        style={[styles.option, isSelected && styles.selected]}
      >
        {option.icon && <Icon name={option.icon} color="primary" />}
        <View style={styles.texts}>
          <Text variant={isSelected ? 'bodyStrong' : 'body'}>{option.label}</Text>
          {option.description !== undefined && (
            <Text variant="caption" color="textSecondary">
              {option.description}
            </Text>
          )}
        </View>
        <Icon
          name={isSelected ? 'check-circle' : 'radio-button-unchecked'}
          color={isSelected ? 'primary' : 'borderStrong'}
        />
      </PressableScale>
    );
  }

  return (
    <Sheet visible={visible} title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title} style={styles.options}>
        {options.map(renderOption)}
      </View>
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  options: { gap: spacing.xs },
  option: {
    minHeight: MIN_TOUCH_TARGET + spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  selected: { backgroundColor: colors.primaryContainer },
  texts: { flex: 1 },
}));
