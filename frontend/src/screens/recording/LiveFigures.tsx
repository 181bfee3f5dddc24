import { computeRecordedGainM } from '@vadrouille/domain/recording/recorded-figures';
import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { useRecordingSession } from '@/features/recording/useRecording';
import { WalkFigures } from '@/features/recording/WalkFigures';

/** The climb takes time in proportion to the track, so it waits for this share of new length. */
const GAIN_REFRESH_SHARE = 0.01;

export function LiveFigures(): ReactElement {
  const track = useStore(useRecordingSession().store, (state) => state.track);
  const { distanceM, movingTimeS } = track;
  const [gain, setGain] = useState(() => ({ distanceM, gainM: computeRecordedGainM(track) }));
  if (Math.abs(distanceM - gain.distanceM) > GAIN_REFRESH_SHARE * gain.distanceM) {
    setGain({ distanceM, gainM: computeRecordedGainM(track) });
  }
  return <WalkFigures distanceKm={distanceM / 1000} movingTimeS={movingTimeS} gainM={gain.gainM} />;
}
