import { z } from 'zod';

import { ApiError } from '@/services/api/ApiError';

/** The stored part of the `ApiError` with which the server rejected an upload. */
export const uploadRejectionSchema = z.object({
  code: z.string(),
  fields: z.record(z.string(), z.string()),
});
export type UploadRejection = z.infer<typeof uploadRejectionSchema>;

/** The same request can succeed after a sign-in or a delay. */
const TRANSIENT_CLIENT_STATUSES = [401, 408, 429];

/** A response outside the API's format, such as a captive portal's, is not a rejection. */
export function isUploadRejection(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.status !== null &&
    error.status < 500 &&
    error.code !== 'invalid_response' &&
    !TRANSIENT_CLIENT_STATUSES.includes(error.status)
  );
}
