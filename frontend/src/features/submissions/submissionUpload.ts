import type { QueryClient } from '@tanstack/react-query';
import { submissionInputSchema, submissionSchema } from '@vadrouille/domain/submissions/submission';

import { defineUploadKind } from '@/features/uploads/uploadKind';

/** Makes a newly published place appear in searches and on the map. */
export function invalidatePlaceLists(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: ['places'] });
  void queryClient.invalidateQueries({ queryKey: ['clusters'] });
}

export const submissionUpload = defineUploadKind({
  payloadSchema: submissionInputSchema.required({ id: true }),
  icon: 'add-location-alt',
  describePayload: ({ name }, t) => ({
    label: t('uploadLabel', { ns: 'submissions' }),
    subject: name,
  }),
  sendPayload: async (submission, { api, uploadPhoto }) => {
    for (const photoId of submission.photoIds) await uploadPhoto(photoId);
    return api.post('/places', submissionSchema, submission);
  },
  // The check can end before the app has seen the submission as pending.
  handleSent: async (_submission, _payload, queryClient) => {
    await queryClient.invalidateQueries({ queryKey: ['me', 'submissions'] });
    invalidatePlaceLists(queryClient);
  },
  getPhotoIds: ({ photoIds }) => photoIds,
  getEditHref: (_submission, uploadId) => ({
    pathname: '/submit-place',
    params: { upload: uploadId },
  }),
});
