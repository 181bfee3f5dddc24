import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import { DRAWING_MAX_POINT_COUNT } from '@vadrouille/domain/walks/drawing';
import { assembleDrawing } from '@vadrouille/domain/walks/drawing-line';
import {
  appendPoint,
  appendReturnTrip,
  canReturnToStart,
  closeLoop,
  deletePoint,
  insertPoint,
  isSamePoint,
  movePoint,
} from '@vadrouille/domain/walks/edit-drawing';
import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MapHandle } from '@/components/map/mapTypes';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { DOUBLE_TAP_INTERVAL_MS } from '@/components/ui/doubleTap';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { useUserLocation } from '@/features/location/useUserLocation';
import { createPointTarget, createTrackTarget } from '@/features/walks/plannedWalk';
import { PlanningMap } from '@/features/walks/PlanningMap';
import { showToast } from '@/services/toasts';
import { type Draft, draftsStore, editPoints, undoEdit } from '@/services/walks/drawingDrafts';
import { WALKS_HREF } from '@/services/walks/walkNavigation';
import { spacing } from '@/theme/metrics';

import { DrawingLayer } from './DrawingLayer';
import { DrawingSummary } from './DrawingSummary';
import { SaveDrawingButton } from './SaveDrawingButton';
import { useLegRequests } from './useLegRequests';

/** Edits the stored draft of `initialDraft.walkId`, which starts as `initialDraft`. */
export function DrawingEditor({ initialDraft }: { initialDraft: Draft }): ReactElement {
  const { t } = useTranslation(['walkPlanning', 'walks']);
  const draft =
    draftsStore.useStore(({ drafts }) =>
      drafts.find(({ walkId }) => walkId === initialDraft.walkId),
    ) ?? initialDraft;
  const { points, legs, history } = draft;
  const line = useMemo(() => assembleDrawing({ points, legs }), [points, legs]);
  const retryLegs = useLegRequests(initialDraft, draft);
  const [selection, setSelection] = useState<Coordinates>();
  const selectedPoint = points.find((point) => isSamePoint(point, selection));
  const mapRef = useRef<MapHandle>(null);
  const lastPickRef = useRef<{ point: Coordinates; timeMs: number }>(null);

  const { coordinates: position } = useUserLocation();
  const isCameraSetRef = useRef(points.length > 0);
  const center = points[0] ?? position;
  const centerTarget = center ? createPointTarget(center) : undefined;
  useEffect(() => {
    if (!position || isCameraSetRef.current) return;
    isCameraSetRef.current = true;
    mapRef.current?.moveCamera(createPointTarget(position), { durationMs: 0 });
  }, [position]);

  function applyEdit(edit: (points: Coordinates[]) => Coordinates[], select?: Coordinates): void {
    isCameraSetRef.current = true;
    if (edit(points).length > DRAWING_MAX_POINT_COUNT) {
      showToast({ message: t('draw.tooManyPoints', { limit: DRAWING_MAX_POINT_COUNT }) });
      return;
    }
    editPoints(initialDraft, edit);
    setSelection(select);
  }

  function handlePick(point: Coordinates): void {
    lastPickRef.current = { point, timeMs: Date.now() };
    applyEdit((current) =>
      selectedPoint ? movePoint(current, selectedPoint, point) : appendPoint(current, point),
    );
  }

  function handleSelect(point: Coordinates): void {
    // The second tap of a double tap lands on the marker that the first one placed.
    const lastPick = lastPickRef.current;
    const isRecent = lastPick && Date.now() - lastPick.timeMs < DOUBLE_TAP_INTERVAL_MS;
    if (isRecent && isSamePoint(point, lastPick.point)) return;
    setSelection(isSamePoint(point, selectedPoint) ? undefined : point);
  }

  const title = t(draft.walkId ? 'draw.editTitle' : 'walks:create.draw.label');
  const hint = (['start', 'next'] as const)[points.length] ?? 'edit';
  const canReturn = canReturnToStart(points);
  const footer = (
    <>
      <DrawingSummary line={line} onRetry={retryLegs} />
      <Text variant="caption" color="textSecondary">
        {t(`draw.hints.${selectedPoint ? 'selected' : hint}`)}
      </Text>
      {selectedPoint ? (
        <ButtonRow>
          <Button
            variant="secondary"
            icon="delete-outline"
            label={t('draw.deletePoint')}
            onPress={() => applyEdit((current) => deletePoint(current, selectedPoint))}
          />
          <Button
            variant="secondary"
            label={t('draw.done')}
            onPress={() => setSelection(undefined)}
          />
        </ButtonRow>
      ) : (
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('draw.closeLoop')}
            disabled={!canReturn}
            onPress={() => applyEdit(closeLoop)}
          />
          <Button
            variant="secondary"
            label={t('draw.returnSameWay')}
            disabled={!canReturn}
            onPress={() => applyEdit(appendReturnTrip)}
          />
        </ButtonRow>
      )}
      <SaveDrawingButton draft={draft} line={line} />
    </>
  );

  return (
    <Screen
      fullWidth
      title={title}
      header={<ScreenHeader hasBackButton title={title} parentHref={WALKS_HREF} />}
      footer={footer}
    >
      <PlanningMap
        mapRef={mapRef}
        label={t('draw.mapLabel')}
        initialTarget={line.track.length > 0 ? createTrackTarget(line.track) : centerTarget}
        onPick={handlePick}
        onUserGesture={() => (isCameraSetRef.current = true)}
        style={styles.map}
      >
        <DrawingLayer
          points={points}
          line={line}
          selectedPoint={selectedPoint}
          onSelect={handleSelect}
          onMove={(point, target) => applyEdit((current) => movePoint(current, point, target))}
          onInsert={(ends, point) =>
            applyEdit((current) => insertPoint(current, ends, point), point)
          }
        />
      </PlanningMap>
      <View style={styles.tools}>
        <IconButton
          variant="surface"
          isRepeatable
          icon="undo"
          label={t('draw.undo')}
          disabled={history.length === 0}
          onPress={() => undoEdit(initialDraft)}
        />
        <IconButton
          variant="surface"
          icon="delete-sweep"
          label={t('draw.clear')}
          disabled={points.length === 0}
          onPress={() => applyEdit(() => [])}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  tools: { position: 'absolute', top: spacing.sm, left: spacing.sm, gap: spacing.xs },
});
