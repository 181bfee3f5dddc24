import type { BoundingBox } from '@vadrouille/domain/geo/coordinates';
import { useEffect, useEffectEvent, useRef } from 'react';

import type { ResolvedSearch } from '@/features/filters/resolveSearch';

interface SearchFramingOptions {
  search: ResolvedSearch;
  /** The box around the matches of `search`. Undefined until it is known. */
  extent: BoundingBox | null | undefined;
  /** True when a link chose the camera, which the first result must then keep. */
  hasInitialCamera: boolean;
  showExtent: (extent: BoundingBox) => void;
}

/** Moves the map to the results of a new text or area. Other filters do not move the camera. */
export function useSearchFraming({
  search: { text, regionId, town, radiusKm },
  extent,
  hasInitialCamera,
  showExtent,
}: SearchFramingOptions): void {
  const areaKey = [text, regionId, radiusKm && town?.name, radiusKm].filter(Boolean).join();
  const framedKeyRef = useRef(hasInitialCamera ? undefined : '');
  const handleNewArea = useEffectEvent(showExtent);

  useEffect(() => {
    if (extent === undefined) return;
    const isNewArea = framedKeyRef.current !== undefined && framedKeyRef.current !== areaKey;
    framedKeyRef.current = areaKey;
    if (isNewArea && areaKey && extent) handleNewArea(extent);
  }, [areaKey, extent]);
}
