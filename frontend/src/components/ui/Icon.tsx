import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactElement } from 'react';

import type { ColorToken } from '@/theme/colors';
import type { IconName } from '@/theme/icons';
import { useTheme } from '@/theme/useTheme';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
  /** A theme color that is not a token, such as a category's. Overrides `color`. */
  tint?: string;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 22, color = 'text', tint }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <MaterialIcons aria-hidden name={name} size={size} color={tint ?? colors[color]} />;
}
