import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import type { IconName } from '@/theme/icons';
import { radii, spacing } from '@/theme/metrics';

import type { Action } from './action';
import { Button } from './Button';
import { Heading } from './Heading';
import { Icon } from './Icon';
import { Text } from './Text';

const MAX_MESSAGE_WIDTH = 360;

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** Describes the next action. */
  message: string;
  action?: Action;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.iconCircle}>
        <Icon name={icon} size={40} color="primary" />
      </View>
      <Heading level={2} variant="title" align="center">
        {title}
      </Heading>
      <Text color="textSecondary" align="center" style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxl,
  },
  iconCircle: {
    marginBottom: spacing.sm,
    padding: spacing.xl,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryContainer,
  },
  message: { width: '100%', maxWidth: MAX_MESSAGE_WIDTH },
  action: { maxWidth: '100%', marginTop: spacing.lg, paddingHorizontal: spacing.xl },
}));
