import { COMMUNITY_ENDPOINTS } from '@vadrouille/domain/api/community';
import type { Challenge } from '@vadrouille/domain/challenges/challenge';
import { capitalizeText } from '@vadrouille/domain/i18n/capitalize-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { openChallenge } from '@/features/challenges/openChallenge';
import { WinnerCard } from '@/features/challenges/WinnerCard';
import { useFormatters } from '@/i18n/useFormatters';
import { useLocale } from '@/i18n/useLocale';
import { usePagedQuery } from '@/services/api/usePagedQuery';
import { spacing } from '@/theme/metrics';

export function PastWinnersScreen(): ReactElement {
  const { t } = useTranslation('challenges');
  const { formatMonth } = useFormatters();
  const locale = useLocale();
  const query = usePagedQuery(COMMUNITY_ENDPOINTS.listPastChallenges);
  const title = t('winners.title');

  function renderChallenge(challenge: Challenge): ReactElement {
    return (
      <View>
        <Text variant="caption" color="textSecondary">
          {capitalizeText(formatMonth(challenge.month))}
        </Text>
        <SectionHeader
          title={challenge.theme[locale]}
          action={{ label: t('entries'), onPress: () => openChallenge(challenge.id) }}
          style={styles.heading}
        />
        <WinnerCard challenge={challenge} />
      </View>
    );
  }

  return (
    <Screen
      title={title}
      edges={['top', 'bottom']}
      header={<ScreenHeader title={title} hasBackButton parentHref="/community" />}
    >
      <PagedList
        query={query}
        renderItem={renderChallenge}
        emptyState={
          <EmptyState
            icon="emoji-events"
            title={t('winners.emptyTitle')}
            message={t('winners.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ heading: { marginBottom: spacing.xs } });
