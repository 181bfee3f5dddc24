import { TILE_SIZE_PX } from '@vadrouille/domain/tiles/limits';
import type { ReactElement } from 'react';
import { type MapUrlTileProps, UrlTile } from 'react-native-maps';

import type { OfflineRegion } from '@/services/regions/regionsStore';
import { getRegionTileDirectory } from '@/services/regions/regionTileDirectory';

function getTileProps(region: OfflineRegion): MapUrlTileProps {
  const { scale, minZoom, maxZoom } = region.manifest;
  return {
    urlTemplate: `file://${encodeURI(getRegionTileDirectory(region))}/{z}/{x}/{y}`,
    tileSize: TILE_SIZE_PX * scale,
    minimumZ: minZoom,
    maximumNativeZ: maxZoom,
  };
}

/**
 * With `offlineMode`, a layer fills the area around its region with enlarged tiles of lower zooms,
 * which would blur an adjacent region. Several regions are therefore drawn again above, without it.
 */
export function SavedTileLayers({ regions }: { regions: OfflineRegion[] }): ReactElement {
  const orderedRegions = [...regions].reverse();
  return (
    <>
      {orderedRegions.map((region, index) => (
        <UrlTile
          key={region.directory}
          {...getTileProps(region)}
          tileCachePath={getRegionTileDirectory(region)}
          offlineMode
          // MapKit treats such a layer as opaque, so only the lowest one has it.
          shouldReplaceMapContent={index === 0}
          zIndex={-3}
        />
      ))}
      {regions.length > 1 &&
        orderedRegions.map((region) => (
          <UrlTile key={region.directory} {...getTileProps(region)} zIndex={-2} />
        ))}
    </>
  );
}
