import type { UserReport } from '@vadrouille/domain/moderation/user-report';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { AuthorHeader } from '@/features/explorers/AuthorHeader';
import { useFormatters } from '@/i18n/useFormatters';
import { spacing } from '@/theme/metrics';

import { DecisionButton } from './DecisionButton';

export function UserReportCard({ item }: { item: UserReport }): ReactElement {
  const { t } = useTranslation(['explorers', 'moderation', 'decisions']);
  const { formatDate } = useFormatters();
  const { reportedUser, isReportedUserSuspended, author } = item;
  const target = { targetType: 'user_report', targetId: item.id } as const;
  return (
    <Card role="article" style={styles.card}>
      <AuthorHeader
        author={reportedUser}
        caption={t('report.byline', {
          name: author?.displayName,
          date: formatDate(item.createdAt),
        })}
      />
      <View style={styles.row}>
        <Badge tone="warning" icon="flag" label={t(`report.problems.${item.problem}`)} />
        {isReportedUserSuspended && (
          <Badge tone="danger" icon="block" label={t('decisions:outcomes.suspend')} />
        )}
      </View>
      {item.note !== '' && <Text>{item.note}</Text>}
      {isReportedUserSuspended ? (
        <DecisionButton label={t('report.close')} decision={{ ...target, action: 'approve' }} />
      ) : (
        <ButtonRow>
          <DecisionButton
            variant="secondary"
            label={t('moderation:actions.suspend', { name: reportedUser.displayName })}
            decision={{ targetType: 'user', targetId: reportedUser.id, action: 'suspend' }}
          />
          <DecisionButton
            variant="secondary"
            color="primary"
            label={t('report.dismiss')}
            decision={{ ...target, action: 'reject' }}
          />
        </ButtonRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
