import type { UploadedPhoto } from '@vadrouille/domain/photos/photo';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';

import { useGestureViews } from '@/components/gestures/useGestureViews';
import { useApi } from '@/services/api/useApi';

interface GalleryPhotoProps {
  photo: UploadedPhoto;
  label: string;
  width: number;
  height: number;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

/** Shows the photo at once, and makes it zoomable when the gesture code has loaded. */
export function GalleryPhoto({ photo, label, ...zoomProps }: GalleryPhotoProps): ReactElement {
  const { resolveApiUrl } = useApi();
  const gestureViews = useGestureViews();
  const image = (
    <Image
      accessible
      accessibilityLabel={label}
      draggable={false}
      source={resolveApiUrl(photo.url)}
      placeholder={{ uri: resolveApiUrl(photo.thumbnailUrl) }}
      contentFit="contain"
      placeholderContentFit="contain"
      style={{ width: zoomProps.width, height: zoomProps.height }}
    />
  );
  if (!gestureViews) return image;
  return (
    <gestureViews.ZoomView {...zoomProps} aspectRatio={photo.width / photo.height}>
      {image}
    </gestureViews.ZoomView>
  );
}
