import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { radii, spacing } from '@/theme/metrics';

import { IconButton } from './IconButton';
import { Text } from './Text';

const MAX_COUNT = 99;

interface BadgedIconButtonProps extends ComponentProps<typeof IconButton> {
  /** Zero shows no badge. Screen readers ignore the badge, so `label` must include the count. */
  count: number;
}

export function BadgedIconButton({ count, ...buttonProps }: BadgedIconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <IconButton {...buttonProps} />
      {count > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text variant="micro" color="onAccent" align="center" allowFontScaling={false}>
            {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: spacing.lg,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
}));
