import type { GeoJSONSource } from 'maplibre-gl';
import { useId, useLayoutEffect } from 'react';

import type { MapLineProps } from '../mapTypes';
import { useMapLibre } from './MapLibreContext';

/** Lengths of a dash and a gap, in line widths. Round caps turn a dash of length 0 into a dot. */
const DASH_PATTERN = [0, 2];

export function WebLine({ segments, color, width, isDashed }: Required<MapLineProps>): null {
  const map = useMapLibre();
  const id = useId();

  useLayoutEffect(() => {
    map.addSource(id, { type: 'geojson', data: { type: 'FeatureCollection', features: [] } });
    map.addLayer({
      id,
      type: 'line',
      source: id,
      layout: { 'line-cap': 'round', 'line-join': 'round' },
    });
    return () => void map.removeLayer(id).removeSource(id);
  }, [map, id]);

  useLayoutEffect(() => {
    const coordinates = segments.map((segment) => segment.map(({ lon, lat }) => [lon, lat]));
    map.getSource<GeoJSONSource>(id)?.setData({ type: 'MultiLineString', coordinates });
  }, [map, id, segments]);

  useLayoutEffect(() => {
    map.setPaintProperty(id, 'line-color', color);
    map.setPaintProperty(id, 'line-width', width);
    map.setPaintProperty(id, 'line-dasharray', isDashed ? DASH_PATTERN : undefined);
  }, [map, id, color, width, isDashed]);

  return null;
}
