import { CONTRIBUTION_ENDPOINTS } from '@vadrouille/domain/api/contributions';
import { dangerInputSchema } from '@vadrouille/domain/dangers/danger';
import { z } from 'zod';

import { omitReply } from '@/services/api/apiClient';

import { isUploadRejection } from '../uploadRejection';
import { defineUploadKind } from '../uploadKind';

/** A rejected photo must not keep a warning from being published. */
function ignoreUploadRejection(error: unknown): null {
  if (!isUploadRejection(error)) throw error;
  return null;
}

export const dangerUpload = defineUploadKind({
  payloadSchema: z.object({ placeName: z.string(), report: dangerInputSchema }),
  writeKind: 'danger',
  icon: 'warning',
  describePayload: ({ placeName }, t) => ({
    label: t('uploadLabel', { ns: 'dangers' }),
    subject: placeName,
  }),
  sendPayload: async ({ report }, { api, uploadPhoto }) => {
    const photo = report.photoId
      ? await uploadPhoto(report.photoId).catch(ignoreUploadRejection)
      : null;
    return api.sendRequest(CONTRIBUTION_ENDPOINTS.createDanger, {
      body: { ...report, photoId: photo?.id },
    });
  },
  revertPayload: async ({ report: { id } }, { api }) =>
    id && api.sendRequest(omitReply(CONTRIBUTION_ENDPOINTS.resolveDanger), { params: { id } }),
  getPhotoIds: ({ report }) => (report.photoId ? [report.photoId] : []),
});
