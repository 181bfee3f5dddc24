import type { Map as MapLibreMap } from 'maplibre-gl';
import { createContext, useContext } from 'react';

export const MapLibreContext = createContext<MapLibreMap | null>(null);

/** Returns the parent map, whose style has loaded. */
export function useMapLibre(): MapLibreMap {
  const map = useContext(MapLibreContext);
  if (!map) throw new Error('useMapLibre must be called inside WebSurface');
  return map;
}
