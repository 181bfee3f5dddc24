export const SUBMISSION_MIN_PHOTO_COUNT = 1;
export const SUBMISSION_MAX_PHOTO_COUNT = 6;
export const PENDING_SUBMISSION_MAX_COUNT = 5;

/** A published place of the same category within this distance may be a duplicate. */
export const DUPLICATE_RADIUS_M = 150;
