export const WALK_NAME_MAX_LENGTH = 80;

/** Applies to a track file, and to the document that a KMZ archive contains. */
export const TRACK_FILE_MAX_BYTES = 50_000_000;

/** An imported track with more points is downsampled, and so is one sent to the server. */
export const WALK_MAX_POINT_COUNT = 20_000;
export const WALK_MAX_SEGMENT_COUNT = 1000;
export const WALK_MAX_WAYPOINT_COUNT = 1000;

/** The server computes no report for a longer track. */
export const TRACK_REPORT_MAX_LENGTH_KM = 1000;
