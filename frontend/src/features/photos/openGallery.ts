import type { Photo } from '@vadrouille/domain/photos/photo';
import { router } from 'expo-router';

export function openGallery(photo: Photo): void {
  router.push({ pathname: '/place/[id]/photos', params: { id: photo.placeId, photo: photo.id } });
}
