import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Heading } from '@/components/ui/Heading';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { createThemedStyles } from '@/theme/createThemedStyles';
import type { IconName } from '@/theme/icons';
import { radii, spacing } from '@/theme/metrics';

interface StepHeadingProps {
  icon: IconName;
  title: string;
  message: string;
}

export function StepHeading({ icon, title, message }: StepHeadingProps): ReactElement {
  const styles = useStyles();
  useAnnouncement(title);
  return (
    <View style={styles.heading}>
      <View style={styles.iconCircle}>
        <Icon name={icon} size={32} color="primary" />
      </View>
      <Heading level={2} variant="title" align="center">
        {title}
      </Heading>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  heading: { gap: spacing.sm, paddingVertical: spacing.sm },
  iconCircle: {
    alignSelf: 'center',
    padding: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryContainer,
  },
}));
