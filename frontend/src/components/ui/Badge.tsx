import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTonalColors, type TonalColors, type Tone } from '@/theme/colors';
import type { IconName } from '@/theme/icons';
import { radii, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

import { Icon } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
  /** Overrides `tone`, for a category's colors. */
  colors?: TonalColors;
}

export function Badge({ label, icon, tone = 'primary', colors }: BadgeProps): ReactElement {
  const theme = useTheme();
  const { foreground, container } = colors ?? getTonalColors(theme.colors, tone);
  return (
    <View style={[styles.badge, { backgroundColor: container }]}>
      {icon && <Icon name={icon} size={14} tint={foreground} />}
      <Text variant="micro" style={[styles.label, { color: foreground }]}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
