import type { ImagePickerAsset } from 'expo-image-picker';
import { useEffect, useEffectEvent, useState } from 'react';

import { releasePhotos } from '@/features/uploads/uploadsStore';
import {
  type PhotoSource,
  type PickFailure,
  pickPhotos,
  type PickResult,
  storeAssets,
  takePendingAssets,
} from '@/services/photos/pickPhotos';
import { useIsMounted } from '@/services/useIsMounted';

export interface PhotoPicker {
  photoIds: string[];
  maxCount: number;
  /** The form must not be sent meanwhile, since photos are about to be added. */
  isPicking: boolean;
  failure: PickFailure | null;
  addPhotos: (source: PhotoSource) => Promise<void>;
  removePhoto: (photoId: string) => void;
}

/** The state of a `PhotoField`. The form owns the files: it queues them or calls `releasePhotos`. */
export function usePhotoPicker(
  photoIds: string[],
  maxCount: number,
  onChange: (photoIds: string[]) => void,
): PhotoPicker {
  const [isPicking, setIsPicking] = useState(false);
  const [failure, setFailure] = useState<PickFailure | null>(null);
  const isMounted = useIsMounted();
  const freeCount = maxCount - photoIds.length;

  async function receivePhotos(pendingResult: Promise<PickResult>): Promise<void> {
    setIsPicking(true);
    setFailure(null);
    const result = await pendingResult;
    if (!isMounted()) return releasePhotos(result.photoIds);
    setIsPicking(false);
    setFailure(result.failure);
    if (result.photoIds.length > 0) onChange([...photoIds, ...result.photoIds]);
  }

  const recoverPhotos = useEffectEvent((assets: ImagePickerAsset[]) => {
    if (assets.length > 0) void receivePhotos(storeAssets(assets, freeCount));
  });
  useEffect(() => void takePendingAssets().then((assets) => recoverPhotos(assets)), []);

  function addPhotos(source: PhotoSource): Promise<void> {
    return receivePhotos(pickPhotos(source, freeCount));
  }

  function removePhoto(removedId: string): void {
    setFailure(null);
    onChange(photoIds.filter((photoId) => photoId !== removedId));
    releasePhotos([removedId]);
  }

  return { photoIds, maxCount, isPicking, failure, addPhotos, removePhoto };
}
