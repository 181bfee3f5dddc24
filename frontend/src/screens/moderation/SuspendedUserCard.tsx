import type { SuspendedUser } from '@vadrouille/domain/moderation/queue';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Heading } from '@/components/ui/Heading';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme/metrics';

import { DecisionButton } from './DecisionButton';

export function SuspendedUserCard({ item }: { item: SuspendedUser }): ReactElement {
  const { t } = useTranslation('moderation');
  return (
    <Card role="article" style={styles.card}>
      <Heading level={2} variant="subtitle">
        {item.displayName}
      </Heading>
      <Text>{item.suspensionReason}</Text>
      <DecisionButton
        variant="secondary"
        label={t('actions.liftSuspension')}
        decision={{ targetType: 'user', targetId: item.id, action: 'restore' }}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
