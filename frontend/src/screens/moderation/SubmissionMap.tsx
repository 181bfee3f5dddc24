import { MODERATION_SCREEN_ENDPOINTS } from '@vadrouille/domain/api/moderation-screen';
import type { Submission } from '@vadrouille/domain/submissions/submission';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RetryBanner } from '@/components/ui/RetryBanner';
import { PlaceMap } from '@/features/places/PlaceMap';
import { TrailStatisticsCard } from '@/features/trails/TrailStatisticsCard';
import { isNotFoundError } from '@/services/api/ApiError';
import { useApiQuery } from '@/services/api/useApiQuery';
import { radii } from '@/theme/metrics';

/** Shows the pin of a submission, or the track and statistics of a hike that has a track. */
export function SubmissionMap({ submission }: { submission: Submission }): ReactElement {
  const { t } = useTranslation('moderation');
  const {
    data: trail,
    error,
    refetch,
  } = useApiQuery(MODERATION_SCREEN_ENDPOINTS.getModeratedTrail, {
    params: { id: submission.id },
    enabled: submission.category === 'trail',
  });
  return (
    <>
      {error && !isNotFoundError(error) && (
        <RetryBanner message={t('trackFailed')} onRetry={() => void refetch()} />
      )}
      <View style={styles.map}>
        <PlaceMap isInteractive place={submission} trail={trail} />
      </View>
      {trail && <TrailStatisticsCard trail={trail} />}
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: 360, overflow: 'hidden', borderRadius: radii.lg },
});
