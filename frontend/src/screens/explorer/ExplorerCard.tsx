import type { PublicProfile } from '@vadrouille/domain/explorers/public-profile';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Heading } from '@/components/ui/Heading';
import { Text } from '@/components/ui/Text';
import { ProfileStatistic } from '@/features/explorers/ProfileStatistic';
import { useFormatters } from '@/i18n/useFormatters';
import { spacing } from '@/theme/metrics';

import { ExplorerActions } from './ExplorerActions';
import { SEGMENTS } from './segments';

export function ExplorerCard({ profile }: { profile: PublicProfile }): ReactElement {
  const { t } = useTranslation(['explorers', 'profile']);
  const { formatMonth } = useFormatters();
  return (
    <Card style={styles.card}>
      <View style={styles.avatar}>
        <Avatar name={profile.displayName} size={72} />
      </View>
      <View>
        <Heading level={2} variant="heading" align="center">
          {profile.displayName}
        </Heading>
        <Text variant="caption" color="textSecondary" align="center">
          {t('profile:account.since', { month: formatMonth(profile.joinMonth) })}
        </Text>
      </View>
      {!profile.isBlocked && (
        <View style={styles.statistics}>
          {SEGMENTS.map(({ name, countName }) => (
            <ProfileStatistic
              key={name}
              count={profile[countName]}
              label={t(countName, { count: profile[countName] })}
              onPress={() => router.setParams({ segment: name })}
            />
          ))}
        </View>
      )}
      <ExplorerActions profile={profile} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  avatar: { alignItems: 'center' },
  statistics: { flexDirection: 'row' },
});
