import { isInBoundingBox } from '@vadrouille/domain/geo/coordinates';
import {
  type Camera,
  computeVisibleBoundingBox,
  constrainCamera,
  fitBoundingBox,
  offsetCamera,
  type ViewSize,
} from '@vadrouille/domain/map/camera';
import { MAP_BBOX } from '@vadrouille/domain/tiles/limits';
import { type Ref, useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { useIsMotionReduced } from '@/components/ui/motion';

import type {
  CameraTarget,
  MapHandle,
  MapSurfaceHandle,
  MapSurfaceProps,
  MapViewport,
} from './mapTypes';

const MOVE_DURATION_MS = 450;

/** Metropolitan France with Corsica. */
export const FRANCE_TARGET = { bbox: [-5.2, 41.3, 9.6, 51.1] } as const satisfies CameraTarget;

interface MapCameraOptions {
  ref?: Ref<MapHandle>;
  initialTarget: CameraTarget;
  onViewportChange?: (viewport: MapViewport) => void;
}

interface MapCameraState {
  handleLayout: (event: LayoutChangeEvent) => void;
  /** Undefined until the view has a size. */
  surfaceProps?: Pick<
    MapSurfaceProps,
    'ref' | 'size' | 'initialCamera' | 'onReady' | 'onCameraIdle'
  >;
}

function resolveTarget(
  target: CameraTarget,
  size: ViewSize,
  current = fitBoundingBox(FRANCE_TARGET.bbox, size),
): Required<Camera> {
  if ('bbox' in target) return constrainCamera(fitBoundingBox(target.bbox, size, target));
  const { center = current.center, zoom = current.zoom, bearing = current.bearing } = target;
  const camera = constrainCamera({ center, zoom, bearing });
  return constrainCamera(offsetCamera(camera, target.insets ?? {}));
}

/** Converts camera targets into cameras, so that every platform frames a target in the same way. */
export function useMapCamera({
  ref,
  initialTarget,
  onViewportChange,
}: MapCameraOptions): MapCameraState {
  const isMotionReduced = useIsMotionReduced();
  const [layout, setLayout] = useState<{ size: ViewSize; initialCamera: Required<Camera> }>();
  const surfaceRef = useRef<MapSurfaceHandle>(null);
  const isReadyRef = useRef(false);
  /** The idle camera, or the destination of the move in progress. */
  const cameraRef = useRef<Required<Camera>>(undefined);
  /** A target requested before the first layout. */
  const pendingTargetRef = useRef<CameraTarget>(undefined);

  function reportViewport(): void {
    const camera = cameraRef.current;
    if (!camera || !layout) return;
    const { size } = layout;
    onViewportChange?.({ camera, size, bbox: computeVisibleBoundingBox(camera, size) });
  }

  function moveCamera(target: CameraTarget, { durationMs = MOVE_DURATION_MS } = {}): void {
    if (!layout) {
      pendingTargetRef.current = target;
      return;
    }
    cameraRef.current = resolveTarget(target, layout.size, cameraRef.current);
    if (!isReadyRef.current) reportViewport();
    else surfaceRef.current?.setCamera(cameraRef.current, isMotionReduced ? 0 : durationMs);
  }

  function changeZoom(zoomDelta: number): void {
    if (cameraRef.current) moveCamera({ zoom: cameraRef.current.zoom + zoomDelta });
  }

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // On the web, a screen has no size while another covers it.
    if (width === 0 || height === 0) return;
    const size = { width, height };
    cameraRef.current ??= resolveTarget(
      pendingTargetRef.current ?? {},
      size,
      resolveTarget(initialTarget, size),
    );
    setLayout({ size, initialCamera: layout?.initialCamera ?? cameraRef.current });
  }

  function handleReady(): void {
    isReadyRef.current = true;
    moveCamera({}, { durationMs: 0 });
  }

  function handleCameraIdle(camera: Required<Camera>): void {
    if (!isReadyRef.current) return;
    cameraRef.current = camera;
    reportViewport();
    // Rounding ignores the projection error of a camera that was just moved to the edge.
    const center = { lon: Math.round(camera.center.lon), lat: Math.round(camera.center.lat) };
    if (!isInBoundingBox(center, MAP_BBOX)) moveCamera({});
  }

  useImperativeHandle(ref, () => ({ moveCamera, changeZoom }));
  const handleResize = useEffectEvent(reportViewport);
  useEffect(() => handleResize(), [layout]);

  return {
    handleLayout,
    surfaceProps: layout && {
      ...layout,
      ref: surfaceRef,
      onReady: handleReady,
      onCameraIdle: handleCameraIdle,
    },
  };
}
