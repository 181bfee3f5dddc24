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
  /** Restores the photos removed since the last pick. Undefined if there are none. */
  undoRemovals?: () => void;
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
  /** From the latest. Their files are kept, since a photo from the camera has no other copy. */
  const [removals, setRemovals] = useState<{ photoId: string; index: number }[]>([]);

  function releaseRemovedPhotos(): void {
    releasePhotos(removals.map(({ photoId }) => photoId));
    setRemovals([]);
  }
  const handleUnmount = useEffectEvent(releaseRemovedPhotos);
  useEffect(() => (): void => handleUnmount(), []);

  async function receivePhotos(pendingResult: Promise<PickResult>): Promise<void> {
    setIsPicking(true);
    setFailure(null);
    const result = await pendingResult;
    if (!isMounted()) return releasePhotos(result.photoIds);
    setIsPicking(false);
    setFailure(result.failure);
    if (result.photoIds.length === 0) return;
    releaseRemovedPhotos();
    onChange([...photoIds, ...result.photoIds]);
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
    setRemovals([{ photoId: removedId, index: photoIds.indexOf(removedId) }, ...removals]);
  }

  function undoRemovals(): void {
    const restoredIds = [...photoIds];
    for (const { photoId, index } of removals) restoredIds.splice(index, 0, photoId);
    setRemovals([]);
    onChange(restoredIds);
  }

  return {
    photoIds,
    maxCount,
    isPicking,
    failure,
    addPhotos,
    removePhoto,
    undoRemovals: removals.length > 0 && !isPicking ? undoRemovals : undefined,
  };
}
