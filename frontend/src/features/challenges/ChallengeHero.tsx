import type { Challenge } from '@vadrouille/domain/challenges/challenge';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Heading } from '@/components/ui/Heading';
import { Text } from '@/components/ui/Text';
import { PlaceImage } from '@/features/places/PlaceImage';
import { photoScrim } from '@/theme/gradients';
import { radii, spacing } from '@/theme/metrics';

import { useChallengeText } from './useChallengeText';

interface ChallengeHeroProps {
  challenge: Challenge;
  coverUrl?: string;
  onEnter: () => void;
}

export function ChallengeHero({ challenge, coverUrl, onEnter }: ChallengeHeroProps): ReactElement {
  const { t } = useTranslation('challenges');
  const { theme, schedule } = useChallengeText(challenge);
  return (
    <View style={styles.hero}>
      <PlaceImage
        place={{ id: challenge.id, name: '', category: 'panorama', thumbnailUrl: coverUrl ?? null }}
        style={StyleSheet.absoluteFill}
      />
      <LinearGradient {...photoScrim} style={StyleSheet.absoluteFill} />
      <View style={styles.content}>
        <View style={styles.texts}>
          <Heading level={2} variant="title" color="onScrim">
            {theme}
          </Heading>
          <Text variant="caption" color="onScrim">
            {schedule}
          </Text>
        </View>
        {challenge.status === 'open' && (
          <Button variant="accent" label={t('enter')} onPress={onEnter} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { paddingTop: 124, borderRadius: radii.xl, overflow: 'hidden' },
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
});
