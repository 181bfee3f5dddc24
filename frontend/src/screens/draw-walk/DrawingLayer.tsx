import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import { formatPointQuery } from '@vadrouille/domain/geo/geo-query';
import {
  getCoordinates,
  measureTrack,
  sampleTrackPositions,
  type Track,
} from '@vadrouille/domain/trails/track';
import type { DrawingLine } from '@vadrouille/domain/walks/drawing-line';
import { isSamePoint } from '@vadrouille/domain/walks/edit-drawing';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { MapLine } from '@/components/map/MapLine';
import { MapMarker } from '@/components/map/MapMarker';
import { Pin } from '@/components/map/Pin';
import { Icon } from '@/components/ui/Icon';
import { roundPoint } from '@/features/walks/PlanningMap';
import { MAP_COLORS } from '@/theme/mapColors';
import { useTheme } from '@/theme/useTheme';

interface DrawingLayerProps {
  points: Coordinates[];
  line: DrawingLine;
  selectedPoint?: Coordinates;
  onSelect: (point: Coordinates) => void;
  onMove: (point: Coordinates, target: Coordinates) => void;
  onInsert: (ends: Coordinates[], point: Coordinates) => void;
}

function useSegments(track: Track): Coordinates[][] {
  return useMemo(() => track.map((points) => points.map(getCoordinates)), [track]);
}

/** Returns where the line passes point `index`, which is on a path when it was placed near one. */
function getDrawnPosition({ legLines }: DrawingLine, index: number): Coordinates | undefined {
  const [before, after] = [legLines[index - 1], legLines[index]];
  const position = before?.leg ? before.line.at(-1) : after?.line[0];
  return position && getCoordinates(position);
}

/** Lists the middle of the leg to each neighbour of `point`. */
function listInsertions(
  { legLines }: DrawingLine,
  point: Coordinates | undefined,
): { key: string; ends: Coordinates[]; middle: Coordinates }[] {
  const insertions = legLines.flatMap(({ from, to, line }) => {
    if (!isSamePoint(from, point) && !isSamePoint(to, point)) return [];
    const [middle] = sampleTrackPositions(measureTrack([line]), 1);
    const key = formatPointQuery(isSamePoint(from, point) ? to : from);
    return middle ? [{ key, ends: [from, to], middle: roundPoint(middle) }] : [];
  });
  return [...new Map(insertions.map((insertion) => [insertion.key, insertion])).values()];
}

export function DrawingLayer({
  points,
  line,
  selectedPoint,
  onSelect,
  onMove,
  onInsert,
}: DrawingLayerProps): ReactElement {
  const { t } = useTranslation('walkPlanning');
  const isDark = useTheme().scheme === 'dark';
  const straightColor = isDark ? MAP_COLORS.dottedTrackOnDark : MAP_COLORS.track;
  return (
    <>
      <MapLine
        segments={useSegments(line.pendingLines)}
        color={MAP_COLORS.stalePosition}
        isDashed
      />
      <MapLine segments={useSegments(line.routedLines)} color={MAP_COLORS.track} />
      <MapLine segments={useSegments(line.straightLines)} color={straightColor} isDashed />
      {points.map((point, index) => {
        if (points.findIndex((other) => isSamePoint(other, point)) < index) return null;
        const [isStart, isSelected] = [index === 0, isSamePoint(point, selectedPoint)];
        const color = isStart ? MAP_COLORS.trackStart : MAP_COLORS.track;
        const icon = isSelected ? 'open-with' : isStart && 'hiking';
        return (
          <MapMarker
            key={formatPointQuery(point)}
            coordinates={getDrawnPosition(line, index) ?? point}
            label={isStart ? t('start') : t('draw.point', { number: index + 1 })}
            appearanceKey={`${isStart} ${isSelected}`}
            zIndex={isSelected ? 4 : 3}
            onPress={() => onSelect(point)}
            onDragEnd={(target) => onMove(point, roundPoint(target))}
          >
            <Pin color={isSelected ? MAP_COLORS.route : color} diameter={icon ? 30 : 18}>
              {icon && <Icon name={icon} size={18} tint={MAP_COLORS.outline} />}
            </Pin>
          </MapMarker>
        );
      })}
      {listInsertions(line, selectedPoint).map(({ key, ends, middle }) => (
        <MapMarker
          key={key}
          coordinates={middle}
          label={t('draw.insert')}
          zIndex={2}
          onPress={() => onInsert(ends, middle)}
          onDragEnd={(target) => onInsert(ends, roundPoint(target))}
        >
          <Pin color={MAP_COLORS.route} diameter={22}>
            <Icon name="add" size={16} tint={MAP_COLORS.outline} />
          </Pin>
        </MapMarker>
      ))}
    </>
  );
}
