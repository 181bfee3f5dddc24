import { CONTRIBUTION_ENDPOINTS } from '@vadrouille/domain/api/contributions';
import type { PhotoFields, UploadedPhoto } from '@vadrouille/domain/photos/photo';

import type { ApiClient, UntypedSender } from '@/services/api/apiClient';
import { ApiError } from '@/services/api/ApiError';
import { appendPhotoFile } from '@/services/photos/photoFiles';

import type { SendContext } from './uploadKind';

function bindToUser(api: ApiClient, userId: string): ApiClient {
  const sendRequest: UntypedSender = (endpoint, request) =>
    (api.sendRequest as UntypedSender)(endpoint, { ...request, userId });
  return { ...api, sendRequest: sendRequest as ApiClient['sendRequest'] };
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
    fields: Omit<PhotoFields, 'id'> = {},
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
    const photo = await api.sendRequest(CONTRIBUTION_ENDPOINTS.uploadPhoto, { body: form });
    uploadedPhotos.set(photoId, photo);
    return photo;
  }

  return { api, uploadPhoto };
}
