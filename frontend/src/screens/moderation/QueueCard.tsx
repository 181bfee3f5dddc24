import type { Author } from '@vadrouille/domain/contributions/author';
import type { PlaceReference } from '@vadrouille/domain/contributions/contribution';
import type { ModerationTargetType } from '@vadrouille/domain/moderation/decision';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Heading } from '@/components/ui/Heading';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { AuthorLink } from '@/features/explorers/AuthorLink';
import { CategoryBadge } from '@/features/places/CategoryBadge';
import { formatCommune } from '@/features/places/placeLocality';
import { openPlace } from '@/features/places/placeNavigation';
import { useFormatters } from '@/i18n/useFormatters';
import { useSessionUser } from '@/services/session/session';
import { spacing } from '@/theme/metrics';

import { DecisionButton } from './DecisionButton';

interface QueueCardProps {
  targetType: ModerationTargetType;
  item: { id: string; author: Author | null; createdAt: string };
  place: PlaceReference | null;
  /** Defaults to the name of `place`. */
  title?: string;
  isPlacePublished?: boolean;
  /** Why the item is queued. */
  reasons: string[];
  /** Replaces "Approve". Null removes the button. */
  approveLabel?: string | null;
  /** Omit it for an item that cannot be edited. */
  renderEditSheet?: (closeSheet: () => void) => ReactElement;
  extraAction?: ReactNode;
  children: ReactNode;
}

export function QueueCard({
  targetType,
  item: { id: targetId, author, createdAt },
  place,
  title = place?.name,
  isPlacePublished = true,
  reasons,
  approveLabel,
  renderEditSheet,
  extraAction,
  children,
}: QueueCardProps): ReactElement {
  const { t } = useTranslation(['moderation', 'errors']);
  const { formatDate } = useFormatters();
  const [isEditing, setIsEditing] = useState(false);
  const userId = useSessionUser()?.id;
  const isOwn = author !== null && author.id === userId;
  // Approving a report only closes it.
  const needsOtherModerator = isOwn && targetType !== 'report' && approveLabel !== null;
  return (
    <Card role="article" aria-label={title} style={styles.card}>
      <View style={styles.header}>
        <View style={styles.texts}>
          <Heading level={2} variant="subtitle">
            {title}
          </Heading>
          <AuthorLink author={author} style={author && styles.byline}>
            <Text variant="caption" color="textSecondary">
              {[place && formatCommune(place), author?.displayName, formatDate(createdAt)]
                .filter(Boolean)
                .join(' · ')}
            </Text>
          </AuthorLink>
        </View>
        {place && isPlacePublished && (
          <IconButton
            icon="chevron-right"
            label={t('openPlace')}
            onPress={() => openPlace(place.id)}
          />
        )}
      </View>
      <View style={styles.row}>
        {place && <CategoryBadge category={place.category} />}
        {reasons.map((reason) => (
          <Badge key={reason} tone="warning" icon="flag" label={reason} />
        ))}
      </View>
      {children}
      {needsOtherModerator && (
        <Text variant="caption" color="textSecondary">
          {t('errors:codes.self_approval')}
        </Text>
      )}
      <View style={styles.row}>
        {approveLabel !== null && !needsOtherModerator && (
          <DecisionButton
            label={approveLabel ?? t('actions.approve')}
            decision={{ targetType, targetId, action: 'approve' }}
            style={styles.mainAction}
          />
        )}
        <DecisionButton
          variant="secondary"
          label={t('actions.reject')}
          decision={{ targetType, targetId, action: 'reject' }}
          style={styles.mainAction}
        />
        {renderEditSheet && (
          <Button
            variant="secondary"
            label={t('actions.edit')}
            onPress={() => setIsEditing(true)}
            style={styles.mainAction}
          />
        )}
      </View>
      <View style={styles.secondaryActions}>
        {extraAction}
        {author && !isOwn && (
          <DecisionButton
            variant="text"
            label={t('actions.suspend', { name: author.displayName })}
            decision={{ targetType: 'user', targetId: author.id, action: 'suspend' }}
            style={styles.suspendAction}
          />
        )}
      </View>
      {isEditing && renderEditSheet?.(() => setIsEditing(false))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
  // Offsets the link's minimum height.
  byline: { marginVertical: -spacing.sm, paddingVertical: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  mainAction: { flexGrow: 1, paddingHorizontal: spacing.sm },
  secondaryActions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    marginVertical: -spacing.sm,
  },
  suspendAction: { flexShrink: 1 },
});
