import type { Loop } from '@vadrouille/domain/routing/loop';
import { WALK_NAME_MAX_LENGTH } from '@vadrouille/domain/walks/limits';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { fetchElevation } from '@/features/walks/fetchElevation';
import { ROUTED_WALK_ATTRIBUTES } from '@/features/walks/plannedWalk';
import { useFormatters } from '@/i18n/useFormatters';
import { useApi } from '@/services/api/useApi';
import { showToast } from '@/services/toasts';
import { useIsMounted } from '@/services/useIsMounted';
import { getWalkHref } from '@/services/walks/walkNavigation';
import { saveWalk } from '@/services/walks/walkStorage';

/** Shown without a loop too, so that the map keeps its size when the loops arrive. */
export function SaveLoopButton({ loop: selectedLoop }: { loop?: Loop }): ReactElement {
  const { t } = useTranslation(['walkPlanning', 'walks']);
  const { formatTrackDistance } = useFormatters();
  const api = useApi();
  const isMounted = useIsMounted();
  const [isSaving, setIsSaving] = useState(false);

  async function saveLoop(loop: Loop): Promise<void> {
    setIsSaving(true);
    const title = t('loops.defaultName', { distance: formatTrackDistance(loop.distanceM / 1000) });
    const fullName = [title, ...loop.places.slice(0, 1).map(({ name }) => name)].join(' · ');
    const name = fullName.length <= WALK_NAME_MAX_LENGTH ? fullName : title;
    const flatTrack = [loop.geometry.coordinates];
    // The walk's page requests the elevations again if they are missing.
    const track = await fetchElevation(api, flatTrack).catch(() => flatTrack);
    try {
      const { id } = await saveWalk({ ...ROUTED_WALK_ATTRIBUTES, name, origin: 'loop', track });
      if (isMounted()) router.replace(getWalkHref(id));
    } catch {
      showToast({ tone: 'error', message: t('walks:storageFailed') });
      setIsSaving(false);
    }
  }

  return (
    <Button
      label={
        selectedLoop
          ? t('loops.saveSelected', {
              distance: formatTrackDistance(selectedLoop.distanceM / 1000),
            })
          : t('loops.save')
      }
      disabled={!selectedLoop}
      loading={isSaving}
      onPress={() => selectedLoop && void saveLoop(selectedLoop)}
    />
  );
}
