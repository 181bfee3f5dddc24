import { offsetCoordinates } from '@vadrouille/domain/geo/coordinates';
import type { GeoJSONSource } from 'maplibre-gl';
import { useId, useLayoutEffect } from 'react';

import type { MapCircleProps } from '../mapTypes';
import { useMapLibre } from './MapLibreContext';

const SIDE_COUNT = 64;

/** A polygon, since the radius of MapLibre's circles is in pixels. */
export function WebCircle({ center, radiusM, color }: MapCircleProps): null {
  const map = useMapLibre();
  const id = useId();

  useLayoutEffect(() => {
    map.addSource(id, { type: 'geojson', data: { type: 'MultiPolygon', coordinates: [] } });
    map.addLayer({ id, type: 'fill', source: id });
    return () => void map.removeLayer(id).removeSource(id);
  }, [map, id]);

  useLayoutEffect(() => {
    const ring = Array.from({ length: SIDE_COUNT + 1 }, (_, index) => {
      const angle = (2 * Math.PI * index) / SIDE_COUNT;
      const point = offsetCoordinates(center, radiusM * Math.cos(angle), radiusM * Math.sin(angle));
      return [point.lon, point.lat];
    });
    map.getSource<GeoJSONSource>(id)?.setData({ type: 'Polygon', coordinates: [ring] });
    map.setPaintProperty(id, 'fill-color', color);
  }, [map, id, center, radiusM, color]);

  return null;
}
