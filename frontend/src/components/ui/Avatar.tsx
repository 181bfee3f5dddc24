import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { radii } from '@/theme/metrics';

import { Icon } from './Icon';
import { Text } from './Text';

interface AvatarProps {
  /** Null shows an icon instead of initials. */
  name: string | null;
  size: number;
}

function getInitials(name: string): string {
  const initials = name.split(' ').flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  return initials.slice(0, 2).join('').toUpperCase();
}

/** Decorative: the text beside it carries the name. */
export function Avatar({ name, size }: AvatarProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      {name === null ? (
        <Icon name="hiking" size={size * 0.57} color="primary" />
      ) : (
        <Text
          variant="bodyStrong"
          color="primary"
          allowFontScaling={false}
          style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
        >
          {getInitials(name)}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primaryContainer,
  },
}));
