import { isVisitable } from '@vadrouille/domain/places/access';
import type { Place, PlaceSummary } from '@vadrouille/domain/places/place';
import type { ReactElement } from 'react';

import { DangersSection } from '@/features/dangers/DangersSection';
import { EmergencyRow } from '@/features/emergency/EmergencyRow';
import { useFiltersStore } from '@/features/filters/filtersStore';
import { ReviewsSection } from '@/features/reviews/ReviewsSection';
import { HighestPointWeather } from '@/features/trails/HighestPointWeather';
import { AddToTripRow } from '@/features/trips/AddToTripRow';
import { ClimatePanel } from '@/features/weather/climate/ClimatePanel';
import { WeatherPanel } from '@/features/weather/WeatherPanel';

import { AccessNotice } from './sections/AccessNotice';
import { AnswerSection, TideSection } from './sections/ConditionSections';
import { DescriptionSection } from './sections/DescriptionSection';
import { GoodToKnowSection } from './sections/GoodToKnowSection';
import { LabelsSection } from './sections/LabelsSection';
import { LocationSection } from './sections/LocationSection';
import { NearbySection } from './sections/NearbySection';
import { PartsSection } from './sections/PartsSection';
import { PhotosSection } from './sections/PhotosSection';
import { PlaceHikesSection } from './sections/PlaceHikesSection';
import { SourcesSection } from './sections/SourcesSection';
import { TrailPlacesSection } from './sections/TrailPlacesSection';
import { TrailSection } from './sections/TrailSection';

/** Each section fetches its own data, and renders nothing when it has nothing to show. */
export function PlaceSections({ place }: { place: Place }): ReactElement {
  const filteredMonth = useFiltersStore(({ bestMonth }) => bestMonth);
  return (
    <>
      <AccessNotice place={place} />
      <AnswerSection place={place} />
      <DangersSection place={place} />
      {place.trail && <TrailSection place={place} />}
      {place.category === 'trail' && <EmergencyRow />}
      <DescriptionSection place={place} />
      <LabelsSection place={place} />
      <GoodToKnowSection place={place} />
      <PartsSection place={place} />
      {place.trail && <TrailPlacesSection placeId={place.id} />}
      <AddToTripRow place={place} />
      <TideSection place={place} />
      <WeatherPanel place={place} />
      {place.trail && <HighestPointWeather place={place} />}
      <ClimatePanel
        placeId={place.id}
        initialMonth={filteredMonth}
        hasAdvice={isVisitable(place)}
      />
      <PhotosSection place={place} />
      <ReviewsSection place={place} />
      {place.category !== 'trail' && <PlaceHikesSection placeId={place.id} />}
      <LocationSection place={place} />
      <NearbySection place={place} />
      <SourcesSection place={place} />
    </>
  );
}

/** The sections shown when the request for the place fails and the device stores its summary. */
export function SummarySections({ place }: { place: PlaceSummary }): ReactElement {
  return (
    <>
      <AccessNotice place={place} />
      <AnswerSection place={place} />
      <DangersSection place={place} />
      {place.trail && <TrailSection place={place} />}
      {place.category === 'trail' && <EmergencyRow />}
      <AddToTripRow place={place} />
      <TideSection place={place} />
      <WeatherPanel place={place} />
      <ReviewsSection isOwnReviewOnly place={place} />
      <LocationSection place={place} />
    </>
  );
}
