import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { ChallengeView } from '@/features/challenges/ChallengeView';
import { useOpenSubmitPlace } from '@/features/submissions/useOpenSubmitPlace';
import { spacing } from '@/theme/metrics';

import { NewPlacesSegment } from './NewPlacesSegment';
import { ReviewQueueSegment } from './ReviewQueueSegment';

const SEGMENTS = ['challenge', 'queue', 'places'] as const;
const segmentParamSchema = z.enum(SEGMENTS).catch(SEGMENTS[0]);

export function CommunityScreen(): ReactElement {
  const { t } = useTranslation(['community', 'common']);
  const segment = segmentParamSchema.parse(useLocalSearchParams().segment);
  const submitAction = { label: t('submitPlace'), onPress: useOpenSubmitPlace() };
  const title = t('common:tabs.community');

  return (
    <Screen
      title={title}
      header={
        <ScreenHeader
          title={title}
          subtitle={t('subtitle')}
          trailing={<IconButton variant="primary" icon="add-location-alt" {...submitAction} />}
        />
      }
    >
      <View style={styles.segments}>
        <SegmentedControl
          label={t('segmentsLabel')}
          options={SEGMENTS.map((value) => ({ value, label: t(`segments.${value}`) }))}
          value={segment}
          onChange={(value) => router.setParams({ segment: value })}
        />
      </View>
      {segment === 'challenge' && <ChallengeView challengeId="current" />}
      {segment === 'queue' && <ReviewQueueSegment />}
      {segment === 'places' && <NewPlacesSegment submitAction={submitAction} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
