import { computeElevationProfile } from '../trails/elevation-profile';
import { computeGainAndLoss } from '../trails/profile-statistics';
import { measureTrack, type Track, type TrackPoint } from '../trails/track';
import type { RecordedTrack } from './track-recorder';

export function convertToTrack({ segments }: RecordedTrack): Track {
  return segments.map((points) =>
    points.map(({ lon, lat, altitudeM }): TrackPoint =>
      altitudeM === null ? [lon, lat] : [lon, lat, altitudeM],
    ),
  );
}

/** Applies the rule of a catalogue hike. Returns null when the fixes have no usable altitude. */
export function computeRecordedGainM(recordedTrack: RecordedTrack): number | null {
  const profile = computeElevationProfile(measureTrack(convertToTrack(recordedTrack)));
  return profile.length > 0 ? Math.round(computeGainAndLoss(profile).gainM) : null;
}
