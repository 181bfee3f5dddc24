import { useQuery } from '@tanstack/react-query';
import { createPageSchema } from '@vadrouille/domain/http/pagination';
import { duplicatePlaceSchema, type Submission } from '@vadrouille/domain/submissions/submission';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { PlaceMap } from '@/features/map/PlaceMap';
import { DuplicateWarning } from '@/features/submissions/DuplicateWarning';
import { useApi } from '@/services/api/useApi';
import { radii, spacing } from '@/theme/metrics';

/** The map opens in a sheet, since a browser allows too few WebGL contexts for one per card. */
export function SubmissionPosition({ submission }: { submission: Submission }): ReactElement {
  const { t } = useTranslation('moderation');
  const api = useApi();
  const [isMapOpen, setIsMapOpen] = useState(false);
  const params = { near: `${submission.lon},${submission.lat}`, category: submission.category };
  const { data: duplicates } = useQuery({
    queryKey: ['moderation', 'duplicates', params],
    queryFn: ({ signal }) =>
      api.get('/places/duplicates', createPageSchema(duplicatePlaceSchema), { params, signal }),
  });
  return (
    <>
      {duplicates?.items.map((place) => (
        <DuplicateWarning key={place.id} place={place} />
      ))}
      <Button
        variant="text"
        icon="place"
        label={t('showPin')}
        onPress={() => setIsMapOpen(true)}
        style={styles.button}
      />
      <Sheet visible={isMapOpen} title={submission.name} onClose={() => setIsMapOpen(false)}>
        <View style={styles.map}>
          <PlaceMap isInteractive place={submission} />
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', margin: -spacing.sm },
  map: { height: 360, overflow: 'hidden', borderRadius: radii.lg },
});
