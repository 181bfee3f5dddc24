import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import type { IconName } from '@/theme/icons';
import { MIN_TOUCH_TARGET, radii, spacing } from '@/theme/metrics';

import { Badge } from './Badge';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

export interface ListOption<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName | ReactElement;
  /** Marks a recommended option. */
  badge?: string;
  disabled?: boolean;
}

export interface OptionListProps<Value> {
  title: string;
  options: readonly ListOption<Value>[];
  value: Value | null;
  onSelect: (value: Value) => void;
}

export function OptionList<Value>({
  title,
  options,
  value,
  onSelect,
}: OptionListProps<Value>): ReactElement {
  const styles = useStyles();

  function renderOption(option: ListOption<Value>): ReactElement {
    const isSelected = option.value === value;
    return (
      <PressableScale
        key={String(option.value)}
        role="radio"
        aria-label={[option.label, option.badge, option.description].filter(Boolean).join(', ')}
        aria-checked={isSelected}
        disabled={option.disabled}
        onPress={() => onSelect(option.value)}
        style={[styles.option, isSelected && styles.selected]}
      >
        {typeof option.icon === 'string' ? (
          <Icon name={option.icon} color="primary" />
        ) : (
          option.icon
        )}
        <View style={styles.texts}>
          <View style={styles.labelLine}>
            <Text variant={isSelected ? 'bodyStrong' : 'body'} style={styles.label}>
              {option.label}
            </Text>
            {option.badge !== undefined && (
              <View>
                <Badge tone="success" icon="star" label={option.badge} />
              </View>
            )}
          </View>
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
    <View role="radiogroup" aria-label={title} style={styles.options}>
      {options.map(renderOption)}
    </View>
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
  labelLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  label: { maxWidth: '100%' },
}));
