import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { PressableScale, type PressableScaleProps } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import type { ColorToken } from '@/theme/colors';
import type { IconName } from '@/theme/icons';
import { MIN_TOUCH_TARGET, radii, spacing } from '@/theme/metrics';

interface ReactionButtonProps extends Omit<PressableScaleProps, 'children'> {
  icon: IconName;
  label: string;
  /** Shown instead of `label`, which screen readers still read. It may be empty. */
  text?: string;
  color?: ColorToken;
}

/** A button in the row under a review, a reply or a photo. */
export function ReactionButton({
  icon,
  label,
  text = label,
  color = 'textSecondary',
  style,
  ...pressableProps
}: ReactionButtonProps): ReactElement {
  return (
    <PressableScale {...pressableProps} aria-label={label} style={[styles.button, style]}>
      <Icon name={icon} size={20} color={color} />
      {text !== '' && (
        <Text variant="label" color={color}>
          {text}
        </Text>
      )}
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
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.md,
  },
});
