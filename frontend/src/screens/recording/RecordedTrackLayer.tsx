import { memo, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { MapLine } from '@/components/map/MapLine';
import { useRecordingSession } from '@/features/recording/useRecording';
import { MAP_COLORS } from '@/theme/mapColors';

/** Renders again only when the track grows. */
export const RecordedTrackLayer = memo(function RecordedTrackLayer(): ReactElement {
  const segments = useStore(useRecordingSession().store, ({ track }) => track.segments);
  return <MapLine segments={segments} color={MAP_COLORS.track} />;
});
