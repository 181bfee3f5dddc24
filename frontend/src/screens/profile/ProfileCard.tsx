import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/i18n/useFormatters';
import { useSessionUser } from '@/services/session/session';
import { spacing } from '@/theme/metrics';

import { ContributionStatistics } from './ContributionStatistics';
import { DisplayNameSheet } from './DisplayNameSheet';
import { PlanStatistics } from './PlanStatistics';

export function ProfileCard(): ReactElement {
  const { t } = useTranslation(['profile', 'auth']);
  const { formatMonth } = useFormatters();
  const user = useSessionUser();
  const [isEditing, setIsEditing] = useState(false);
  const explorer = user?.isProfileComplete ? user : null;

  function getDescription(): string {
    if (!explorer) return t(user ? 'account.incomplete' : 'visitor.description');
    return t('account.since', { month: formatMonth(explorer.createdAt.slice(0, 7)) });
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Avatar name={user?.displayName ?? null} size={56} />
        <View style={styles.texts}>
          <Text variant="subtitle">{user?.displayName ?? t('visitor.name')}</Text>
          <Text variant="caption" color="textSecondary">
            {getDescription()}
          </Text>
        </View>
        {explorer && (
          <IconButton
            icon="edit"
            color="textSecondary"
            label={t('account.editName')}
            onPress={() => setIsEditing(true)}
          />
        )}
      </View>
      <View style={styles.row}>
        {explorer ? <ContributionStatistics counts={explorer} /> : <PlanStatistics />}
      </View>
      {!explorer && (
        <Button
          label={t(user ? 'account.complete' : 'auth:signIn')}
          onPress={() => router.navigate('/sign-in')}
        />
      )}
      {explorer && isEditing && (
        <DisplayNameSheet
          initialName={explorer.displayName ?? ''}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
