import { dangerUpload } from './kinds/dangerUpload';
import { entryUpload } from './kinds/entryUpload';
import { listingReportUpload } from './kinds/listingReportUpload';
import { photoUpload } from './kinds/photoUpload';
import { replyUpload } from './kinds/replyUpload';
import { reviewUpload } from './kinds/reviewUpload';
import { submissionUpload } from './kinds/submissionUpload';
import { voteUpload } from './kinds/voteUpload';
import type { UploadKind } from './uploadKind';

/** The keys are stored on devices. A kind's module must not import the queue, which imports it. */
export const UPLOAD_KINDS = {
  challengeEntry: entryUpload,
  danger: dangerUpload,
  listingReport: listingReportUpload,
  photo: photoUpload,
  submission: submissionUpload,
  reply: replyUpload,
  review: reviewUpload,
  vote: voteUpload,
};

export type UploadKindName = keyof typeof UPLOAD_KINDS;

type SendFunction<Name extends UploadKindName> = (typeof UPLOAD_KINDS)[Name]['sendPayload'];
export type UploadPayload<Name extends UploadKindName> = Parameters<SendFunction<Name>>[0];
export type UploadResult<Name extends UploadKindName> = Awaited<ReturnType<SendFunction<Name>>>;

export function getUploadKind(name: UploadKindName): UploadKind<unknown, unknown> {
  return UPLOAD_KINDS[name];
}

/** False for a kind that the server offers no way to undo. */
export function canRetractKind(name: UploadKindName): boolean {
  return 'getDeletion' in UPLOAD_KINDS[name] || 'revertPayload' in UPLOAD_KINDS[name];
}
