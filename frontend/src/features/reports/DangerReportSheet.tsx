import { useMutation } from '@tanstack/react-query';
import {
  type DangerInput,
  dangerInputSchema,
  type DangerType,
} from '@vadrouille/domain/dangers/danger';
import { DANGER_MAX_PLACE_DISTANCE_M } from '@vadrouille/domain/dangers/limits';
import type { PlaceSummary } from '@vadrouille/domain/places/place';
import type { Route } from '@vadrouille/domain/routing/route';
import type { Trail } from '@vadrouille/domain/trails/trail';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { FormSheet } from '@/components/ui/FormSheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useExplorerGate } from '@/features/auth/useExplorerGate';
import { DangerPicker } from '@/features/dangers/DangerPicker';
import { PhotoField } from '@/features/photos/PhotoField';
import { usePhotoPicker } from '@/features/photos/usePhotoPicker';
import { releasePhotos } from '@/features/uploads/uploadsStore';
import { useEnqueueUpload } from '@/features/uploads/useEnqueueUpload';
import { useErrorText } from '@/i18n/useErrorText';
import { useFormatters } from '@/i18n/useFormatters';
import { createUuid } from '@/services/createUuid';
import { showToast } from '@/services/toasts';

import { DangerTypeField } from './DangerTypeField';
import { useDangerPosition } from './useDangerPosition';

interface DangerReportSheetProps {
  place: Pick<PlaceSummary, 'id' | 'name' | 'lat' | 'lon'>;
  trail?: Trail;
  /** The route being followed to `place`, anywhere along which the danger may be. */
  route?: Route;
  /** Offers to report a problem with the listing instead. */
  onListingProblem?: () => void;
  onClose: () => void;
}

export function DangerReportSheet({
  place,
  trail,
  route,
  onListingProblem,
  onClose,
}: DangerReportSheetProps): ReactElement {
  const { t } = useTranslation('dangers');
  const { describeFields } = useErrorText();
  const maxDistance = useFormatters().formatDistance(DANGER_MAX_PLACE_DISTANCE_M / 1000);
  const runAsExplorer = useExplorerGate();
  const enqueueUpload = useEnqueueUpload();
  const [openedAtMs] = useState(Date.now);
  const [type, setType] = useState<DangerType | null>(null);
  const [note, setNote] = useState('');
  const [photoIds, setPhotoIds] = useState<string[]>([]);
  const hasDraft = note.trim() !== '' || photoIds.length > 0;
  const picker = usePhotoPicker(photoIds, 1, setPhotoIds);
  // A user who only reports a problem with the listing is not asked for their location.
  const position = useDangerPosition(
    { place, trail, route },
    { isEnabled: type !== null, openedAtMs },
  );
  const mutation = useMutation({
    mutationFn: (report: DangerInput) => enqueueUpload('danger', { placeName: place.name, report }),
    onSuccess: (outcome, { photoId }) => {
      if (outcome.status === 'queued') return undefined;
      const { checkReasons, photo } = outcome.result;
      if (checkReasons.length > 0) return showToast({ message: t('form.pendingReview') });
      return showToast({ message: t(photoId && !photo ? 'form.sentWithoutPhoto' : 'form.sent') });
    },
  });
  const validation = dangerInputSchema.safeParse({
    ...position.pin,
    placeId: place.id,
    isOnRoute: route !== undefined,
    type,
    note,
    photoId: photoIds[0],
    observedAt: new Date(openedAtMs).toISOString(),
  });

  function submitReport(): void {
    if (!validation.success) return;
    const report = { ...validation.data, id: createUuid() };
    runAsExplorer(() => mutation.mutate(report, { onSuccess: onClose }));
  }

  function discardReport(): void {
    releasePhotos(photoIds);
    onClose();
  }

  return (
    <FormSheet
      title={t('form.title')}
      submitLabel={t('form.send')}
      mutation={{ error: mutation.error, isPending: mutation.isPending || picker.isPicking }}
      isDirty={hasDraft && !mutation.isPending}
      isSubmitDisabled={!validation.success || position.status !== 'ready'}
      onSubmit={submitReport}
      onClose={discardReport}
    >
      <DangerTypeField value={type} onChange={setType} />
      {type && (
        <>
          <Text
            aria-live="polite"
            variant="caption"
            color={['far', 'unknown'].includes(position.status) ? 'danger' : 'textSecondary'}
          >
            {t(
              `form.position.${route && position.status === 'far' ? 'farFromRoute' : position.status}`,
              { name: place.name, distance: maxDistance },
            )}
          </Text>
          <DangerPicker
            place={place}
            trail={trail}
            route={route}
            value={position.pin}
            onChange={position.pickPosition}
          />
          <TextField
            multiline
            label={t('form.note')}
            placeholder={t('form.notePlaceholder')}
            value={note}
            error={describeFields(validation.error).note}
            onChangeText={setNote}
          />
          <PhotoField picker={picker} />
        </>
      )}
      {!type && !hasDraft && onListingProblem && (
        <Button variant="secondary" label={t('form.listingProblem')} onPress={onListingProblem} />
      )}
      <Text variant="caption" color="textSecondary">
        {t('form.emergency')}
      </Text>
    </FormSheet>
  );
}
