import type { BoundingBox, Coordinates } from '@vadrouille/domain/geo/coordinates';
import type { Camera, FitOptions, ViewSize } from '@vadrouille/domain/map/camera';
import type { ComponentType, ReactElement, ReactNode, Ref } from 'react';

/** A box to fit, or a position to center. `insets` are the edges that other views cover. */
export type CameraTarget =
  | ({ bbox: BoundingBox } & FitOptions)
  /** An omitted field of the camera keeps its current value. */
  | (Partial<Camera> & Pick<FitOptions, 'insets'>);

export interface MapViewport {
  camera: Required<Camera>;
  /** Contains everything that is visible. */
  bbox: BoundingBox;
  size: ViewSize;
}

export interface MapHandle {
  /** To follow a position, call it at each fix with the interval between fixes as `durationMs`. */
  moveCamera: (target: CameraTarget, options?: { durationMs?: number }) => void;
  changeZoom: (zoomDelta: number) => void;
}

export interface MapMarkerProps {
  /** The position of the center of `children`. */
  coordinates: Coordinates;
  /** Read by screen readers. A marker without one is decorative, and hidden from them. */
  label?: string;
  /** Must change when `children` look different, since Android draws a snapshot of them. */
  appearanceKey?: string;
  /** Degrees clockwise from north that the top of `children` points to. Upright if omitted. */
  heading?: number;
  zIndex?: number;
  onPress?: () => void;
  /** Makes the marker draggable: at once on the web, and after a long press on a phone. */
  onDragEnd?: (coordinates: Coordinates) => void;
  children: ReactElement;
}

export interface MapLineProps {
  /** Segments are not joined. Keep the array's identity between renders. */
  segments: readonly (readonly Coordinates[])[];
  color: string;
  /** In points, without the casing. */
  width?: number;
  isDashed?: boolean;
}

export interface MapCircleProps {
  center: Coordinates;
  radiusM: number;
  color: string;
}

export interface MapSurfaceHandle {
  setCamera: (camera: Required<Camera>, durationMs: number) => void;
}

export interface MapSurfaceProps {
  ref: Ref<MapSurfaceHandle>;
  label: string;
  size: ViewSize;
  initialCamera: Required<Camera>;
  isInteractive: boolean;
  /** Called once, when `setCamera` starts to have an effect. */
  onReady: () => void;
  onCameraIdle: (camera: Required<Camera>) => void;
  /** Must keep its identity between renders. */
  onTileLoadingChange: (isLoading: boolean) => void;
  onUserGesture?: () => void;
  onPress?: (coordinates: Coordinates) => void;
  children?: ReactNode;
}

/** The interface of a platform's map library. */
export interface MapRenderer {
  Surface: ComponentType<MapSurfaceProps>;
  Marker: ComponentType<MapMarkerProps>;
  /** Later lines are drawn over earlier ones. */
  Line: ComponentType<Required<MapLineProps>>;
  Circle: ComponentType<MapCircleProps>;
}

export interface MapRendererState {
  /** Undefined while it loads, and after a failure. */
  renderer?: MapRenderer;
  failure?: 'missingKey' | 'download';
  retryLoading?: () => void;
}
