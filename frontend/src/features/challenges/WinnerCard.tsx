import type { Challenge } from '@vadrouille/domain/challenges/challenge';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { PressableScale } from '@/components/ui/PressableScale';
import { AuthorHeader } from '@/features/explorers/AuthorHeader';
import { RemotePhoto } from '@/features/photos/RemotePhoto';
import { useLocale } from '@/i18n/useLocale';
import { spacing } from '@/theme/metrics';

import { openChallenge } from './openChallenge';

/** Renders nothing until the challenge is closed. */
export function WinnerCard({ challenge }: { challenge: Challenge }): ReactElement | null {
  const { t } = useTranslation('challenges');
  const locale = useLocale();
  const { id, theme, winner, winningVoteCount } = challenge;
  if (challenge.status !== 'closed') return null;
  if (challenge.isResultPending) return <Banner icon="schedule" message={t('winners.pending')} />;
  if (winningVoteCount === null) return <Banner icon="emoji-events" message={t('winners.none')} />;
  if (!winner) return <Banner icon="emoji-events" message={t('winners.removed')} />;
  return (
    <Card testID="winner" style={styles.card}>
      <AuthorHeader
        author={winner.author}
        caption={t('winners.votes', { count: winningVoteCount })}
        trailing={<Badge tone="warning" icon="emoji-events" label={t('winners.label')} />}
      />
      <PressableScale
        aria-label={t('winners.openPhoto', { theme: theme[locale] })}
        onPress={() => openChallenge(id, winner.id)}
      >
        <RemotePhoto url={winner.url} placeholderUrl={winner.thumbnailUrl} style={styles.image} />
      </PressableScale>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  image: { aspectRatio: 3 / 2 },
});
