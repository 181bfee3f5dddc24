import { OVERDUE_DELAY_MS } from '@vadrouille/domain/departure/return-time';
import {
  computeDistanceM,
  type Coordinates,
  isInBoundingBox,
} from '@vadrouille/domain/geo/coordinates';
import type { PlaceSummary } from '@vadrouille/domain/places/place';
import { MAP_BBOX } from '@vadrouille/domain/tiles/limits';
import { getTrailShape } from '@vadrouille/domain/trails/hike-filter';
import { getCoordinates } from '@vadrouille/domain/trails/track';
import { getTrackSegments, type Trail } from '@vadrouille/domain/trails/trail';
import { getParisDate } from '@vadrouille/domain/weather/paris-days';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { formatPlaceLocality } from '@/features/places/placeLocality';
import { useDateFormatter } from '@/i18n/useDateFormatter';
import { useFormatters } from '@/i18n/useFormatters';
import { useServices } from '@/services/ServicesContext';
import { createMapUrl, DEGREE_FRACTION_DIGITS } from '@/services/share/createMapUrl';
import { findWalk } from '@/services/walks/walksStore';

export interface SharedHike {
  place: PlaceSummary;
  trail: Trail;
}

interface Schedule {
  startMs: number;
  endMs: number;
  hasReturn: boolean;
}

interface HikeMessage {
  message: string;
  formatClock: (timeMs: number) => string;
  formatDay: (timeMs: number) => string;
}

function findKeyPositions({ track }: Trail): Record<'start' | 'finish' | 'farthest', Coordinates> {
  const positions = getTrackSegments(track).flat().map(getCoordinates);
  const start = positions[0]!;
  const farthest = positions.reduce((best, position) =>
    computeDistanceM(start, position) > computeDistanceM(start, best) ? position : best,
  );
  return { start, finish: positions.at(-1)!, farthest };
}

function formatPosition({ lat, lon }: Coordinates): string {
  return [lat, lon].map((degrees) => degrees.toFixed(DEGREE_FRACTION_DIGITS)).join(', ');
}

/** Times are French for a hike on the app's map, and the device's elsewhere. */
export function useHikeMessage(
  { place, trail }: SharedHike,
  { startMs, endMs, hasReturn }: Schedule,
): HikeMessage {
  const { t } = useTranslation('tellSomeone');
  const { apiUrl } = useServices();
  const formatters = useFormatters();
  const formatDate = useDateFormatter();
  const { start, finish, farthest } = useMemo(() => findKeyPositions(trail), [trail]);
  const isFrenchTime = isInBoundingBox(start, MAP_BBOX);

  function formatClock(timeMs: number): string {
    return isFrenchTime ? formatDate(timeMs, 'parisTime') : formatters.formatTime(timeMs);
  }

  function formatDay(timeMs: number): string {
    const instant = new Date(timeMs);
    return isFrenchTime
      ? formatDate(getParisDate(instant), 'longDay')
      : formatters.formatDate(instant.toISOString());
  }

  function formatInstant(timeMs: number): string {
    return t('message.dayAndTime', { day: formatDay(timeMs), time: formatClock(timeMs) });
  }

  const locality = formatPlaceLocality(place);
  const shape = hasReturn ? 'out_and_back' : getTrailShape(trail);
  const distance = formatters.formatTrackDistance(trail.distanceKm * (hasReturn ? 2 : 1));
  const startText = locality ? `${locality} (${formatPosition(start)})` : formatPosition(start);
  const endText = formatInstant(endMs);
  const paragraphs = [
    [
      t('message.hike', { name: place.name, distance, shape: t(`message.${shape}`) }),
      t('message.end', { time: isFrenchTime ? t('message.timeZone', { time: endText }) : endText }),
    ],
    [t('message.overdue', { time: formatInstant(endMs + OVERDUE_DELAY_MS) })],
    [
      t('message.start', { time: formatInstant(startMs), position: startText }),
      createMapUrl(start),
      shape === 'one_way'
        ? t('message.finish', { position: formatPosition(finish) })
        : t('message.farthest', { position: formatPosition(farthest) }),
      // A private walk has no public page.
      !findWalk(place.id) && t('message.link', { url: new URL(`/place/${place.id}`, apiUrl).href }),
    ],
  ];
  const message = paragraphs.map((lines) => lines.filter(Boolean).join('\n')).join('\n\n');
  return { message, formatClock, formatDay };
}
