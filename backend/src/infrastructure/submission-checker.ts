import type { CheckResult } from '@vadrouille/domain/contributions/check-reason';

export interface CheckedPhoto {
  /** A JPEG. */
  content: Buffer;
  /** True when a place already has the same picture. */
  isReused: boolean;
}

/** A submitted place has every field. A review has only `text`, and an added photo only `photos`. */
export interface CheckedContent {
  name?: string;
  /** The names of the published places of the same category within `DUPLICATE_RADIUS_M`. */
  nearbyPlaceNames?: readonly string[];
  text?: string;
  /** The names of the towns and hamlets around the place, which are not profanity there. */
  localityNames?: readonly string[];
  photos?: readonly CheckedPhoto[];
}

export interface SubmissionChecker {
  checkContent(content: CheckedContent): Promise<CheckResult>;
}
