import { CONTRIBUTION_ENDPOINTS } from '@vadrouille/domain/api/contributions';
import { z } from 'zod';

import { defineUploadKind } from '../uploadKind';

export const entryUpload = defineUploadKind({
  payloadSchema: z.object({ photoId: z.string(), challengeId: z.string(), theme: z.string() }),
  writeKind: 'photo',
  icon: 'emoji-events',
  describePayload: ({ theme }, t) => ({
    label: t('entry.label', { ns: 'challenges' }),
    subject: theme,
  }),
  sendPayload: ({ photoId, challengeId }, { uploadPhoto }) => uploadPhoto(photoId, { challengeId }),
  getDeletion: ({ photoId }) => ({ endpoint: CONTRIBUTION_ENDPOINTS.deletePhoto, id: photoId }),
  getReplacementKey: ({ challengeId }) => challengeId,
  getPhotoIds: ({ photoId }) => [photoId],
});
