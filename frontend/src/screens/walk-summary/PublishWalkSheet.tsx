import { useMutation } from '@tanstack/react-query';
import { PRIVATE_END_LENGTH_M, trimTrackEnds } from '@vadrouille/domain/recording/trim-track-ends';
import { SUBMITTED_TRACK_MIN_LENGTH_M } from '@vadrouille/domain/trails/limits';
import { getCoordinates, getLengthM, measureTrack } from '@vadrouille/domain/trails/track';
import { writeGpx } from '@vadrouille/domain/trails/write-gpx';
import type { Walk } from '@vadrouille/domain/walks/walk-geometry';
import { router } from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Switch } from '@/components/ui/Switch';
import { Text } from '@/components/ui/Text';
import { useDefaultWalkName } from '@/features/recording/useRecordingActions';
import {
  discardDraft,
  EMPTY_DRAFT,
  findDraft,
  saveDraft,
} from '@/features/submissions/draftsStore';
import { useFormatters } from '@/i18n/useFormatters';
import { storeGpxFile } from '@/services/gpx/gpxFiles';

interface PublishWalkSheetProps {
  walk: Walk;
  userId: string;
  onClose: () => void;
}

/** Fills the usual submission form with the walk's track, and a pin at the start of what is kept. */
export function PublishWalkSheet({ walk, userId, onClose }: PublishWalkSheetProps): ReactElement {
  const { t } = useTranslation('recording');
  const { formatDistance } = useFormatters();
  const formatDefaultName = useDefaultWalkName();
  const [isTrimmed, setIsTrimmed] = useState(true);
  const [hasDraft] = useState(() => findDraft(userId) !== undefined);
  const track = useMemo(
    () => (isTrimmed ? trimTrackEnds(walk.track) : walk.track),
    [isTrimmed, walk.track],
  );
  const isTooShort = getLengthM(measureTrack(track)) < SUBMITTED_TRACK_MIN_LENGTH_M;

  const { mutate, isPending, isError } = useMutation({
    mutationFn: async () => {
      // The default name would publish the day of the walk.
      const isNamed = !walk.outing || walk.name !== formatDefaultName(walk.outing.startedAt);
      const name = isNamed ? walk.name : '';
      const id = await storeGpxFile(writeGpx({ name, track }));
      const start = track[0]?.[0];
      discardDraft(userId);
      saveDraft(userId, {
        ...EMPTY_DRAFT,
        name,
        category: 'trail',
        coordinates: start ? getCoordinates(start) : null,
        gpxFile: { id, name: walk.name },
      });
    },
  });

  function openForm(): void {
    onClose();
    router.push('/submit-place');
  }

  const footer = (
    <Button
      label={t('publish.confirm')}
      disabled={isTooShort}
      loading={isPending}
      onPress={() => mutate(undefined, { onSuccess: openForm })}
    />
  );
  return (
    <Sheet visible title={t('publish.title')} onClose={onClose} footer={footer}>
      <Text>{t('publish.message')}</Text>
      <Switch
        label={t('publish.trim', { distance: formatDistance(PRIVATE_END_LENGTH_M / 1000) })}
        value={isTrimmed}
        onValueChange={setIsTrimmed}
      />
      <Text variant="caption" color="textSecondary">
        {t('publish.trimHint')}
      </Text>
      {isTooShort && <Banner tone="warning" message={t('publish.tooShort')} />}
      {hasDraft && <Banner tone="warning" message={t('publish.replacesDraft')} />}
      {isError && <Banner tone="danger" message={t('publish.failed')} />}
    </Sheet>
  );
}
