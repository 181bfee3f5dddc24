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
  getDeletionPath: ({ photoId }) => `/photos/${photoId}`,
  getReplacementKey: ({ challengeId }) => challengeId,
  getPhotoIds: ({ photoId }) => [photoId],
});
