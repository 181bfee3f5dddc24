import { CONTRIBUTION_ENDPOINTS } from '@vadrouille/domain/api/contributions';
import { submissionInputSchema } from '@vadrouille/domain/submissions/submission';

import { ApiError } from '@/services/api/ApiError';
import { invalidateAfterWrite } from '@/services/api/invalidation';
import { readGpxFile } from '@/services/gpx/gpxFiles';
import { releaseGpxFile } from '@/services/gpx/releaseGpxFile';
import { type StoredGpx, storedGpxSchema } from '@/services/gpx/storedGpx';

import { defineUploadKind } from '../uploadKind';

async function readAttachedGpx({ id }: StoredGpx): Promise<string> {
  const gpx = await readGpxFile(id);
  if (gpx !== null) return gpx;
  throw new ApiError(`The GPX file of id (${id}) is missing from the device`, {
    status: 422,
    code: 'invalid_input',
    fields: { gpx: 'not_found' },
  });
}

export const submissionUpload = defineUploadKind({
  payloadSchema: submissionInputSchema
    .required({ id: true })
    .omit({ gpx: true })
    .extend({ gpxFile: storedGpxSchema.optional() }),
  writeKind: 'submission',
  icon: 'add-location-alt',
  describePayload: ({ name }, t) => ({
    label: t('uploadLabel', { ns: 'submissions' }),
    subject: name,
  }),
  sendPayload: async ({ gpxFile, ...submission }, { api, uploadPhoto }) => {
    // A draft keeps its file while another category is selected.
    const gpx =
      gpxFile && submission.category === 'trail' ? await readAttachedGpx(gpxFile) : undefined;
    for (const photoId of submission.photoIds) await uploadPhoto(photoId);
    return api.sendRequest(CONTRIBUTION_ENDPOINTS.submitPlace, {
      body: { ...submission, gpx },
      isUpload: gpx !== undefined,
    });
  },
  // The check can end during this invalidation, before the app sees the submission as pending. The
  // queue's own invalidation follows it, and then lists the published place.
  handleSent: (_submission, _payload, queryClient) =>
    invalidateAfterWrite(queryClient, 'submission'),
  getDeletion: ({ id }) => ({ endpoint: CONTRIBUTION_ENDPOINTS.withdrawSubmission, id }),
  getPhotoIds: ({ photoIds }) => photoIds,
  releaseFiles: ({ gpxFile }) => releaseGpxFile(gpxFile),
  getEditHref: (_submission, uploadId) => ({
    pathname: '/submit-place',
    params: { upload: uploadId },
  }),
});
