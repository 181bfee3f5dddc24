import type { Map as MapLibreMap, MapMouseEvent } from 'maplibre-gl';
import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';

import { MapFailure } from '../MapFailure';
import type { MapSurfaceProps } from '../mapTypes';
import { convertToCameraOptions, createMapLibreMap, readCamera } from './createMapLibreMap';
import { MapLibreContext } from './MapLibreContext';
import { WebTileLayer } from './WebTileLayer';

const CONTAINER_STYLE = { width: '100%', height: '100%' };

export function WebSurface({
  ref,
  label,
  size,
  initialCamera,
  isInteractive,
  onReady,
  onCameraIdle,
  onTileLoadingChange,
  onUserGesture,
  onPress,
  children,
}: MapSurfaceProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const isInterruptingRef = useRef(false);
  const [map, setMap] = useState<MapLibreMap>();
  const [hasFailed, setHasFailed] = useState(false);

  const handleMoveStart = useEffectEvent(({ originalEvent }: { originalEvent?: unknown }) => {
    if (originalEvent) onUserGesture?.();
  });
  const handleMoveEnd = useEffectEvent(({ target }: { target: MapLibreMap }) => {
    if (!isInterruptingRef.current) onCameraIdle(readCamera(target));
  });
  const handleClick = useEffectEvent(({ target, originalEvent, lngLat }: MapMouseEvent) => {
    if (originalEvent.target !== target.getCanvas()) return;
    onPress?.({ lon: lngLat.lng, lat: lngLat.lat });
  });
  const createMap = useEffectEvent((container: HTMLElement) => {
    try {
      return createMapLibreMap(container, initialCamera, isInteractive);
    } catch {
      setHasFailed(true);
      return undefined;
    }
  });
  const handleReady = useEffectEvent(onReady);

  useEffect(() => {
    const createdMap = containerRef.current && createMap(containerRef.current);
    if (!createdMap) return;
    createdMap.on('style.load', () => setMap(createdMap));
    createdMap.on('movestart', (event) => handleMoveStart(event));
    createdMap.on('wheel', (event) => handleMoveStart(event));
    createdMap.on('moveend', (event) => handleMoveEnd(event));
    createdMap.on('click', (event) => handleClick(event));
    // Children clean up in layout effects, which run before this cleanup.
    return () => createdMap.remove();
  }, []);

  useEffect(() => void map?.resize(), [map, size.width, size.height]);
  useEffect(() => map?.getCanvas().setAttribute('aria-label', label), [map, label]);
  useEffect(() => map && handleReady(), [map]);

  useImperativeHandle(ref, () => ({
    setCamera: (camera, duration): void => {
      // Stopping the move in progress emits `moveend`, although the camera does not stop moving.
      isInterruptingRef.current = true;
      map?.stop();
      isInterruptingRef.current = false;
      map?.easeTo({ ...convertToCameraOptions(camera), duration });
    },
  }));

  if (hasFailed) return <MapFailure cause="webGl" />;
  return (
    <>
      <div ref={containerRef} style={CONTAINER_STYLE} />
      {map && (
        <MapLibreContext value={map}>
          <WebTileLayer onTileLoadingChange={onTileLoadingChange} />
          {children}
        </MapLibreContext>
      )}
    </>
  );
}
