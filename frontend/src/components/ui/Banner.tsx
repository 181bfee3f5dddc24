import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { getTonalColors, type Tone } from '@/theme/colors';
import type { IconName } from '@/theme/icons';
import { radii, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

import type { Action } from './action';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

type BannerTone = Exclude<Tone, 'primary'>;

const TONE_ICONS: Record<BannerTone, IconName> = {
  info: 'info',
  success: 'check-circle',
  warning: 'info',
  danger: 'warning',
};

interface BannerProps {
  message: string;
  title?: string;
  tone?: BannerTone;
  icon?: IconName;
  action?: Action;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  message,
  title,
  tone = 'info',
  icon,
  action,
  style,
}: BannerProps): ReactElement {
  const { container } = getTonalColors(useTheme().colors, tone);
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      // On Android, the role alone announces nothing.
      aria-live={tone === 'danger' ? 'assertive' : undefined}
      style={[styles.banner, { backgroundColor: container }, style]}
    >
      <Icon name={icon ?? TONE_ICONS[tone]} color={tone} />
      <View style={styles.content}>
        <View style={styles.texts}>
          {title !== undefined && (
            <Text variant="label" color={tone}>
              {title}
            </Text>
          )}
          <Text variant="caption">{message}</Text>
        </View>
        {action && <Button variant="text" color={tone} {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    padding: spacing.xs,
    borderRadius: radii.lg,
  },
  // A long action label wraps under the message.
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  texts: { flexGrow: 1, flexBasis: '60%', padding: spacing.sm },
});
