import { useQuery } from '@tanstack/react-query';
import type { BoundingBox } from '@vadrouille/domain/geo/coordinates';
import {
  type Camera,
  computeVisibleBoundingBox,
  fitBoundingBox,
} from '@vadrouille/domain/map/camera';
import { computeWorldSize, projectCoordinates } from '@vadrouille/domain/map/mercator';
import { getTileEntryPath } from '@vadrouille/domain/offline/archive-format';
import {
  findTileRange,
  getTileRangeBoundingBox,
  listTiles,
  type Tile,
} from '@vadrouille/domain/tiles/tile';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getRegionFileUri } from '@/services/regions/regionFiles';
import type { OfflineRegion } from '@/services/regions/regionsStore';
import { MAP_COLORS } from '@/theme/mapColors';
import { radii } from '@/theme/metrics';

/** Side of the picture, in points. */
export const OUTLINE_SIZE = 80;

const VIEW_SIZE = { width: OUTLINE_SIZE, height: OUTLINE_SIZE };
const FIT_OPTIONS = { insets: { top: 8, right: 8, bottom: 8, left: 8 }, maxZoom: 12 };

type Frame = Record<'left' | 'top' | 'width' | 'height', number>;

function computeFrame([minLon, minLat, maxLon, maxLat]: BoundingBox, camera: Camera): Frame {
  const worldSize = computeWorldSize(camera.zoom);
  const center = projectCoordinates(camera.center);
  const northWest = projectCoordinates({ lon: minLon, lat: maxLat });
  const southEast = projectCoordinates({ lon: maxLon, lat: minLat });
  // Whole points, so that adjacent tiles leave no seam.
  const convertToPoints = (offset: number): number =>
    Math.round(offset * worldSize + OUTLINE_SIZE / 2);
  const left = convertToPoints(northWest.x - center.x);
  const top = convertToPoints(northWest.y - center.y);
  const width = convertToPoints(southEast.x - center.x) - left;
  return { left, top, width, height: convertToPoints(southEast.y - center.y) - top };
}

interface SavedTileProps {
  directory: string;
  tile: Tile;
  camera: Camera;
}

function SavedTile({ directory, tile, camera }: SavedTileProps): ReactElement {
  const path = getTileEntryPath(tile);
  const { data: uri } = useQuery({
    queryKey: ['regionTileUri', directory, path],
    queryFn: () => getRegionFileUri({ directory }, path),
  });
  const { z, x, y } = tile;
  const bbox = getTileRangeBoundingBox({ z, minX: x, minY: y, maxX: x, maxY: y });
  return (
    <Image source={uri} accessibilityLabel="" style={[styles.tile, computeFrame(bbox, camera)]} />
  );
}

/** The region's rectangle over its own tiles: a live map for each row would be far heavier. */
export function RegionOutline({ region }: { region: OfflineRegion }): ReactElement {
  const camera = fitBoundingBox(region.bbox, VIEW_SIZE, FIT_OPTIONS);
  const visibleBbox = computeVisibleBoundingBox(camera, VIEW_SIZE);
  return (
    <View aria-hidden style={styles.picture}>
      {listTiles(findTileRange(visibleBbox, Math.round(camera.zoom))).map((tile) => (
        <SavedTile
          key={getTileEntryPath(tile)}
          directory={region.directory}
          tile={tile}
          camera={camera}
        />
      ))}
      <View style={[styles.outline, computeFrame(region.bbox, camera)]} />
    </View>
  );
}

const styles = StyleSheet.create({
  picture: {
    ...VIEW_SIZE,
    overflow: 'hidden',
    borderRadius: radii.md,
    backgroundColor: MAP_COLORS.land,
  },
  tile: { position: 'absolute' },
  outline: {
    position: 'absolute',
    borderWidth: 2,
    borderRadius: 3,
    borderColor: MAP_COLORS.cluster,
  },
});
