import { useQueryClient } from '@tanstack/react-query';
import { getLengthM, measureTrack } from '@vadrouille/domain/trails/track';
import type { DrawingLine } from '@vadrouille/domain/walks/drawing-line';
import { WALK_NAME_MAX_LENGTH } from '@vadrouille/domain/walks/limits';
import { router } from 'expo-router';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { TextEntrySheet } from '@/components/ui/TextEntrySheet';
import { invalidateWalkQueries } from '@/features/walks/invalidateWalkQueries';
import { ROUTED_WALK_ATTRIBUTES } from '@/features/walks/plannedWalk';
import { useFormatters } from '@/i18n/useFormatters';
import { goBackOrReplace } from '@/services/navigation';
import { showToast } from '@/services/toasts';
import { deleteDraft, type Draft, selectLegs } from '@/services/walks/drawingDrafts';
import { getWalkHref } from '@/services/walks/walkNavigation';
import { useWalkSummary } from '@/services/walks/walksStore';
import { saveWalk } from '@/services/walks/walkStorage';

interface SaveDrawingButtonProps {
  draft: Draft;
  line: DrawingLine;
}

/** Asks for the name of a new walk. An edited one keeps its own. */
export function SaveDrawingButton({ draft, line }: SaveDrawingButtonProps): ReactElement {
  const { t } = useTranslation(['walkPlanning', 'walks']);
  const { formatTrackDistance } = useFormatters();
  const queryClient = useQueryClient();
  const { walkId, points, legs } = draft;
  const { track, straightLines, pendingLines } = line;
  const savedName = useWalkSummary(walkId ?? '')?.name;
  const [isNaming, setIsNaming] = useState(false);
  const isSavingRef = useRef(false);

  async function saveDrawing(name: string): Promise<void> {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    try {
      const { id } = await saveWalk({
        ...ROUTED_WALK_ATTRIBUTES,
        id: walkId,
        name,
        origin: 'drawn',
        track,
        straightLines: straightLines.length > 0 ? straightLines : undefined,
        drawing: { points, legs: selectLegs(legs, [points]) },
      });
      if (walkId) {
        void invalidateWalkQueries(queryClient, id);
        goBackOrReplace(getWalkHref(id));
      } else router.replace(getWalkHref(id));
      deleteDraft(walkId);
    } catch {
      isSavingRef.current = false;
      showToast({ tone: 'error', message: t('walks:storageFailed') });
    }
    setIsNaming(false);
  }

  const distance = formatTrackDistance(getLengthM(measureTrack(track)) / 1000);
  return (
    <>
      <Button
        label={t('draw.save')}
        disabled={track.length === 0 || pendingLines.length > 0}
        onPress={() => (savedName ? void saveDrawing(savedName) : setIsNaming(true))}
      />
      {isNaming && (
        <TextEntrySheet
          title={t('draw.nameTitle')}
          fieldLabel={t('walks:edit.name')}
          submitLabel={t('walks:edit.save')}
          maxLength={WALK_NAME_MAX_LENGTH}
          initialText={t('draw.defaultName', { distance })}
          onSubmit={(name) => void saveDrawing(name)}
          onClose={() => setIsNaming(false)}
        />
      )}
    </>
  );
}
