import { computeRoundTrip, lacksReturn } from '@vadrouille/domain/trails/round-trip';
import type { Trail } from '@vadrouille/domain/trails/trail';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/i18n/useFormatters';

import { hasPublishedDuration } from './trailText';

/** Returns what the way back adds to a one-way hike. */
export function useReturnNote(trail: Trail): string | undefined {
  const { t } = useTranslation('trails');
  const { formatDuration, formatElevation, formatTrackDistance } = useFormatters();
  const roundTrip = computeRoundTrip(trail);
  if (roundTrip) {
    return t('notes.roundTrip', {
      distance: formatTrackDistance(roundTrip.distanceKm),
      gain: formatElevation(roundTrip.gainM),
      duration: formatDuration(roundTrip.durationMin),
    });
  }
  const isComplete = !trail.isDistanceMinimum && !trail.isDurationPublished;
  return lacksReturn(trail) && isComplete ? t('notes.oneWay') : undefined;
}

/** Returns the sentences that say where the figures of a hike come from. */
export function useTrailNotes(trail: Trail): string[] {
  const { t } = useTranslation('trails');
  const { formatElevation } = useFormatters();
  const { figureSource, publishedGainM } = trail;
  return [
    figureSource === 'publisher' &&
      t(hasPublishedDuration(trail) ? 'notes.publisher' : 'notes.publishedGain'),
    figureSource === null && t('notes.noElevation'),
    trail.elevationSource === 'model' && t('notes.model'),
    figureSource === 'track' &&
      typeof publishedGainM === 'number' &&
      t('notes.otherGain', { gain: formatElevation(publishedGainM) }),
    trail.isDistanceMinimum === true && t('notes.minimum'),
    trail.ways?.stretches.some(({ surface }) => surface) === true && t('notes.surface'),
  ].filter((note) => note !== false);
}
