export type TrackFileErrorReason =
  | 'empty'
  | 'encoding'
  | 'invalidFile'
  | 'invalidPosition'
  | 'invalidXml'
  | 'noTrack'
  | 'tooLarge'
  | 'tooManyParts'
  | 'truncated'
  | 'unsupported';

interface TrackFileErrorDetails {
  line?: number;
  encoding?: string;
}

/** A file that cannot be opened. `reason` and `details` make the user's message. */
export class TrackFileError extends Error {
  override readonly name = 'TrackFileError';
  readonly reason: TrackFileErrorReason;
  readonly details: TrackFileErrorDetails;

  constructor(reason: TrackFileErrorReason, details: TrackFileErrorDetails = {}) {
    super(`The track file was rejected (${reason})`);
    this.reason = reason;
    this.details = details;
  }
}
