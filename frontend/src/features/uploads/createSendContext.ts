import { type UploadedPhoto, uploadedPhotoSchema } from '@vadrouille/domain/photos/photo';

import type { ApiClient } from '@/services/api/apiClient';
import { ApiError } from '@/services/api/ApiError';
import { appendPhotoFile } from '@/services/photos/photoFiles';

import type { SendContext } from './uploadKind';

function bindToUser(api: ApiClient, userId: string): ApiClient {
  return {
    ...api,
    get: (path, schema, options) => api.get(path, schema, { ...options, userId }),
    post: (path, schema, body, options) => api.post(path, schema, body, { ...options, userId }),
    patch: (path, schema, body, options) => api.patch(path, schema, body, { ...options, userId }),
    delete: (path, schema, options) => api.delete(path, schema, { ...options, userId }),
  };
}

/** `uploadedPhotos` caches responses by photo id, so that a retry skips the photos already sent. */
export function createSendContext(
  apiClient: ApiClient,
  userId: string,
  uploadedPhotos: Map<string, UploadedPhoto>,
): SendContext {
  const api = bindToUser(apiClient, userId);

  async function uploadPhoto(
    photoId: string,
    fields: Record<string, string> = {},
  ): Promise<UploadedPhoto> {
    const cachedPhoto = uploadedPhotos.get(photoId);
    if (cachedPhoto) return cachedPhoto;

    const form = new FormData();
    for (const [name, value] of Object.entries({ id: photoId, ...fields }))
      form.append(name, value);
    if (!(await appendPhotoFile(form, photoId))) {
      throw new ApiError(`The file of photoId (${photoId}) is missing from the device`, {
        status: 422,
        code: 'invalid_input',
        fields: { file: 'photo_unavailable' },
      });
    }
    const photo = await api.post('/photos', uploadedPhotoSchema, form);
    uploadedPhotos.set(photoId, photo);
    return photo;
  }

  return { api, uploadPhoto };
}
