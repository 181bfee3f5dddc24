import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { spacing } from '@/theme/metrics';

import { Card } from './Card';
import { Heading } from './Heading';

interface ListGroupProps {
  title?: string;
  children: ReactNode;
}

export function ListGroup({ title, children }: ListGroupProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <Heading level={2} variant="label" color="textSecondary" style={styles.title}>
          {title}
        </Heading>
      )}
      <Card padded={false} style={styles.card}>
        {Children.map(Children.toArray(children), (row, index) => (
          <View style={index > 0 && styles.divided}>{row}</View>
        ))}
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { gap: spacing.sm },
  title: { paddingHorizontal: spacing.xs },
  card: { paddingHorizontal: spacing.lg },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
}));
