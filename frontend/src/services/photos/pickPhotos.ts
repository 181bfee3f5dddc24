import * as ImagePicker from 'expo-image-picker';

import { createUuid } from '../createUuid';
import { compressPhoto } from './compressPhoto';
import { decodePhoto } from './decodePhoto';
import { savePhotoFile } from './photoFiles';

export type PhotoSource = 'camera' | 'library';
/** `cameraDeclined` can be requested again. A `Denied` permission changes only in the settings. */
export type PickFailure =
  | `${PhotoSource}Denied`
  | 'cameraDeclined'
  | 'cameraUnavailable'
  | 'unreadable'
  | 'saveFailed'
  | 'tooMany';

export interface PickResult {
  /** The photos that were stored, even when others failed. */
  photoIds: string[];
  failure: PickFailure | null;
}

async function launchPicker(
  source: PhotoSource,
  maxCount: number,
): Promise<ImagePicker.ImagePickerAsset[] | PickFailure> {
  try {
    if (source === 'camera') {
      const { granted, canAskAgain } = await ImagePicker.requestCameraPermissionsAsync();
      if (!granted) return canAskAgain ? 'cameraDeclined' : 'cameraDenied';
      return (
        (await ImagePicker.launchCameraAsync({ cameraType: ImagePicker.CameraType.back })).assets ??
        []
      );
    }
    // The system's picker returns the chosen photos without access to the whole library.
    const { assets } = await ImagePicker.launchImageLibraryAsync({
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    });
    return assets ?? [];
  } catch (error) {
    if (String((error as { code?: string }).code).includes('PERMISSION')) return `${source}Denied`;
    return source === 'camera' ? 'cameraUnavailable' : 'unreadable';
  }
}

/** Stores compressed copies of at most `maxCount` photos that the user picks. Never rejects. */
export async function pickPhotos(source: PhotoSource, maxCount: number): Promise<PickResult> {
  const assets = await launchPicker(source, maxCount);
  return typeof assets === 'string'
    ? { photoIds: [], failure: assets }
    : storeAssets(assets, maxCount);
}

/** Returns, once, the result of a picker behind which Android destroyed the app. Never rejects. */
export async function takePendingAssets(): Promise<ImagePicker.ImagePickerAsset[]> {
  try {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? (result.assets ?? []) : [];
  } catch {
    return [];
  }
}

/** Stores compressed copies of the first `maxCount` of `assets`. Never rejects. */
export async function storeAssets(
  assets: ImagePicker.ImagePickerAsset[],
  maxCount: number,
): Promise<PickResult> {
  const result: PickResult = { photoIds: [], failure: assets.length > maxCount ? 'tooMany' : null };
  // One at a time, because a decoded 48-megapixel photo takes about 200 MB.
  for (const asset of assets.slice(0, maxCount)) {
    const file = await decodePhoto(asset)
      .then(compressPhoto)
      .catch(() => null);
    if (!file) {
      result.failure = 'unreadable';
      continue;
    }
    const photoId = createUuid();
    try {
      await savePhotoFile(photoId, file);
      result.photoIds.push(photoId);
    } catch {
      result.failure = 'saveFailed';
    }
  }
  return result;
}
