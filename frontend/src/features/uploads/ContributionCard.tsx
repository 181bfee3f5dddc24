import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/i18n/useFormatters';
import { radii, spacing } from '@/theme/metrics';

export const thumbnailStyle = { width: 72, height: 72, borderRadius: radii.md };

interface ContributionCardProps {
  /** Sized with `thumbnailStyle`. */
  thumbnail: ReactNode;
  title: string;
  caption?: string;
  createdAt: string;
  badge: ReactNode;
  onPress?: () => void;
  /** An icon button beside the summary. */
  trailing?: ReactNode;
  /** Explanations and actions. */
  children?: ReactNode;
}

/** The layout of an item in the user's own lists, sent or not. */
export function ContributionCard({
  thumbnail,
  title,
  caption,
  createdAt,
  badge,
  onPress,
  trailing,
  children,
}: ContributionCardProps): ReactElement {
  const { formatDate } = useFormatters();
  const summary = (
    <>
      {thumbnail}
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        {caption !== undefined && (
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        )}
        <View style={styles.status}>
          {badge}
          <Text variant="caption" color="textSecondary">
            {formatDate(createdAt)}
          </Text>
        </View>
      </View>
      {onPress && !trailing && <Icon name="chevron-right" color="textSecondary" />}
    </>
  );
  return (
    <Card padded={false} role="group" aria-label={title} style={styles.card}>
      <View style={styles.header}>
        {onPress ? (
          <PressableScale style={styles.summary} onPress={onPress}>
            {summary}
          </PressableScale>
        ) : (
          <View style={styles.summary}>{summary}</View>
        )}
        {trailing}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', marginEnd: -spacing.sm },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});
