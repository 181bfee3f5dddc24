import { CONTRIBUTION_ENDPOINTS } from '@vadrouille/domain/api/contributions';
import { z } from 'zod';

import { defineUploadKind } from '../uploadKind';

/** A photo added to a published place. */
export const photoUpload = defineUploadKind({
  payloadSchema: z.object({ photoId: z.string(), placeId: z.string(), placeName: z.string() }),
  writeKind: 'photo',
  icon: 'photo-camera',
  describePayload: ({ placeName }, t) => ({
    label: t('add.action', { ns: 'photos' }),
    subject: placeName,
  }),
  sendPayload: ({ photoId, placeId }, { uploadPhoto }) => uploadPhoto(photoId, { placeId }),
  getDeletion: ({ photoId }) => ({ endpoint: CONTRIBUTION_ENDPOINTS.deletePhoto, id: photoId }),
  getReplacementKey: ({ photoId }) => photoId,
  getPhotoIds: ({ photoId }) => [photoId],
});
