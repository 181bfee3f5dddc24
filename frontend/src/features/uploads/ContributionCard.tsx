import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/theme/metrics';

export const thumbnailStyle = { width: 80, height: 80, borderRadius: radii.md };

interface ContributionCardProps {
  /** Sized with `thumbnailStyle`. */
  thumbnail: ReactNode;
  title: string;
  caption: string;
  badge: ReactNode;
  onPress?: () => void;
  /** Explanations and actions. */
  children?: ReactNode;
}

/** The layout of an item in the user's own lists, sent or not. */
export function ContributionCard({
  thumbnail,
  title,
  caption,
  badge,
  onPress,
  children,
}: ContributionCardProps): ReactElement {
  const summary = (
    <View style={styles.summary}>
      {thumbnail}
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={3}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
        {badge}
      </View>
      {onPress && <Icon name="chevron-right" color="textSecondary" />}
    </View>
  );
  return (
    <Card padded={false} role="group" aria-label={title} style={styles.card}>
      {onPress ? <PressableScale onPress={onPress}>{summary}</PressableScale> : summary}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
});
