export const DOUBLE_TAP_SCALE = 2.5;
const MAX_SCALE = 5;

/** `x` and `y` are the offset in points of the content's center from the viewport's. */
type Zoom = Record<'scale' | 'x' | 'y', number>;
export const IDENTITY_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

/** A viewport in points, in which content of `aspectRatio` is fitted and centered. */
export interface ZoomBounds {
  width: number;
  height: number;
  aspectRatio: number;
}

function clampOffset(offset: number, contentLength: number, viewportLength: number): number {
  'worklet';
  const maxOffset = Math.max(0, (contentLength - viewportLength) / 2);
  return Math.min(maxOffset, Math.max(-maxOffset, offset));
}

/** Keeps each edge of the content from moving inside the viewport. */
export function clampZoom({ scale, x, y }: Zoom, { width, height, aspectRatio }: ZoomBounds): Zoom {
  'worklet';
  const contentWidth = Math.min(width, height * aspectRatio) * scale;
  return {
    scale,
    x: clampOffset(x, contentWidth, width),
    y: clampOffset(y, contentWidth / aspectRatio, height),
  };
}

/** Multiplies the scale by `factor`. The content under `point`, in viewport coordinates, stays there. */
export function scaleAroundPoint(
  zoom: Zoom,
  factor: number,
  point: { x: number; y: number },
  bounds: ZoomBounds,
): Zoom {
  'worklet';
  const scale = Math.min(MAX_SCALE, Math.max(1, zoom.scale * factor));
  const ratio = scale / zoom.scale;
  const x = zoom.x * ratio + (point.x - bounds.width / 2) * (1 - ratio);
  const y = zoom.y * ratio + (point.y - bounds.height / 2) * (1 - ratio);
  return clampZoom({ scale, x, y }, bounds);
}
