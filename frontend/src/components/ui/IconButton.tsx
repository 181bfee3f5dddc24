import type { ReactElement } from 'react';

import type { ColorToken } from '@/theme/colors';
import { createThemedStyles } from '@/theme/createThemedStyles';
import type { IconName } from '@/theme/icons';
import { MIN_TOUCH_TARGET, radii } from '@/theme/metrics';

import { Icon } from './Icon';
import { PressableScale, type PressableScaleProps } from './PressableScale';

type IconButtonVariant = 'plain' | 'surface' | 'primary' | 'scrim';

const ICON_COLORS: Record<IconButtonVariant, ColorToken> = {
  plain: 'text',
  surface: 'primary',
  primary: 'onPrimary',
  scrim: 'onScrim',
};

interface IconButtonProps extends Omit<PressableScaleProps, 'children' | 'onPress'> {
  icon: IconName;
  /** Read by screen readers instead of the icon. */
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  color?: ColorToken;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  style,
  ...pressableProps
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <PressableScale
      {...pressableProps}
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], style]}
    >
      <Icon name={icon} size={24} color={color ?? ICON_COLORS[variant]} />
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  plain: {},
  surface: { backgroundColor: colors.surface, ...shadows.raised },
  primary: { backgroundColor: colors.primary },
  scrim: { backgroundColor: colors.scrim },
}));
