import type { Submission } from '@vadrouille/domain/submissions/submission';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { DuplicateWarning } from '@/features/submissions/DuplicateWarning';
import { useDuplicatesQuery } from '@/features/submissions/submissionQueries';
import { spacing } from '@/theme/metrics';

import { SubmissionMap } from './SubmissionMap';

/** The map opens in a sheet, since a browser allows too few WebGL contexts for one per card. */
export function SubmissionPosition({ submission }: { submission: Submission }): ReactElement {
  const { t } = useTranslation('moderation');
  const [isMapOpen, setIsMapOpen] = useState(false);
  const { data: duplicates } = useDuplicatesQuery({
    coordinates: submission,
    category: submission.category,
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
        <SubmissionMap submission={submission} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', margin: -spacing.sm },
});
