import { pointQuerySchema } from '@vadrouille/domain/geo/geo-query';
import type { Camera } from '@vadrouille/domain/map/camera';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { type RefObject, useEffect, useRef, useState } from 'react';
import { z } from 'zod';

import type { MapHandle } from '@/components/map/mapTypes';

type MapParams = Partial<Record<'center' | 'zoom' | 'layer', string>>;

const cameraParamsSchema = z.object({ center: pointQuerySchema, zoom: z.coerce.number() });

interface MapRouteState {
  /** The camera of the URL that opened the screen, if it had a valid one. */
  initialCamera: Camera | undefined;
  saveCamera: (camera: Camera) => void;
  hasWeatherLayer: boolean;
  toggleWeatherLayer: () => void;
}

/** Keeps the camera and the layer in the route parameters, and moves the map to a new link's camera. */
export function useMapRouteParams(mapRef: RefObject<MapHandle | null>): MapRouteState {
  const navigation = useNavigation<{ setParams: (params: MapParams) => void }>();
  const { center, zoom, layer } = useLocalSearchParams<MapParams>();
  const [initialCamera] = useState(() => cameraParamsSchema.safeParse({ center, zoom }).data);
  const savedParamsRef = useRef({ center, zoom });
  const hasWeatherLayer = layer === 'weather';

  useEffect(() => {
    const saved = savedParamsRef.current;
    if (center === saved.center && zoom === saved.zoom) return;
    const camera = cameraParamsSchema.safeParse({ center, zoom }).data;
    if (camera) mapRef.current?.moveCamera(camera, { durationMs: 0 });
    else navigation.setParams(saved);
  }, [center, zoom, mapRef, navigation]);

  function saveCamera(camera: Camera): void {
    savedParamsRef.current = {
      center: `${camera.center.lon.toFixed(5)},${camera.center.lat.toFixed(5)}`,
      zoom: camera.zoom.toFixed(2),
    };
    navigation.setParams(savedParamsRef.current);
  }

  return {
    initialCamera,
    saveCamera,
    hasWeatherLayer,
    toggleWeatherLayer: () =>
      navigation.setParams({ layer: hasWeatherLayer ? undefined : 'weather' }),
  };
}
