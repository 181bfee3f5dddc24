import { ACCOUNT_ENDPOINTS } from '@vadrouille/domain/api/accounts';
import type { Author } from '@vadrouille/domain/contributions/author';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Text } from '@/components/ui/Text';
import { AccountScreen } from '@/features/auth/AccountScreen';
import { AuthorLink } from '@/features/explorers/AuthorLink';
import { useBlockMutation } from '@/features/explorers/useBlockMutation';
import { usePagedQuery } from '@/services/api/usePagedQuery';
import { spacing } from '@/theme/metrics';

function BlockedExplorerCard({ explorer }: { explorer: Author }): ReactElement {
  const { t } = useTranslation('explorers');
  const mutation = useBlockMutation(explorer.id);
  return (
    <Card style={styles.row}>
      <AuthorLink author={explorer} style={[styles.row, styles.fill]}>
        <Avatar name={explorer.displayName} size={40} />
        <Text variant="bodyStrong" style={styles.fill}>
          {explorer.displayName}
        </Text>
      </AuthorLink>
      <Button
        variant="text"
        label={t('block.undo')}
        aria-label={t('block.undoFor', { name: explorer.displayName })}
        loading={mutation.isPending}
        onPress={() => mutation.mutate('unblock')}
      />
    </Card>
  );
}

function BlockedExplorerList(): ReactElement {
  const { t } = useTranslation('explorers');
  const query = usePagedQuery(ACCOUNT_ENDPOINTS.listBlockedUsers);
  return (
    <PagedList
      query={query}
      renderItem={(explorer) => <BlockedExplorerCard explorer={explorer} />}
      emptyState={
        <EmptyState icon="block" title={t('block.emptyTitle')} message={t('block.emptyMessage')} />
      }
    />
  );
}

export function BlockedExplorersScreen(): ReactElement {
  const { t } = useTranslation('explorers');
  return (
    <AccountScreen title={t('block.listTitle')}>
      <BlockedExplorerList />
    </AccountScreen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
});
