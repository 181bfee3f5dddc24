import { createContext, useContext } from 'react';

import type { MapRenderer } from './mapTypes';

export const MapRendererContext = createContext<MapRenderer | null>(null);

export function useParentRenderer(): MapRenderer {
  const renderer = useContext(MapRendererContext);
  if (!renderer) throw new Error('A marker or a line must be rendered inside MapView');
  return renderer;
}
