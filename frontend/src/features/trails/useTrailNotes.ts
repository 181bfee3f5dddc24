import type { Trail } from '@vadrouille/domain/trails/trail';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/i18n/useFormatters';

import { hasPublishedDuration } from './trailText';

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
  ].filter((note) => note !== false);
}
