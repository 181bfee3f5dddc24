import { dangerTypeSchema } from '@vadrouille/domain/dangers/danger';
import type { Decision } from '@vadrouille/domain/moderation/decision';
import { placeAccessSchema } from '@vadrouille/domain/places/access';
import { placeCategorySchema } from '@vadrouille/domain/places/category';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Heading } from '@/components/ui/Heading';
import { Text } from '@/components/ui/Text';
import { RemotePhoto } from '@/features/photos/RemotePhoto';
import { useFormatters } from '@/i18n/useFormatters';
import { spacing } from '@/theme/metrics';

const ACTION_BADGES = {
  approve: { tone: 'success', icon: 'check' },
  reject: { tone: 'danger', icon: 'close' },
  restore: { tone: 'success', icon: 'undo' },
  suspend: { tone: 'danger', icon: 'block' },
  resolve: { tone: 'info', icon: 'check-circle' },
  edit: { tone: 'info', icon: 'edit' },
} as const;

const LOGGED_FIELDS = [
  'name',
  'category',
  'access',
  'dangerType',
  'position',
  'descriptionFr',
  'descriptionEn',
  'text',
] as const;

function PreviousValues({ values }: { values: Decision['previousValues'] }): ReactElement[] {
  const { t } = useTranslation(['moderation', 'common', 'dangers']);
  const texts = { ...values };
  const category = placeCategorySchema.safeParse(values.category).data;
  if (category) texts.category = t(`common:category.${category}`);
  const access = placeAccessSchema.safeParse(values.access).data;
  if (access) texts.access = t(`access.${access}`);
  const dangerType = dangerTypeSchema.safeParse(values.dangerType).data;
  if (dangerType) texts.dangerType = t(`dangers:types.${dangerType}`);
  if (typeof values.lat === 'number' && typeof values.lon === 'number') {
    texts.position = `${values.lat.toFixed(5)}, ${values.lon.toFixed(5)}`;
  }
  return LOGGED_FIELDS.filter((name) => name in texts).map((name) => (
    <Text key={name} selectable variant="caption" color="textSecondary">
      {t('previousValue', { field: t(`fields.${name}`), value: texts[name] || '–' })}
    </Text>
  ));
}

interface DecisionCardProps {
  decision: Decision;
  children?: ReactNode;
}

export function DecisionCard({ decision, children }: DecisionCardProps): ReactElement {
  const { t } = useTranslation(['moderation', 'decisions']);
  const { formatDate } = useFormatters();
  const { action, targetType, placeName, reason, previousValues, thumbnailUrl, text, createdAt } =
    decision;
  return (
    <Card role="article" style={styles.card}>
      <View style={styles.header}>
        <Badge {...ACTION_BADGES[action]} label={t(`decisions:outcomes.${action}`)} />
        <Text variant="caption" color="textSecondary">
          {formatDate(createdAt)}
        </Text>
      </View>
      <View style={styles.subject}>
        {thumbnailUrl && (
          <RemotePhoto
            url={thumbnailUrl}
            label={t('targets.photo')}
            cachePolicy="memory"
            style={styles.thumbnail}
          />
        )}
        <View style={styles.texts}>
          <Heading level={2} variant="subtitle">
            {[t(`targets.${targetType}`), placeName].filter(Boolean).join(' · ')}
          </Heading>
          {Boolean(text) && (
            <Text variant="caption" color="textSecondary" numberOfLines={3}>
              {t('log.quotation', { text })}
            </Text>
          )}
        </View>
      </View>
      {reason !== '' && <Text>{reason}</Text>}
      <PreviousValues values={previousValues} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  subject: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: { width: 72, height: 72 },
  texts: { flex: 1, gap: spacing.xxs },
  header: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
