import { createWalkPlace } from '@vadrouille/domain/walks/summarize-walk';
import type { Walk } from '@vadrouille/domain/walks/walk-geometry';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { DangersSection } from '@/features/dangers/DangersSection';
import { EmergencyRow } from '@/features/emergency/EmergencyRow';
import { WalkSummaryRow } from '@/features/recording/WalkSummaryRow';
import { GpxExportButton } from '@/features/trails/GpxExportButton';
import { HighestPointWeather } from '@/features/trails/HighestPointWeather';
import { ClimatePanel } from '@/features/weather/climate/ClimatePanel';
import { WeatherPanel } from '@/features/weather/WeatherPanel';
import { PlaceMapPreview } from '@/screens/place-detail/PlaceMapPreview';
import { AnswerSection, TideSection } from '@/screens/place-detail/sections/ConditionSections';
import { TrailPlacesSection } from '@/screens/place-detail/sections/TrailPlacesSection';
import { TrailSection } from '@/screens/place-detail/sections/TrailSection';

import { EditDrawingButton } from './EditDrawingButton';
import { useWalkCoverage } from './useWalkCoverage';
import { WaypointsSection } from './WaypointsSection';

/** The sections of a catalogue hike, whose requests `readWalkReply` answers. */
export function WalkSections({ walk }: { walk: Walk }): ReactElement {
  const { t } = useTranslation('walks');
  const place = createWalkPlace(walk);
  const coverage = useWalkCoverage(walk) ?? 'covered';
  const isCovered = walk.trail !== undefined && coverage === 'covered';
  return (
    <>
      {walk.outing && <WalkSummaryRow walkId={walk.id} />}
      {coverage !== 'covered' && <Banner message={t(`coverage.${coverage}`)} />}
      {isCovered && <AnswerSection place={place} />}
      {isCovered && <DangersSection place={place} />}
      {walk.drawing && <EditDrawingButton walkId={walk.id} />}
      {Boolean(walk.straightLines?.length) && (
        <Banner tone="warning" message={t('straightLines')} />
      )}
      {walk.trail ? (
        <TrailSection place={place} isCovered={isCovered} />
      ) : (
        <>
          <PlaceMapPreview place={place} />
          <GpxExportButton place={place} />
        </>
      )}
      {walk.waypoints.length > 0 && (
        <WaypointsSection track={walk.track} waypoints={walk.waypoints} />
      )}
      {isCovered && (
        <>
          <EmergencyRow />
          <TrailPlacesSection placeId={place.id} />
          <TideSection place={place} />
          <WeatherPanel place={place} />
          <HighestPointWeather place={place} />
          <ClimatePanel placeId={place.id} initialMonth={null} hasAdvice />
        </>
      )}
    </>
  );
}
