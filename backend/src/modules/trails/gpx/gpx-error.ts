import { ImportError } from '../../../infrastructure/import-error';

export type GpxErrorReason =
  'invalid_xml' | 'not_gpx' | 'invalid_position' | 'no_track' | 'too_large';

/** An unusable GPX file. The message is for operators, and `reason` can be translated for users. */
export class GpxError extends ImportError {
  constructor(
    readonly reason: GpxErrorReason,
    message: string,
  ) {
    super(message);
  }
}
