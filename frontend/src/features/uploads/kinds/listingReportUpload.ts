import { CONTRIBUTION_ENDPOINTS } from '@vadrouille/domain/api/contributions';
import { listingReportInputSchema } from '@vadrouille/domain/moderation/listing-report';
import { z } from 'zod';

import { defineUploadKind } from '../uploadKind';

export const listingReportUpload = defineUploadKind({
  payloadSchema: z.object({
    placeId: z.string(),
    placeName: z.string(),
    report: listingReportInputSchema,
  }),
  writeKind: 'report',
  icon: 'flag',
  describePayload: ({ placeName }, t) => ({
    label: t('uploadLabel', { ns: 'reports' }),
    subject: placeName,
  }),
  sendPayload: ({ placeId, report }, { api }) =>
    api.sendRequest(CONTRIBUTION_ENDPOINTS.reportListing, {
      params: { id: placeId },
      body: report,
    }),
});
