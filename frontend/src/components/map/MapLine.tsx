import { type ReactElement, useMemo } from 'react';

import { MAP_COLORS } from '@/theme/mapColors';

import { useParentRenderer } from './MapRendererContext';
import type { MapLineProps } from './mapTypes';

/** Points by which the casing is wider than the line. */
const CASING_WIDTH = 3;

/** Draws a track or a route. A solid line has a casing, which separates it from the map's roads. */
export function MapLine({
  segments,
  color,
  width = 4,
  isDashed = false,
}: MapLineProps): ReactElement {
  const { Line } = useParentRenderer();
  const drawnSegments = useMemo(() => segments.filter(({ length }) => length > 1), [segments]);
  return (
    <>
      <Line
        segments={drawnSegments}
        color={isDashed ? 'transparent' : MAP_COLORS.outline}
        width={width + CASING_WIDTH}
        isDashed={false}
      />
      <Line segments={drawnSegments} color={color} width={width} isDashed={isDashed} />
    </>
  );
}
