import { getTilePathTemplate } from '@vadrouille/domain/api/tiles';
import { computeBoundingBox, type Coordinates } from '@vadrouille/domain/geo/coordinates';
import {
  computeVisibleBoundingBox,
  fitBoundingBox,
  type ViewSize,
} from '@vadrouille/domain/map/camera';
import { computeWorldSize, projectCoordinates } from '@vadrouille/domain/map/mercator';
import { createIndexedLine, getPoseAtDistance } from '@vadrouille/domain/navigation/indexed-line';
import { MAX_TILE_ZOOM } from '@vadrouille/domain/tiles/limits';
import { findTileRange } from '@vadrouille/domain/tiles/tile';
import { getCoordinates } from '@vadrouille/domain/trails/track';
import { getTrackSegments } from '@vadrouille/domain/trails/trail';
import { convertMilesToKm } from '@vadrouille/domain/units/conversions';

import { formatPolyline } from '@/features/trails/chart/plotGeometry';
import { MAP_COLORS } from '@/theme/mapColors';

import { type Markup, markup } from './markup';
import type { SheetContent } from './sheetContent';

const INSETS = { top: 24, right: 24, bottom: 24, left: 24 };

/** Kilometres or miles between two distance marks. */
const MARK_INTERVALS = [1, 2, 5, 10, 20, 50, 100, 200, 500];
const MARK_MAX_COUNT = 14;

/** Draws the track and its distance marks over the server's tiles. A tile that fails stays blank. */
export function renderSheetMap(
  { trail, units, resolveApiUrl }: SheetContent,
  size: ViewSize,
): Markup {
  const track = getTrackSegments(trail.track);
  const camera = fitBoundingBox(computeBoundingBox(track.flat()), size, { insets: INSETS });
  const worldSize = computeWorldSize(camera.zoom);
  const center = projectCoordinates(camera.center);
  const left = center.x * worldSize - size.width / 2;
  const top = center.y * worldSize - size.height / 2;
  const projectPosition = (position: Coordinates): { x: number; y: number } => {
    const { x, y } = projectCoordinates(position);
    return { x: x * worldSize - left, y: y * worldSize - top };
  };

  const z = Math.min(Math.round(camera.zoom), MAX_TILE_ZOOM);
  const tileSize = worldSize / 2 ** z;
  const { minX, maxX, minY, maxY } = findTileRange(computeVisibleBoundingBox(camera, size), z);
  const tiles: Markup[] = [];
  for (let x = minX; x <= maxX; x++) {
    for (let y = minY; y <= maxY; y++) {
      const path = getTilePathTemplate(2).replace('{z}/{x}/{y}', `${z}/${x}/${y}`);
      tiles.push(
        markup`<img alt="" src="${resolveApiUrl(path)}" style="left:${x * tileSize - left}px;top:${y * tileSize - top}px;width:${tileSize + 0.5}px;height:${tileSize + 0.5}px">`,
      );
    }
  }

  const line = createIndexedLine(track);
  const unitM = units === 'metric' ? 1000 : convertMilesToKm(1000);
  const length = line.lengthM / unitM;
  const interval = MARK_INTERVALS.find((step) => length / step <= MARK_MAX_COUNT) ?? length;
  const renderMark = (distance: number): Markup => {
    const { x, y } = projectPosition(getPoseAtDistance(line, distance * unitM).point);
    const [fill, textFill] =
      distance === 0
        ? [MAP_COLORS.trackStart, MAP_COLORS.outline]
        : [MAP_COLORS.outline, MAP_COLORS.trackCursor];
    return markup`<circle cx="${x}" cy="${y}" r="${distance < 100 ? 8.5 : 11}" fill="${fill}" stroke="${MAP_COLORS.trackStart}"/><text x="${x}" y="${y + 3}" fill="${textFill}">${distance}</text>`;
  };
  // In reverse, so that the start covers the end of a loop and the way out covers the way back.
  const marks = Array.from({ length: Math.ceil(length / interval) }, (_, index) =>
    renderMark(index * interval),
  ).reverse();
  const pathData = track
    .map((points) => formatPolyline(points.map(getCoordinates).map(projectPosition)))
    .join('');

  return markup`<div class="map" style="height:${size.height}px">${tiles}
    <svg width="${size.width}" height="${size.height}">
      <g fill="none" stroke-linejoin="round" stroke-linecap="round">
        <path d="${pathData}" stroke="${MAP_COLORS.outline}" stroke-width="6"/>
        <path d="${pathData}" stroke="${MAP_COLORS.track}" stroke-width="3" stroke-dasharray="${trail.isApproximate ? '1 6' : 'none'}"/>
      </g>${marks}
    </svg></div>`;
}
