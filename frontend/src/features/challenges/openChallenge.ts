import { router } from 'expo-router';

/** With `photoId`, shows that entry full screen. */
export function openChallenge(id: string, photoId?: string): void {
  router.push({ pathname: '/challenge/[id]', params: { id, ...(photoId && { photo: photoId }) } });
}
