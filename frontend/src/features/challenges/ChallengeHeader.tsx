import type { Challenge } from '@vadrouille/domain/challenges/challenge';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { UploadCard } from '@/features/uploads/UploadCard';
import { useUploads } from '@/features/uploads/uploadsStore';
import { useSessionUser } from '@/services/session/session';
import { showToast } from '@/services/toasts';
import { spacing } from '@/theme/metrics';

import { ChallengeHero } from './ChallengeHero';
import { EntrySheet } from './EntrySheet';
import { OwnEntryCard } from './OwnEntryCard';
import { useChallengeText } from './useChallengeText';
import { WinnerCard } from './WinnerCard';

interface ChallengeHeaderProps {
  challenge: Challenge;
  coverUrl?: string;
}

export function ChallengeHeader({ challenge, coverUrl }: ChallengeHeaderProps): ReactElement {
  const { t } = useTranslation('challenges');
  const { rules } = useChallengeText(challenge);
  const [isEntering, setIsEntering] = useState(false);
  const userId = useSessionUser()?.id;
  // The cached challenge can predate a change of user.
  const ownEntry = challenge.viewerEntry?.userId === userId ? challenge.viewerEntry : null;
  const upload = useUploads('challengeEntry').find(
    ({ payload }) => payload.challengeId === challenge.id,
  );

  function startEntry(): void {
    if (ownEntry || upload?.refusal === null) showToast({ message: t('alreadyEntered') });
    else setIsEntering(true);
  }

  return (
    <View style={styles.header}>
      <ChallengeHero challenge={challenge} coverUrl={coverUrl} onEnter={startEntry} />
      {challenge.status !== 'closed' && (
        <Text variant="caption" color="textSecondary">
          {rules}
        </Text>
      )}
      <WinnerCard challenge={challenge} />
      {ownEntry ? <OwnEntryCard entry={ownEntry} /> : upload && <UploadCard upload={upload} />}
      <SectionHeader
        title={t('entries')}
        action={{ label: t('winners.title'), onPress: () => router.navigate('/past-winners') }}
      />
      {isEntering && <EntrySheet challenge={challenge} onClose={() => setIsEntering(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md, marginBottom: -spacing.sm } });
