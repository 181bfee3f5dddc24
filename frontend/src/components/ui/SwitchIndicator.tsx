import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { useTheme } from '@/theme/useTheme';

export function SwitchIndicator({ value }: { value: boolean }): ReactElement {
  const { colors } = useTheme();
  return (
    <Switch
      value={value}
      trackColor={{ false: colors.borderStrong, true: colors.primary }}
      ios_backgroundColor={colors.borderStrong}
      thumbColor={colors.onScrim}
    />
  );
}
