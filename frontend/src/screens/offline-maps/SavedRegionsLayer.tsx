import { type ReactElement, useMemo } from 'react';

import { MapLine } from '@/components/map/MapLine';
import { useRegions } from '@/services/regions/regionsStore';
import { useTheme } from '@/theme/useTheme';

/** Outlines what is already saved, so that a new region can adjoin it. */
export function SavedRegionsLayer(): ReactElement {
  const { colors } = useTheme();
  const regions = useRegions();
  const outlines = useMemo(
    () =>
      regions.map(({ bbox: [minLon, minLat, maxLon, maxLat] }) => [
        { lon: minLon, lat: minLat },
        { lon: maxLon, lat: minLat },
        { lon: maxLon, lat: maxLat },
        { lon: minLon, lat: maxLat },
        { lon: minLon, lat: minLat },
      ]),
    [regions],
  );
  return <MapLine segments={outlines} color={colors.primary} width={3} isDashed />;
}
